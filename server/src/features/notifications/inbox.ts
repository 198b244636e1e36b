import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Notification, Unread } from '@flight-school/domain/notifications';
import { toIso } from '@flight-school/domain/time';
import { sql } from 'kysely';
import { readPage } from '../../db/page';
import { statement } from '../../db/statement';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';
import type { NotificationRow } from './tables';

/** Spelled as in the partial index `notifications_unread`. */
const IS_UNREAD = sql<boolean>`read = 0`;

const toNotification = (row: NotificationRow): Notification => ({
  ...row,
  detail: JSON.parse(row.detail),
  read: row.read === 1,
  at: toIso(row.at),
});

export const listInbox = (
  { db }: View,
  userId: string,
  page: PageQuery,
): Promise<Page<Notification>> =>
  readPage(
    db.selectFrom('notifications').selectAll().where('userId', '=', userId),
    { by: { at: 'bigint', id: 'text' }, direction: 'desc' },
    page,
    toNotification,
  );

const selectUnread = statement((db, { userId }: { userId: string }) =>
  db
    .selectFrom('notifications')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .where(IS_UNREAD)
    .groupBy('kind'),
);

export async function countUnread(
  { db }: View,
  userId: string,
): Promise<Unread> {
  const kinds = await selectUnread.all(db, { userId });
  return {
    all: kinds.reduce((sum, { count }) => sum + count, 0),
    news: kinds.find(({ kind }) => kind === 'news')?.count ?? 0,
  };
}

export async function markRead(
  { db }: Unit,
  userId: string,
  id: string,
): Promise<Notification> {
  const row = await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  return toNotification(found(row, 'notification'));
}

export async function markAllRead({ db }: Unit, userId: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where(IS_UNREAD)
    .execute();
}

export async function removeDocumentReminders(
  { db }: Unit,
  userId: string,
  documentId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('refId', '=', documentId)
    .execute();
}

/** For a deleted account: the inbox and the preferences. */
export async function eraseNotificationsOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  for (const table of ['notifications', 'notificationPreferences'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
