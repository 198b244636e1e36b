import {
  fileTypeSchema,
  MAX_FILE_BYTES,
  type FileType,
  type MemberDocument,
} from '@flight-school/domain/documents';
import type { Actor } from '@flight-school/domain/people';
import { brokenRule, found } from '../../refusal';
import type { Unit, View } from '../../services';
import { getDocument, getOwnDocument } from './documents';

const MAX_BYTES_PER_MEMBER = 20 * MAX_FILE_BYTES;

interface CheckedFile {
  mediaType: FileType;
  content: Buffer;
}

/** Judges by the content; the name and type that came with it count for nothing. */
export async function checkFile(content: Buffer): Promise<CheckedFile> {
  const { fileTypeFromBuffer } = await import('file-type');
  const detected = await fileTypeFromBuffer(content);
  const mediaType = fileTypeSchema.safeParse(detected?.mime).data;
  if (!mediaType) {
    throw brokenRule('file_type', 'The file must be a PDF, JPEG or PNG');
  }
  return { mediaType, content };
}

export async function detachFile(
  unit: Unit,
  actor: Actor,
  id: string,
): Promise<MemberDocument> {
  const document = await getOwnDocument(unit, actor, id);
  await unit.db
    .deleteFrom('documentFiles')
    .where('documentId', '=', id)
    .execute();
  return { ...document, fileUrl: null, file: null };
}

export async function attachFile(
  unit: Unit,
  actor: Actor,
  id: string,
  file: CheckedFile,
): Promise<MemberDocument> {
  await detachFile(unit, actor, id);
  const size = file.content.length;
  const stored = await unit.db
    .selectFrom('documents')
    .innerJoin('documentFiles', 'documentId', 'id')
    .select(({ fn }) => fn.sum<number | null>('size').as('size'))
    .where('userId', '=', actor.id)
    .executeTakeFirstOrThrow();
  if ((stored.size ?? 0) + size > MAX_BYTES_PER_MEMBER) {
    throw brokenRule(
      'files_full',
      'Your files would take over 200 MB. Remove one that you no longer need',
    );
  }
  await unit.db
    .insertInto('documentFiles')
    .values({ ...file, size, documentId: id })
    .execute();
  return getDocument(unit, actor, id);
}

export async function readFile(
  view: View,
  actor: Actor,
  id: string,
): Promise<CheckedFile & { name: string }> {
  const { file } = await getDocument(view, actor, id);
  const { name } = found(file ?? undefined, 'file');
  const stored = await view.db
    .selectFrom('documentFiles')
    .select(['mediaType', 'content'])
    .where('documentId', '=', id)
    .executeTakeFirstOrThrow();
  return { ...stored, name };
}
