import {
  idParamsSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  pageOf,
} from '@flight-school/domain/fields';
import {
  amendmentSchema,
  gradingSchema,
  logEntryDetailSchema,
  logEntrySchema,
  logSummarySchema,
  unbookedFlightSchema,
  voidingSchema,
} from '@flight-school/domain/flightLog';
import type { Feature } from '../../http/api';
import { resolveMember } from '../people/resolveMember';
import { amendEntry, assessEntry, voidEntry } from './corrections';
import { listEntries, readEntryDetail } from './entries';
import { exportLog } from './exportLog';
import { fileUnbookedFlight } from './fileFlight';
import { privateEntryRoutes } from './privateEntryRoutes';
import { summariseLog } from './summary';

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
        summary: 'The totals of a log, and its time by month',
        'x-access': 'member',
        querystring: memberQuerySchema,
        response: { 200: logSummarySchema },
      },
    },
    async ({ user, query }) => {
      const view = await services.view();
      const member = await resolveMember(view, user, query.userId);
      return summariseLog(view, user, member.id);
    },
  );

  api.get(
    '/log/export',
    {
      schema: {
        summary: 'A whole log as CSV, oldest flight first',
        'x-access': 'member',
        querystring: memberQuerySchema,
      },
    },
    async ({ user, query }, reply) => {
      const view = await services.view();
      const member = await resolveMember(view, user, query.userId);
      const csv = await exportLog(view, user, member.id);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="flight-log.csv"')
        .send(csv);
    },
  );

  api.post(
    '/log',
    {
      schema: {
        summary: 'File and debit a flight that had no booking',
        'x-access': ['instructor', 'staff'],
        body: unbookedFlightSchema,
        response: { 201: logEntrySchema },
      },
    },
    request =>
      request.write(unit =>
        fileUnbookedFlight(unit, request.user, request.body),
      ),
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

  api.put(
    '/log/:id/assessment',
    {
      schema: {
        summary: "Set or clear the assessment of an own student's flight",
        'x-access': ['instructor'],
        params: idParamsSchema,
        body: gradingSchema,
        response: { 200: logEntrySchema },
      },
    },
    request => {
      const { user, params, body } = request;
      return request.write(unit =>
        assessEntry(unit, user, params.id, body.assessment),
      );
    },
  );

  return privateEntryRoutes(api, services);
};
