import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { NewPost, Post, PostSummary } from '@flight-school/domain/news';
import { sql, type SelectQueryBuilder } from 'kysely';
import { newId } from '../../db/ids';
import { readPage, type PageOrder } from '../../db/page';
import type { Db, Tables } from '../../db/tables';
import { found, notFound } from '../../refusal';
import type { Unit, View } from '../../services';
import {
  markPostRead,
  notifyAllOfPost,
  removePostNotices,
  retitlePostNotices,
} from '../notifications/postNotices';
import { toIsoTimes, type PostRow } from './tables';

const NEWEST_FIRST: PageOrder = {
  by: { 'posts.createdAt': 'bigint', 'posts.id': 'text' },
  direction: 'desc',
};

interface SummaryRow extends Omit<PostRow, 'body'> {
  authorName: string;
  commentCount: number;
  unread: number;
}

const summariesFor = (
  db: Db,
  readerId: string,
): SelectQueryBuilder<Tables, 'posts' | 'users', SummaryRow> =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'authorId')
    .select([
      'posts.id',
      'authorId',
      'users.name as authorName',
      'title',
      'posts.createdAt',
      'editedAt',
      sql<number>`(select count(*) from comments where "postId" = posts.id)`.as(
        'commentCount',
      ),
      sql<number>`(select count(*) from notifications
        where kind = 'news' and "refId" = posts.id
          and "userId" = ${readerId} and read = 0)`.as('unread'),
    ]);

const toSummary = (row: SummaryRow): PostSummary => ({
  ...row,
  ...toIsoTimes(row),
  unread: row.unread > 0,
});

export const listPosts = (
  { db }: View,
  readerId: string,
  page: PageQuery,
): Promise<Page<PostSummary>> =>
  readPage(summariesFor(db, readerId), NEWEST_FIRST, page, toSummary);

export async function getPost(
  { db }: View,
  readerId: string,
  id: string,
): Promise<Post> {
  const row = found(
    await summariesFor(db, readerId)
      .select('body')
      .where('posts.id', '=', id)
      .executeTakeFirst(),
    'post',
  );
  return { ...toSummary(row), body: row.body };
}

export async function requirePost({ db }: View, id: string): Promise<void> {
  const query = db.selectFrom('posts').select('id').where('id', '=', id);
  if (!(await query.executeTakeFirst())) {
    throw notFound('post');
  }
}

export async function noteRead(
  unit: Unit,
  readerId: string,
  id: string,
): Promise<void> {
  await requirePost(unit, id);
  await markPostRead(unit, readerId, id);
}

export async function publishPost(
  unit: Unit,
  authorId: string,
  input: NewPost,
): Promise<Post> {
  const row = { ...input, id: newId(), authorId, createdAt: unit.now };
  await unit.db.insertInto('posts').values(row).execute();
  await notifyAllOfPost(unit, row);
  return getPost(unit, authorId, row.id);
}

export async function editPost(
  unit: Unit,
  editorId: string,
  id: string,
  input: NewPost,
): Promise<Post> {
  await unit.db
    .updateTable('posts')
    .set({ ...input, editedAt: unit.now })
    .where('id', '=', id)
    .execute();
  await retitlePostNotices(unit, id, input.title);
  return getPost(unit, editorId, id);
}

export async function deletePost(unit: Unit, id: string): Promise<void> {
  await requirePost(unit, id);
  await removePostNotices(unit, id);
  await unit.db.deleteFrom('comments').where('postId', '=', id).execute();
  await unit.db.deleteFrom('posts').where('id', '=', id).execute();
}
