import {
  bookingDefaultsSchema,
  bookingDetailSchema,
  bookingMoveSchema,
  bookingQuerySchema,
  bookingSchema,
  cancellationSchema,
  newBookingSchema,
  placedBookingSchema,
} from '@flight-school/domain/booking';
import {
  idParamsSchema,
  memberQuerySchema,
  pageOf,
} from '@flight-school/domain/fields';
import { flightReportSchema } from '@flight-school/domain/flightLog';
import { DAY_MS } from '@flight-school/domain/time';
import type { Feature } from '../../http/api';
import { repeatWhileServing } from '../../http/jobs';
import { resolveMember } from '../people/resolveMember';
import { readBookingDefaults } from './defaults';
import { cancelBooking, completeBooking, confirmBooking } from './lifecycle';
import { listBookings, readBookingDetail } from './lists';
import { forgetPastSteps } from './occupancy';
import { createBooking, moveBooking } from './placeBooking';

export const bookingRoutes: Feature = (api, services) => {
  api.post(
    '/bookings',
    {
      schema: {
        summary: 'Book an aircraft, with or without an instructor',
        'x-access': 'member',
        body: newBookingSchema,
        response: { 201: placedBookingSchema },
      },
    },
    request =>
      request.write(
        unit => createBooking(unit, request.user, request.body),
        // Bookings meet only in a member's wallet and in occupancy's primary key.
        request.body.userId || request.user.id,
      ),
  );

  api.get(
    '/bookings',
    {
      schema: {
        summary: 'Open bookings that concern me, earliest first',
        'x-access': 'member',
        querystring: bookingQuerySchema,
        response: { 200: pageOf(bookingSchema) },
      },
    },
    async ({ user, query }) => listBookings(await services.view(), user, query),
  );

  api.get(
    '/bookings/defaults',
    {
      schema: {
        summary: "A member's usual instructor and next exercise",
        'x-access': 'member',
        querystring: memberQuerySchema,
        response: { 200: bookingDefaultsSchema },
      },
    },
    async ({ user, query }) => {
      const view = await services.view();
      const member = await resolveMember(view, user, query.userId);
      return readBookingDefaults(view, member);
    },
  );

  api.get(
    '/bookings/:id',
    {
      schema: {
        summary: 'One booking',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: bookingDetailSchema },
      },
    },
    async ({ user, params }) =>
      readBookingDetail(await services.view(), user, params.id),
  );

  api.patch(
    '/bookings/:id',
    {
      schema: {
        summary: 'Move a booking',
        'x-access': 'member',
        params: idParamsSchema,
        body: bookingMoveSchema,
        response: { 200: placedBookingSchema },
      },
    },
    request =>
      request.write(unit =>
        moveBooking(unit, request.user, request.params.id, request.body),
      ),
  );

  api.post(
    '/bookings/:id/confirm',
    {
      schema: {
        summary: 'Confirm a requested booking',
        'x-access': ['instructor', 'staff'],
        params: idParamsSchema,
        response: { 200: bookingSchema },
      },
    },
    request =>
      request.write(unit =>
        confirmBooking(unit, request.user, request.params.id),
      ),
  );

  api.post(
    '/bookings/:id/cancel',
    {
      schema: {
        summary: 'Cancel a booking',
        'x-access': 'member',
        params: idParamsSchema,
        body: cancellationSchema,
        response: { 200: bookingSchema },
      },
    },
    request =>
      request.write(unit =>
        cancelBooking(
          unit,
          request.user,
          request.params.id,
          request.body.reason,
        ),
      ),
  );

  api.post(
    '/bookings/:id/complete',
    {
      schema: {
        summary: 'Complete the flight and debit the wallet',
        'x-access': ['pilot', 'instructor', 'staff'],
        params: idParamsSchema,
        body: flightReportSchema,
        response: { 200: bookingSchema },
      },
    },
    request =>
      request.write(unit =>
        completeBooking(unit, request.user, request.params.id, request.body),
      ),
  );

  repeatWhileServing(api, DAY_MS, () => services.write(forgetPastSteps));
};
