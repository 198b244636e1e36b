import type { Page, PageQuery } from '@flight-school/domain/fields';
import {
  actsAsFiler,
  type LogEntry,
  type LogEntryDetail,
} from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { toIso, toIsoOrNull } from '@flight-school/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/page';
import type { Tables } from '../../db/tables';
import { found, notFound } from '../../refusal';
import type { View } from '../../services';
import { getUser } from '../people/users';
import { isOwnStudent, requireRightToActFor } from '../training/ownStudents';
import type { LogEntryRow } from './tables';

export const toLogEntry = (row: LogEntryRow): LogEntry => ({
  ...row,
  filedAt: toIso(row.filedAt),
  voidedAt: toIsoOrNull(row.voidedAt),
});

/** Private entries exist only for their owner. */
export async function getEntryRow(
  { db }: View,
  actor: Actor,
  id: string,
): Promise<LogEntryRow> {
  const row = found(
    await db
      .selectFrom('logEntries')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
    'log entry',
  );
  if (row.aircraftId === null && row.userId !== actor.id) {
    throw notFound('log entry');
  }
  return row;
}

export function entriesSeenBy(
  { db }: View,
  actor: Actor,
  userId: string,
): SelectQueryBuilder<Tables, 'logEntries', object> {
  const entries = db
    .selectFrom('logEntries')
    .where('userId', '=', userId)
    .where('voidedAt', 'is', null);
  return actor.id === userId
    ? entries
    : entries.where('aircraftId', 'is not', null);
}

export function listEntries(
  view: View,
  actor: Actor,
  userId: string,
  page: PageQuery,
): Promise<Page<LogEntry>> {
  return readPage(
    entriesSeenBy(view, actor, userId).selectAll(),
    { by: { date: 'text', id: 'text' }, direction: 'desc' },
    page,
    toLogEntry,
  );
}

export async function readEntryDetail(
  view: View,
  actor: Actor,
  id: string,
): Promise<LogEntryDetail> {
  const row = await getEntryRow(view, actor, id);
  if (!actsAsFiler(actor, row)) {
    await requireRightToActFor(view, actor, row.userId);
  }
  const revisions = await view.db
    .selectFrom('logRevisions')
    .innerJoin('users', 'users.id', 'logRevisions.byId')
    .selectAll('logRevisions')
    .select('users.name as byName')
    .where('entryId', '=', id)
    .orderBy('logRevisions.id', 'desc')
    .execute();
  const nameOf = async (userId: string): Promise<string> =>
    (await getUser(view, userId)).name;
  return {
    ...toLogEntry(row),
    userName: await nameOf(row.userId),
    ownStudent: await isOwnStudent(view, actor, row.userId),
    filedByName: await nameOf(row.filedById),
    assessorName: row.assessorId && (await nameOf(row.assessorId)),
    revisions: revisions.map(revision => ({
      ...revision,
      at: toIso(revision.at),
    })),
  };
}
