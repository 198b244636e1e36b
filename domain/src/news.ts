import { z } from 'zod';
import { requiredText } from './fields';
import type { Actor } from './people';

export const newPostSchema = z.object({
  title: requiredText(150),
  /** Markdown. */
  body: requiredText(10_000),
});
export type NewPost = z.infer<typeof newPostSchema>;

const authoredSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});

export const postSummarySchema = authoredSchema.extend({
  title: z.string(),
  commentCount: z.int(),
  /** Whether the caller's notification of it is unread. */
  unread: z.boolean(),
});
export type PostSummary = z.infer<typeof postSummarySchema>;

export const postSchema = postSummarySchema.extend({ body: z.string() });
export type Post = z.infer<typeof postSchema>;

/** Plain text. */
export const newCommentSchema = z.object({ body: requiredText(2000) });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = authoredSchema.extend({
  postId: z.string(),
  body: z.string(),
});
export type Comment = z.infer<typeof commentSchema>;

type Owned = Pick<Comment, 'authorId'>;

export const mayEditComment = (actor: Actor, comment: Owned): boolean =>
  comment.authorId === actor.id;

export const mayDeleteComment = (actor: Actor, comment: Owned): boolean =>
  mayEditComment(actor, comment) || actor.role === 'staff';

export const isOpenableLink = (url: string): boolean =>
  /^(https?:\/\/|mailto:|tel:)/i.test(url);
