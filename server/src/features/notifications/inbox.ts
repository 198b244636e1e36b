import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Notification, Unread } from '@flight-school/domain/notifications';
import { toIso } from '@flight-school/domain/time';
import { sql, type Expression } from 'kysely';
import { readPage } from '../../db/page';
import { statement } from '../../db/statement';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';
import { IS_NEWS } from './postNotices';
import type { NotificationRow } from './tables';

/** Spelled as in the partial index `notifications_unread`. */
const IS_UNREAD = sql<boolean>`read = 0`;

// Each half of an inbox has its own index, so a query takes one at a time.
const personalOf = (userId: string): Expression<boolean> =>
  sql`"userId" = ${userId} and kind <> 'news'`;
const newsOf = (userId: string): Expression<boolean> =>
  sql`"userId" = ${userId} and ${IS_NEWS} and "refId" in (select id from posts)`;
const HALVES = [personalOf, newsOf];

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
): Promise<Page<Notification>> => {
  const all = db.selectFrom('notifications').selectAll();
  const inbox = all
    .where(personalOf(userId))
    .unionAll(all.where(newsOf(userId)));
  return readPage(
    db.selectFrom(inbox.as('inbox')).selectAll(),
    { by: { at: 'bigint', id: 'text' }, direction: 'desc' },
    page,
    toNotification,
  );
};

const selectUnread = statement((db, { userId }: { userId: string }) => {
  const unread = db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(IS_UNREAD);
  return db.selectNoFrom([
    unread.where(personalOf(userId)).as('personal'),
    unread.where(newsOf(userId)).as('news'),
  ]);
});

export async function countUnread(
  { db }: View,
  userId: string,
): Promise<Unread> {
  const counts = await selectUnread.first(db, { userId });
  const news = counts?.news ?? 0;
  return { all: news + (counts?.personal ?? 0), news };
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
  for (const halfOf of HALVES) {
    await db
      .updateTable('notifications')
      .set({ read: 1 })
      .where(halfOf(userId))
      .where(IS_UNREAD)
      .execute();
  }
}

export async function removeDocumentReminders(
  { db }: Unit,
  userId: string,
  documentId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where(personalOf(userId))
    .where('refId', '=', documentId)
    .execute();
}

/** For a deleted account: the inbox and the preferences. */
export async function eraseNotificationsOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  for (const halfOf of HALVES) {
    await db.deleteFrom('notifications').where(halfOf(userId)).execute();
  }
  await db
    .deleteFrom('notificationPreferences')
    .where('userId', '=', userId)
    .execute();
}
