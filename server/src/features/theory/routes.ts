import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import {
  attemptDetailSchema,
  attemptSchema,
  newAttemptSchema,
} from '@flight-school/domain/practice';
import {
  bankSchema,
  flagChangesSchema,
  pieceSchema,
  savedQuestionsSchema,
} from '@flight-school/domain/questions';
import type { Feature } from '../../http/api';
import { sendJson } from '../../http/sendJson';
import { getAttempt, listAttempts, saveAttempt } from './attempts';
import { readBank, readPieceJson } from './bank';
import { changeFlags, listSaved } from './flags';

const MAX_ATTEMPT_BYTES = 1024 * 1024;

export const theoryRoutes: Feature = (api, services) => {
  api.get(
    '/theory/bank',
    {
      schema: {
        summary: 'The pieces that the question bank is made of',
        'x-access': 'member',
        response: { 200: bankSchema },
      },
    },
    async () => readBank(await services.view()),
  );

  api.get(
    '/theory/bank/:id',
    {
      schema: {
        summary: 'The questions in one piece',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: pieceSchema },
      },
    },
    async ({ params }, reply) => {
      sendJson(reply, await readPieceJson(await services.view(), params.id));
      return reply;
    },
  );

  api.get(
    '/theory/saved',
    {
      schema: {
        summary: 'The questions that I flagged',
        'x-access': 'member',
        response: { 200: savedQuestionsSchema },
      },
    },
    async ({ user }) => listSaved(await services.view(), user.id),
  );

  api.patch(
    '/theory/saved',
    {
      schema: {
        summary: 'Flag and unflag questions',
        'x-access': 'member',
        body: flagChangesSchema,
        response: { 200: savedQuestionsSchema },
      },
    },
    async request => {
      const { user, body } = request;
      await request.write(unit => changeFlags(unit, user.id, body.changes));
      return listSaved(await services.view(), user.id);
    },
  );

  api.get(
    '/theory/attempts',
    {
      schema: {
        summary: 'My finished attempts, newest first',
        'x-access': 'member',
        querystring: pageQuerySchema,
        response: { 200: pageOf(attemptSchema) },
      },
    },
    async ({ user, query }) =>
      listAttempts(await services.view(), user.id, query),
  );

  api.get(
    '/theory/attempts/:id',
    {
      schema: {
        summary: 'One of my attempts, with its answers',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: attemptDetailSchema },
      },
    },
    async ({ user, params }) =>
      getAttempt(await services.view(), user.id, params.id),
  );

  api.post(
    '/theory/attempts',
    {
      bodyLimit: MAX_ATTEMPT_BYTES,
      schema: {
        summary: 'Upload a finished attempt; a repeat counts once',
        'x-access': 'member',
        body: newAttemptSchema,
        response: { 201: attemptSchema },
      },
    },
    request =>
      request.write(unit => saveAttempt(unit, request.user.id, request.body)),
  );
};
