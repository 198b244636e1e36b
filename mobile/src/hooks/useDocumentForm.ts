import {
  documentInputSchema,
  type DocumentType,
  type MemberDocument,
} from '@flight-school/domain/documents';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Read } from '../components';
import type { PickedFile } from '../platform/files/types';
import {
  changeFile,
  deleteDocument,
  listDocuments,
  readDocument,
  saveDocument,
} from '../services/documents/documentService';
import { errorText } from '../translation/messages';
import { useT } from '../translation/useT';
import { useForm, type Form } from './useForm';
import { usePagedRead, useRead } from './useRead';
import { useWrite } from './useWrite';

const DOCUMENT_PATHS = ['/documents', '/notifications'];

/** A new file, the one on the server, or none. */
export type FileChoice = PickedFile | 'stored' | null;

interface DocumentValues {
  type: DocumentType | null;
  number: string;
  issuedOn: string | null;
  expiresOn: string | null;
  file: FileChoice;
}

/** From the list where it can be, since that is what stays readable offline. */
export function useOwnDocument(id: string): Read<MemberDocument> {
  const list = usePagedRead(listDocuments());
  const listed = list.data?.find(document => document.id === id);
  const single = useRead(readDocument(id), {
    enabled: !listed && !list.isPending,
    persist: false,
  });
  return listed ? { ...list, data: listed } : single;
}

/** Saves the details, then the file. If the file fails, the next try edits the same record. */
export function useDocumentForm(
  original: MemberDocument | undefined,
  onDone: (outcome: 'saved' | 'deleted') => void,
): Form<DocumentValues> & { remove(): void } {
  const t = useT();
  const [id, setId] = useState(original?.id);
  const [deleted, setDeleted] = useState(false);
  const options = { refreshes: DOCUMENT_PATHS };
  const details = useWrite(saveDocument, options);
  const attachment = useWrite(changeFile, options);
  const removal = useWrite(deleteDocument, {
    ...options,
    onSuccess: () => setDeleted(true),
  });

  const form = useForm({
    initial: {
      type: original?.type ?? null,
      number: original?.number ?? '',
      issuedOn: original?.issuedOn ?? null,
      expiresOn: original?.expiresOn ?? null,
      file: original?.file ? 'stored' : null,
    } as DocumentValues,
    schema: documentInputSchema,
    guard: !deleted,
    async onSubmit(input, { file }) {
      attachment.reset();
      const saved = await details.run({ ...input, id });
      setId(saved.id);
      if (file !== 'stored' && (file || saved.file)) {
        await attachment.run({ id: saved.id, file });
      }
      onDone('saved');
    },
  });

  // Leaves only once the question about unsaved changes is off.
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (deleted) {
      finish('deleted');
    }
  }, [deleted]);

  return {
    ...form,
    remove: () => id && removal.fire(id),
    failure:
      form.error && attachment.error
        ? t('documents.file.failed', { reason: errorText(form.error) })
        : form.failure,
  };
}
