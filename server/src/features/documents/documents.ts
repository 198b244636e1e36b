import type {
  DocumentInput,
  FileType,
  MemberDocument,
} from '@flight-school/domain/documents';
import {
  searchKey,
  type Page,
  type PageQuery,
} from '@flight-school/domain/fields';
import type { Actor } from '@flight-school/domain/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import { newId } from '../../db/ids';
import { readPage } from '../../db/page';
import type { Db, Tables } from '../../db/tables';
import { forbidden, found, notFound } from '../../refusal';
import type { Unit, View } from '../../services';
import { removeDocumentReminders } from '../notifications/inbox';
import type { DocumentRow } from './tables';

const EXTENSIONS: Record<FileType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

interface ListedRow extends DocumentRow {
  mediaType: FileType | null;
  size: number | null;
  /** The expiry, with documents that have none sorting last on both engines. */
  expiryKey: string;
}

const selectListed = (
  db: Db,
): SelectQueryBuilder<Tables & { listed: ListedRow }, 'listed', ListedRow> =>
  db
    .selectFrom(
      db
        .selectFrom('documents')
        .leftJoin('documentFiles', 'documentId', 'id')
        .selectAll('documents')
        .select(['mediaType', 'size'])
        .select(sql<string>`coalesce("expiresOn", '9999')`.as('expiryKey'))
        .as('listed'),
    )
    .selectAll();

/** Made from the record, never from the upload, so it is safe in a header and as a path. */
function fileNameOf(
  { type, number }: DocumentRow,
  mediaType: FileType,
): string {
  const words = searchKey(`${type} ${number}`).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.${EXTENSIONS[mediaType]}`;
}

function toDocument(row: ListedRow): MemberDocument {
  const { id, userId, type, number, issuedOn, expiresOn, mediaType } = row;
  return {
    id,
    userId,
    type,
    number,
    issuedOn,
    expiresOn,
    fileUrl: mediaType && `/documents/${id}/file`,
    file: mediaType && {
      name: fileNameOf(row, mediaType),
      type: mediaType,
      size: Number(row.size),
    },
  };
}

const maySee = (actor: Actor, ownerId: string): boolean =>
  actor.id === ownerId || actor.role === 'staff';

export function listDocuments(
  { db }: View,
  actor: Actor,
  { userId = actor.id, ...page }: PageQuery & { userId?: string },
): Promise<Page<MemberDocument>> {
  if (!maySee(actor, userId)) {
    throw forbidden('Only their owner and staff can see documents');
  }
  return readPage(
    selectListed(db).where('userId', '=', userId),
    { by: { expiryKey: 'text', id: 'text' }, direction: 'asc' },
    page,
    toDocument,
  );
}

/** To anyone but its owner and staff, a document does not exist. */
export async function getDocument(
  { db }: View,
  actor: Actor,
  id: string,
): Promise<MemberDocument> {
  const row = found(
    await selectListed(db).where('id', '=', id).executeTakeFirst(),
    'document',
  );
  if (!maySee(actor, row.userId)) {
    throw notFound('document');
  }
  return toDocument(row);
}

export async function getOwnDocument(
  view: View,
  actor: Actor,
  id: string,
): Promise<MemberDocument> {
  const document = await getDocument(view, actor, id);
  if (document.userId !== actor.id) {
    throw forbidden('Only its owner can change a document');
  }
  return document;
}

export async function addDocument(
  unit: Unit,
  owner: Actor,
  { expiresOn = null, ...input }: DocumentInput,
): Promise<MemberDocument> {
  const record = { ...input, expiresOn, id: newId(), userId: owner.id };
  await unit.db
    .insertInto('documents')
    .values({ ...record, updatedAt: unit.now })
    .execute();
  return { ...record, fileUrl: null, file: null };
}

export async function replaceDocument(
  unit: Unit,
  actor: Actor,
  id: string,
  { expiresOn = null, ...input }: DocumentInput,
): Promise<MemberDocument> {
  await getOwnDocument(unit, actor, id);
  await unit.db
    .updateTable('documents')
    .set({ ...input, expiresOn, updatedAt: unit.now })
    .where('id', '=', id)
    .execute();
  return getDocument(unit, actor, id);
}

export async function deleteDocument(
  unit: Unit,
  actor: Actor,
  id: string,
): Promise<MemberDocument> {
  const document = await getOwnDocument(unit, actor, id);
  await unit.db.deleteFrom('documents').where('id', '=', id).execute();
  await removeDocumentReminders(unit, actor.id, id);
  return document;
}

/** For a deleted account. The files go with their documents. */
export async function eraseDocumentsOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('documents').where('userId', '=', userId).execute();
}
