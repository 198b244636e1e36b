import { pageOf, pageQuerySchema } from '@flight-school/domain/fields';
import {
  assignedIntroSchema,
  introBookingSchema,
  introDaySchema,
  introReferenceSchema,
  introRequestSchema,
  introSlotsSchema,
} from '@flight-school/domain/intro';
import { HOUR_MS, toIsoSpan } from '@flight-school/domain/time';
import type { Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import { listAssignedIntros } from './assigned';
import { toIntroBooking } from './bookings';
import { cancelAsGuest, identifyGuest, requestIntro } from './guests';
import { guestNeeds, listFreeSlots } from './slots';
import { staffIntroRoutes } from './staffRoutes';
import {
  countAttempt,
  forgetOldAttempts,
  refuseWhenOverLimit,
} from './throttle';

export const introRoutes: Feature = (api, services) => {
  api.get(
    '/intro/slots',
    {
      schema: {
        summary: 'Free times for an introductory flight on a date',
        'x-access': 'guest',
        querystring: introDaySchema,
        response: { 200: introSlotsSchema },
      },
    },
    async ({ query: { date } }) => {
      const view = await services.view();
      const needs = await guestNeeds(view);
      const free = await listFreeSlots(view, date, view.school.introMin, needs);
      return {
        slots: free.map(toIsoSpan),
        offered: needs.aircraftIds.length > 0,
      };
    },
  );

  api.post(
    '/intro/bookings',
    {
      schema: {
        summary:
          'Request an introductory flight, holding its slot for 15 minutes',
        'x-access': 'guest',
        body: introRequestSchema,
        response: { 201: introBookingSchema },
      },
    },
    request =>
      // Counted inside the write, so that neither a replay nor a refusal counts.
      request.write(async unit => {
        await refuseWhenOverLimit(unit, 'request', request.ip);
        await countAttempt(unit, 'request', request.ip);
        return toIntroBooking(unit, await requestIntro(unit, request.body));
      }),
  );

  // A POST keeps the code and the contact out of proxies' logs.
  const byReference = {
    'x-access': 'guest',
    body: introReferenceSchema,
    response: { 200: introBookingSchema },
  } as const;

  api.post(
    '/intro/bookings/look-up',
    {
      schema: { summary: 'Find a request by code and contact', ...byReference },
    },
    async ({ body, ip }) => {
      const row = await identifyGuest(services, body, ip);
      return toIntroBooking(await services.view(), row);
    },
  );

  api.post(
    '/intro/bookings/cancel',
    { schema: { summary: 'Cancel by code and contact', ...byReference } },
    async request => {
      const { id } = await identifyGuest(services, request.body, request.ip);
      return request.write(async unit =>
        toIntroBooking(unit, await cancelAsGuest(unit, id)),
      );
    },
  );

  api.get(
    '/intro/assigned',
    {
      schema: {
        summary: "The instructor's own introductory flights ahead",
        'x-access': ['instructor'],
        querystring: pageQuerySchema,
        response: { 200: pageOf(assignedIntroSchema) },
      },
    },
    async ({ user, query }) =>
      listAssignedIntros(await services.view(), user.id, query),
  );

  repeatWhileServing(api, HOUR_MS, () => services.write(forgetOldAttempts));
  return staffIntroRoutes(api, services);
};
