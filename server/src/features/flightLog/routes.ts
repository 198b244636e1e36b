import {
  idParamsSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  pageOf,
} from '@flight-school/domain/fields';
import {
  amendmentSchema,
  logEntryDetailSchema,
  logEntrySchema,
  logTotalsSchema,
  voidingSchema,
} from '@flight-school/domain/flightLog';
import type { Feature } from '../../http/api';
import { resolveMember } from '../people/resolveMember';
import { amendEntry, voidEntry } from './corrections';
import { listEntries, readEntryDetail, totalEntries } from './entries';

export const flightLogRoutes: Feature = (api, services) => {
  api.get(
    '/log',
    {
      schema: {
        summary: "My flights, newest first, or with userId an own student's",
        'x-access': 'member',
        querystring: memberPageQuerySchema,
        response: { 200: pageOf(logEntrySchema) },
      },
    },
    async ({ user, query }) => {
      const view = await services.view();
      const member = await resolveMember(view, user, query.userId);
      return listEntries(view, user, member.id, query);
    },
  );

  api.get(
    '/log/totals',
    {
      schema: {
        summary: 'The totals of a log',
        'x-access': 'member',
        querystring: memberQuerySchema,
        response: { 200: logTotalsSchema },
      },
    },
    async ({ user, query }) => {
      const view = await services.view();
      const member = await resolveMember(view, user, query.userId);
      return totalEntries(view, user, member.id);
    },
  );

  api.get(
    '/log/:id',
    {
      schema: {
        summary: 'One entry, with its corrections',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: logEntryDetailSchema },
      },
    },
    async ({ user, params }) =>
      readEntryDetail(await services.view(), user, params.id),
  );

  api.patch(
    '/log/:id',
    {
      schema: {
        summary: 'Amend an entry, correcting its debit',
        'x-access': 'member',
        params: idParamsSchema,
        body: amendmentSchema,
        response: { 200: logEntrySchema },
      },
    },
    request =>
      request.write(unit =>
        amendEntry(unit, request.user, request.params.id, request.body),
      ),
  );

  api.post(
    '/log/:id/void',
    {
      schema: {
        summary: 'Void an entry, returning its minutes',
        'x-access': 'member',
        params: idParamsSchema,
        body: voidingSchema,
        response: { 200: logEntrySchema },
      },
    },
    request =>
      request.write(unit =>
        voidEntry(unit, request.user, request.params.id, request.body.reason),
      ),
  );
};
