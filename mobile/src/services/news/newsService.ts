import { doneSchema, pageOf, type Page } from '@flight-school/domain/fields';
import {
  commentSchema,
  postSchema,
  postSummarySchema,
  type Comment,
  type NewComment,
  type NewPost,
  type Post,
  type PostSummary,
} from '@flight-school/domain/news';
import { act, del, get, post, put, type Call } from '../api';

const postPageSchema = pageOf(postSummarySchema);
const commentPageSchema = pageOf(commentSchema);

export const listPosts = (): Call<Page<PostSummary>> =>
  get('/posts', postPageSchema);

export const readPost = (id: string): Call<Post> =>
  get(`/posts/${id}`, postSchema);

export const markPostRead = (id: string): Call<unknown> =>
  act(`/posts/${id}/read`, doneSchema);

export const savePost = (input: NewPost, id?: string): Call<Post> =>
  id
    ? put(`/staff/posts/${id}`, postSchema, input)
    : post('/staff/posts', postSchema, input);

export const deletePost = (id: string): Call<unknown> =>
  del(`/staff/posts/${id}`, doneSchema);

export const listComments = (postId: string): Call<Page<Comment>> =>
  get(`/posts/${postId}/comments`, commentPageSchema);

export const saveComment = (
  input: NewComment,
  postId: string,
  id?: string,
): Call<Comment> =>
  id
    ? put(`/comments/${id}`, commentSchema, input)
    : post(`/posts/${postId}/comments`, commentSchema, input);

export const deleteComment = (id: string): Call<unknown> =>
  del(`/comments/${id}`, doneSchema);
