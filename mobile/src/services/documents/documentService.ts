import {
  documentSchema,
  medicalSchema,
  type DocumentInput,
  type MedicalStatus,
  type MemberDocument,
} from '@flight-school/domain/documents';
import { pageOf, type Page } from '@flight-school/domain/fields';
import type { PickedFile } from '../../platform/files/types';
import { del, get, post, put, type Call } from '../api';
import { TRANSFER_TIMEOUT_MS } from '../files/privateFiles';

/** One's own, or for staff a member's. */
export const listDocuments = (userId?: string): Call<Page<MemberDocument>> =>
  get('/documents', pageOf(documentSchema), { userId });

export const readDocument = (id: string): Call<MemberDocument> =>
  get(`/documents/${id}`, documentSchema);

export const saveDocument = ({
  id,
  ...input
}: DocumentInput & { id?: string }): Call<MemberDocument> =>
  id
    ? put(`/documents/${id}`, documentSchema, input)
    : post('/documents', documentSchema, input);

export const deleteDocument = (id: string): Call<MemberDocument> =>
  del(`/documents/${id}`, documentSchema);

/** A `file` of null removes the one that is attached. */
export function changeFile({
  id,
  file,
}: {
  id: string;
  file: PickedFile | null;
}): Call<MemberDocument> {
  const url = `/documents/${id}/file`;
  if (!file) {
    return del(url, documentSchema);
  }
  const form = new FormData();
  form.append('file', file.part);
  return { ...put(url, documentSchema, form), timeout: TRANSFER_TIMEOUT_MS };
}

export const readMedical = (
  userId: string,
  date: string,
): Call<{ status: MedicalStatus }> =>
  get('/documents/medical', medicalSchema, { userId, date });
