import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import {
  commentSchema,
  newCommentSchema,
  newPostSchema,
  postSchema,
  postSummarySchema,
} from '@flight-school/domain/news';
import type { Feature } from '../../http/api';
import {
  addComment,
  deleteComment,
  editComment,
  listComments,
} from './comments';
import {
  deletePost,
  editPost,
  getPost,
  listPosts,
  noteRead,
  publishPost,
} from './posts';

export const newsRoutes: Feature = (api, services) => {
  api.get(
    '/posts',
    {
      schema: {
        summary: "The school's news, newest first",
        'x-access': 'member',
        querystring: pageQuerySchema,
        response: { 200: pageOf(postSummarySchema) },
      },
    },
    async ({ user, query }) => listPosts(await services.view(), user.id, query),
  );

  api.get(
    '/posts/:id',
    {
      schema: {
        summary: 'One post, with its text in markdown',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: postSchema },
      },
    },
    async ({ user, params }) =>
      getPost(await services.view(), user.id, params.id),
  );

  api.post(
    '/posts/:id/read',
    {
      schema: {
        summary: 'Mark my notification of a post as read',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async request => {
      const { user, params } = request;
      await request.write(unit => noteRead(unit, user.id, params.id));
      return DONE;
    },
  );

  api.get(
    '/posts/:id/comments',
    {
      schema: {
        summary: "A post's comments, newest first",
        'x-access': 'member',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(commentSchema) },
      },
    },
    async ({ params, query }) =>
      listComments(await services.view(), params.id, query),
  );

  api.post(
    '/posts/:id/comments',
    {
      schema: {
        summary: 'Comment on a post',
        'x-access': 'member',
        params: idParamsSchema,
        body: newCommentSchema,
        response: { 201: commentSchema },
      },
    },
    request =>
      request.write(unit =>
        addComment(unit, request.user, request.params.id, request.body),
      ),
  );

  api.put(
    '/comments/:id',
    {
      schema: {
        summary: 'Edit my comment',
        'x-access': 'member',
        params: idParamsSchema,
        body: newCommentSchema,
        response: { 200: commentSchema },
      },
    },
    request =>
      request.write(unit =>
        editComment(unit, request.user, request.params.id, request.body),
      ),
  );

  api.delete(
    '/comments/:id',
    {
      schema: {
        summary: 'Delete my comment; staff may delete any',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async request => {
      const { user, params } = request;
      await request.write(unit => deleteComment(unit, user, params.id));
      return DONE;
    },
  );

  api.post(
    '/staff/posts',
    {
      schema: {
        summary: 'Publish a post and notify every member',
        body: newPostSchema,
        response: { 201: postSchema },
      },
    },
    request =>
      request.write(unit => publishPost(unit, request.user.id, request.body)),
  );

  api.put(
    '/staff/posts/:id',
    {
      schema: {
        summary: 'Edit a post, notifying nobody',
        params: idParamsSchema,
        body: newPostSchema,
        response: { 200: postSchema },
      },
    },
    request =>
      request.write(unit =>
        editPost(unit, request.user.id, request.params.id, request.body),
      ),
  );

  api.delete(
    '/staff/posts/:id',
    {
      schema: {
        summary: 'Delete a post with its comments and notifications',
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    async request => {
      await request.write(unit => deletePost(unit, request.params.id));
      return DONE;
    },
  );
};
