import { sql } from 'kysely';
import { newId } from '../../db/ids';
import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';

/** Spelled as in the partial index `notifications_by_post`. */
export const IS_NEWS = sql<boolean>`kind = 'news'`;

/** Tells every active member but the author, in one statement. */
export async function notifyAllOfPost(
  { db, now }: Unit,
  post: { id: string; title: string; authorId: string },
): Promise<void> {
  const detail = JSON.stringify({ title: post.title });
  await sql`
    insert into notifications (id, "userId", kind, "refId", detail, read, at)
    select ${`${newId()}-`} || id, id, 'news', ${post.id}, ${detail}, 0,
      cast(${now} as bigint)
    from users where active = 1 and id <> ${post.authorId}`.execute(db);
}

export async function markPostRead(
  { db }: Unit,
  userId: string,
  postId: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where(IS_NEWS)
    .where('refId', '=', postId)
    .where('userId', '=', userId)
    .execute();
}

export async function removePostNotices(
  { db }: Unit,
  postId: string,
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where(IS_NEWS)
    .where('refId', '=', postId)
    .execute();
}

export function redactPostNotices({ db }: Unit, redact: Redact): Promise<void> {
  return redactColumn(
    db,
    {
      table: 'notifications',
      column: 'detail',
      keys: ['refId'],
      where: IS_NEWS,
    },
    detail => JSON.stringify({ title: redact(JSON.parse(detail).title) }),
  );
}
