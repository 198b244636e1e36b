import {
  idParamsSchema,
  memberQuerySchema,
  pageOf,
} from '@flight-school/domain/fields';
import { userQuerySchema } from '@flight-school/domain/people';
import {
  assignmentSchema,
  tickSchema,
  traineeSchema,
  trainingSchema,
} from '@flight-school/domain/training';
import type { Feature } from '../../http/api';
import { resolveMember } from '../people/resolveMember';
import { listTrainees, readTraining } from './record';
import { assignInstructors, tickExercise } from './teaching';

export const trainingRoutes: Feature = (api, services) => {
  api.get(
    '/training',
    {
      schema: {
        summary: "My progress, or with userId an own student's; staff see any",
        'x-access': 'member',
        querystring: memberQuerySchema,
        response: { 200: trainingSchema },
      },
    },
    async ({ user, query }) => {
      const view = await services.view();
      return readTraining(view, await resolveMember(view, user, query.userId));
    },
  );

  api.get(
    '/training/students',
    {
      schema: {
        summary: 'My students and how far each has come; staff see all members',
        'x-access': ['instructor', 'staff'],
        querystring: userQuerySchema,
        response: { 200: pageOf(traineeSchema) },
      },
    },
    async ({ user, query }) => listTrainees(await services.view(), user, query),
  );

  api.put(
    '/training/progress',
    {
      schema: {
        summary: "Tick off or reopen an own student's exercise",
        'x-access': ['instructor', 'staff'],
        body: tickSchema,
        response: { 200: trainingSchema },
      },
    },
    request =>
      request.write(unit => tickExercise(unit, request.user, request.body)),
  );

  api.put(
    '/staff/users/:id/instructors',
    {
      schema: {
        summary: "Set a member's assigned instructors",
        params: idParamsSchema,
        body: assignmentSchema,
        response: { 200: trainingSchema },
      },
    },
    request =>
      request.write(unit =>
        assignInstructors(unit, request.params.id, request.body.instructorIds),
      ),
  );
};
