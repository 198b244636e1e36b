import type { Page, PageQuery } from '@flight-school/domain/fields';
import {
  mayDeleteComment,
  mayEditComment,
  type Comment,
  type NewComment,
} from '@flight-school/domain/news';
import type { Actor, Member } from '@flight-school/domain/people';
import { newId } from '../../db/ids';
import { readPage, type PageOrder } from '../../db/page';
import { forbidden, found } from '../../refusal';
import type { Unit, View } from '../../services';
import { requirePost } from './posts';
import { toIsoTimes, type CommentRow } from './tables';

const NEWEST_FIRST: PageOrder = {
  by: { 'comments.createdAt': 'bigint', 'comments.id': 'text' },
  direction: 'desc',
};

const toComment = (row: CommentRow, authorName: string): Comment => ({
  ...row,
  ...toIsoTimes(row),
  authorName,
});

async function getRow({ db }: View, id: string): Promise<CommentRow> {
  const query = db.selectFrom('comments').selectAll().where('id', '=', id);
  return found(await query.executeTakeFirst(), 'comment');
}

export async function listComments(
  view: View,
  postId: string,
  page: PageQuery,
): Promise<Page<Comment>> {
  await requirePost(view, postId);
  const comments = view.db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'authorId')
    .selectAll('comments')
    .select('users.name')
    .where('postId', '=', postId);
  return readPage(comments, NEWEST_FIRST, page, row =>
    toComment(row, row.name),
  );
}

export async function addComment(
  unit: Unit,
  author: Member,
  postId: string,
  { body }: NewComment,
): Promise<Comment> {
  await requirePost(unit, postId);
  const row: CommentRow = {
    id: newId(),
    postId,
    authorId: author.id,
    body,
    createdAt: unit.now,
    editedAt: null,
  };
  await unit.db.insertInto('comments').values(row).execute();
  return toComment(row, author.name);
}

export async function editComment(
  unit: Unit,
  author: Member,
  id: string,
  { body }: NewComment,
): Promise<Comment> {
  const row = await getRow(unit, id);
  if (!mayEditComment(author, row)) {
    throw forbidden('Only its author can edit a comment');
  }
  const changes = { body, editedAt: unit.now };
  await unit.db
    .updateTable('comments')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return toComment({ ...row, ...changes }, author.name);
}

/** Returns nothing, so that no stored reply keeps the removed words. */
export async function deleteComment(
  unit: Unit,
  actor: Actor,
  id: string,
): Promise<void> {
  if (!mayDeleteComment(actor, await getRow(unit, id))) {
    throw forbidden('Only its author or staff can delete a comment');
  }
  await unit.db.deleteFrom('comments').where('id', '=', id).execute();
}
