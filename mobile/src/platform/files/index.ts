import * as picker from '@react-native-documents/picker';
import * as viewer from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { Files, PickOutcome } from './types';

const { fs } = BlobUtil;

const folder = (): string => `${fs.dirs.CacheDir}/private-files`;

const wasCancelled = (error: unknown): boolean =>
  picker.isErrorWithCode(error) &&
  error.code === picker.errorCodes.OPERATION_CANCELED;

async function ensureFolder(): Promise<void> {
  if (!(await fs.exists(folder()))) {
    await fs.mkdir(folder());
  }
}

// Copying at once proves that the file can be read, and measures it.
async function pickAndCopy(maxBytes: number): Promise<PickOutcome> {
  const [{ uri, name, type, size }] = await picker.pick({
    type:
      Platform.OS === 'ios'
        ? ['com.adobe.pdf', 'public.jpeg', 'public.png']
        : ['application/pdf', 'image/jpeg', 'image/png'],
  });
  if (size !== null && size > maxBytes) {
    return { status: 'tooLarge' };
  }
  const fileName = uuid();
  const [copy] = await picker.keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return { status: 'denied' };
  }
  const path = `${folder()}/${fileName}`;
  await ensureFolder();
  await fs.mv(decodeURI(copy.localUri).replace('file://', ''), path);
  if ((await fs.stat(path)).size > maxBytes) {
    await fs.unlink(path);
    return { status: 'tooLarge' };
  }
  // React Native uploads from a path, and on Android only with a type.
  const part = {
    uri: `file://${path}`,
    name: fileName,
    type: type ?? 'application/octet-stream',
  };
  return { status: 'picked', file: { name, part: part as unknown as Blob } };
}

const toBase64 = (content: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });

async function offerToSave(
  uri: string,
  fileName: string,
  mimeType: string,
): Promise<void> {
  try {
    const [{ error }] = await picker.saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType,
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
  } catch (error) {
    if (!wasCancelled(error)) {
      throw error;
    }
  }
}

export const files: Files = {
  // The picker has no code for denied access, so any failure but a cancel counts as that.
  pick: maxBytes =>
    pickAndCopy(maxBytes).catch(error => ({
      status: wasCancelled(error) ? 'cancelled' : 'denied',
    })),

  async open({ name, mimeType, content }) {
    const path = `${folder()}/${name}`;
    const uri = `file://${encodeURI(path)}`;
    await ensureFolder();
    await fs.writeFile(path, await toBase64(content), 'base64');
    try {
      await viewer.viewDocument({ uri, mimeType, headerTitle: name });
    } catch (error) {
      const hasNoViewer =
        picker.isErrorWithCode(error) &&
        error.code === viewer.errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      if (!hasNoViewer) {
        throw error;
      }
      await offerToSave(uri, name, mimeType);
    }
  },

  async erase() {
    if (await fs.exists(folder())) {
      await fs.unlink(folder());
    }
  },
};
