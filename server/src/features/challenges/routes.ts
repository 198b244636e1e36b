import {
  challengeCompletionSchema,
  challengeQuerySchema,
  challengeSchema,
  newChallengeSchema,
  newCompletionSchema,
  participantSchema,
  rankingSchema,
} from '@flight-school/domain/challenges';
import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import type { Feature } from '../../http/api';
import {
  addChallenge,
  changeChallenge,
  deleteChallenge,
  getChallenge,
  listChallenges,
} from './challenges';
import {
  joinChallenge,
  listParticipants,
  markCompletion,
  withdrawCompletion,
} from './participation';
import { readRanking } from './ranking';

export const challengesRoutes: Feature = (api, services) => {
  api.get(
    '/challenges',
    {
      schema: {
        summary: 'Current or ended challenges, with my part in each',
        'x-access': 'member',
        querystring: challengeQuerySchema,
        response: { 200: pageOf(challengeSchema) },
      },
    },
    async ({ user, query }) =>
      listChallenges(await services.view(), user.id, query),
  );

  api.get(
    '/challenges/ranking',
    {
      schema: {
        summary: 'Everyone with points this season, best first',
        'x-access': 'member',
        response: { 200: rankingSchema },
      },
    },
    async ({ user }) => readRanking(await services.view(), user.id),
  );

  api.get(
    '/challenges/:id',
    {
      schema: {
        summary: 'One challenge',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    async ({ user, params }) =>
      getChallenge(await services.view(), user.id, params.id),
  );

  api.post(
    '/challenges/:id/join',
    {
      schema: {
        summary: 'Join a challenge that has not ended',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    request =>
      request.write(unit =>
        joinChallenge(unit, {
          challengeId: request.params.id,
          userId: request.user.id,
        }),
      ),
  );

  api.get(
    '/challenges/:id/participants',
    {
      schema: {
        summary: 'Who has joined, by name',
        'x-access': ['instructor', 'staff'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(participantSchema) },
      },
    },
    async ({ user, params, query }) =>
      listParticipants(await services.view(), user.id, params.id, query),
  );

  api.post(
    '/challenges/:id/completions',
    {
      schema: {
        summary: "Mark a participant's completion",
        'x-access': ['instructor', 'staff'],
        params: idParamsSchema,
        body: newCompletionSchema,
        response: { 201: challengeCompletionSchema },
      },
    },
    request =>
      request.write(unit =>
        markCompletion(unit, request.user, {
          challengeId: request.params.id,
          userId: request.body.userId,
        }),
      ),
  );

  api.delete(
    '/challenges/:id/completions/:userId',
    {
      schema: {
        summary: 'Take back a completion marked by mistake',
        'x-access': ['instructor', 'staff'],
        params: idParamsSchema.extend(newCompletionSchema.shape),
        response: { 200: challengeCompletionSchema },
      },
    },
    request =>
      request.write(unit =>
        withdrawCompletion(unit, request.user, {
          challengeId: request.params.id,
          userId: request.params.userId,
        }),
      ),
  );

  api.post(
    '/staff/challenges',
    {
      schema: {
        summary: 'Create a challenge',
        body: newChallengeSchema,
        response: { 201: challengeSchema },
      },
    },
    request => request.write(unit => addChallenge(unit, request.body)),
  );

  api.put(
    '/staff/challenges/:id',
    {
      schema: {
        summary: 'Change a challenge',
        params: idParamsSchema,
        body: newChallengeSchema,
        response: { 200: challengeSchema },
      },
    },
    request =>
      request.write(unit =>
        changeChallenge(unit, request.user.id, request.params.id, request.body),
      ),
  );

  api.delete(
    '/staff/challenges/:id',
    {
      schema: {
        summary: 'Delete a challenge that nobody has completed',
        params: idParamsSchema,
        response: { 200: challengeSchema },
      },
    },
    request =>
      request.write(unit =>
        deleteChallenge(unit, request.user.id, request.params.id),
      ),
  );
};
