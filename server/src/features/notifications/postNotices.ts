import { sql } from 'kysely';
import type { FreeText } from '../../db/freeText';
import { newId } from '../../db/ids';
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

export async function retitlePostNotices(
  { db }: Unit,
  postId: string,
  title: string,
): Promise<void> {
  const detail = JSON.stringify({ title });
  await db
    .updateTable('notifications')
    .set({ detail })
    .where(IS_NEWS)
    .where('refId', '=', postId)
    .where('detail', '!=', detail)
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

/** A post's title is the only free text in a notice. */
export const NOTICE_TEXT: FreeText = {
  table: 'notifications',
  columns: ['detail'],
  rewrite(json, redact) {
    const detail: { title?: string } = JSON.parse(json);
    return detail.title
      ? JSON.stringify({ ...detail, title: redact(detail.title) })
      : json;
  },
};
