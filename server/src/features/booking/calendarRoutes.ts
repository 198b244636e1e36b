import {
  calendarQuerySchema,
  calendarSchema,
} from '@flight-school/domain/calendar';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../../http/api';
import { createCalendarCache, type CalendarBody } from './calendarCache';

function sendBody(
  reply: FastifyReply,
  { prefix, tail, etag }: CalendarBody,
): void {
  const { headers } = reply.request;
  reply.headers({ etag, vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag)) {
    reply.code(304).send();
    return;
  }
  reply.type('application/json; charset=utf-8');
  if (headers['accept-encoding']?.includes('gzip')) {
    reply.header('content-encoding', 'gzip').send(prefix.gzipWith(tail));
  } else {
    reply.send(prefix.plainWith(tail));
  }
}

export const calendarRoutes: Feature = (api, services) => {
  const readCalendar = createCalendarCache();

  api.get(
    '/calendar',
    {
      schema: {
        summary: 'Bookings and blocks that touch up to 31 days',
        'x-access': 'member',
        querystring: calendarQuerySchema,
        response: { 200: calendarSchema },
      },
    },
    async ({ user, query }, reply) => {
      sendBody(reply, await readCalendar(await services.view(), user, query));
      return reply;
    },
  );
};
