import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import {
  introPlanSchema,
  introSlotQuerySchema,
  introSlotsSchema,
  staffIntroBookingSchema,
} from '@flight-school/domain/intro';
import { toIsoSpan } from '@flight-school/domain/time';
import type { Feature } from '../../http/api';
import { eraseIntro, getIntro } from './bookings';
import {
  confirmIntro,
  declineIntro,
  listSlotsFor,
  markFlown,
  moveIntro,
} from './planning';
import { describeForStaff, listIntros, toStaffIntro } from './staffList';

const ONE = '/staff/intro-bookings/:id';
const ofOne = {
  params: idParamsSchema,
  response: { 200: staffIntroBookingSchema },
};

const PLANS = [
  ['confirm', 'Confirm a request, at its own time or another', confirmIntro],
  ['move', 'Move a confirmed introductory flight', moveIntro],
] as const;
const ENDINGS = [
  ['decline', 'Decline a request, or cancel a confirmed flight', declineIntro],
  ['flown', 'Mark an introductory flight as flown', markFlown],
] as const;

export const staffIntroRoutes: Feature = (api, services) => {
  api.get(
    '/staff/intro-bookings',
    {
      schema: {
        summary: 'Introductory flights, open requests first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(staffIntroBookingSchema) },
      },
    },
    async ({ query }) => listIntros(await services.view(), query),
  );

  api.get(
    ONE,
    { schema: { summary: 'One introductory flight', ...ofOne } },
    async ({ params }) => {
      const view = await services.view();
      return describeForStaff(view, await getIntro(view, params.id));
    },
  );

  api.get(
    `${ONE}/slots`,
    {
      schema: {
        summary: 'Times that this flight could take on a date',
        params: idParamsSchema,
        querystring: introSlotQuerySchema,
        response: { 200: introSlotsSchema },
      },
    },
    async ({ params, query }) => {
      const free = await listSlotsFor(await services.view(), params.id, query);
      return { slots: free.map(toIsoSpan) };
    },
  );

  api.delete(
    ONE,
    {
      schema: {
        summary: "Erase a cancelled or flown flight, with the guest's details",
        params: idParamsSchema,
        response: { 200: doneSchema },
      },
    },
    request =>
      request.write(async unit => {
        await eraseIntro(unit, request.params.id);
        return DONE;
      }),
  );

  // A flight that has just been placed or ended cannot be displaced.
  for (const [verb, summary, plan] of PLANS) {
    api.post(
      `${ONE}/${verb}`,
      { schema: { summary, body: introPlanSchema, ...ofOne } },
      request =>
        request.write(async unit => {
          const row = await plan(unit, request.params.id, request.body);
          return toStaffIntro(unit, row);
        }),
    );
  }

  for (const [verb, summary, end] of ENDINGS) {
    api.post(`${ONE}/${verb}`, { schema: { summary, ...ofOne } }, request =>
      request.write(async unit =>
        toStaffIntro(unit, await end(unit, request.params.id)),
      ),
    );
  }
};
