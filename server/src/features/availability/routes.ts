import {
  availabilityQuerySchema,
  availabilitySchema,
  availableStudentSchema,
  newAvailabilitySchema,
} from '@flight-school/domain/availability';
import {
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import type { Feature } from '../../http/api';
import {
  addRange,
  deleteRange,
  listAvailableStudents,
  listOwnRanges,
} from './ranges';

export const availabilityRoutes: Feature = (api, services) => {
  api.get(
    '/availability',
    {
      schema: {
        summary: 'The times ahead when I can fly, soonest first',
        'x-access': ['student'],
        querystring: pageQuerySchema,
        response: { 200: pageOf(availabilitySchema) },
      },
    },
    async ({ user, query }) =>
      listOwnRanges(await services.view(), user.id, query),
  );

  api.post(
    '/availability',
    {
      schema: {
        summary: 'Report a time when I can fly',
        'x-access': ['student'],
        body: newAvailabilitySchema,
        response: { 201: availabilitySchema },
      },
    },
    request =>
      request.write(unit => addRange(unit, request.user.id, request.body)),
  );

  api.delete(
    '/availability/:id',
    {
      schema: {
        summary: 'Withdraw one of my ranges',
        'x-access': ['student'],
        params: idParamsSchema,
        response: { 200: availabilitySchema },
      },
    },
    request =>
      request.write(unit =>
        deleteRange(unit, request.user.id, request.params.id),
      ),
  );

  api.get(
    '/availability/students',
    {
      schema: {
        summary: 'The students who can fly on a day',
        'x-access': ['instructor', 'staff'],
        querystring: availabilityQuerySchema,
        response: { 200: pageOf(availableStudentSchema) },
      },
    },
    async ({ user, query }) =>
      listAvailableStudents(await services.view(), user, query),
  );
};
