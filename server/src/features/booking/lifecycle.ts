import type { Booking, CancelReason } from '@flight-school/domain/booking';
import { mayComplete, mayConfirm } from '@flight-school/domain/bookingRights';
import { endWhenFiled } from '@flight-school/domain/bookingTimes';
import type { FlightReport } from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { dateIn } from '@flight-school/domain/time';
import { brokenRule, forbidden, wrongStatus } from '../../refusal';
import type { Unit } from '../../services';
import { fileFlight } from '../flightLog/fileFlight';
import { isOwnStudent } from '../training/ownStudents';
import { announce } from './announce';
import { getBooking, toBooking, updateBooking } from './bookings';
import { touchCalendar } from './calendarVersions';
import { getChangeable, requireOpen } from './guards';
import { vacate } from './occupancy';

export async function confirmBooking(
  unit: Unit,
  actor: Actor,
  id: string,
): Promise<Booking> {
  const booking = await getBooking(unit, id);
  if (!mayConfirm(actor, booking)) {
    throw forbidden('Only its instructor or staff can confirm a booking');
  }
  if (booking.status !== 'requested') {
    throw wrongStatus(`This booking is already ${booking.status}`);
  }
  if (booking.displacedBy) {
    throw brokenRule(
      'displaced',
      'This booking has lost its slot. Move it before confirming',
    );
  }
  const confirmed = await updateBooking(unit, id, {
    status: 'confirmed',
    supervisorId: actor.role === 'instructor' ? actor.id : booking.instructorId,
  });
  await touchCalendar(unit, confirmed);
  await announce(unit, confirmed, 'confirmed', actor.id);
  return toBooking(confirmed);
}

export async function cancelBooking(
  unit: Unit,
  actor: Actor,
  id: string,
  reason?: CancelReason,
): Promise<Booking> {
  const booking = await getChangeable(unit, actor, id);
  await vacate(unit, booking);
  const cancelled = await updateBooking(unit, id, {
    status: 'cancelled',
    supervisorId: null,
    cancelledById: actor.id,
    cancelledAt: unit.now,
    cancelReason:
      reason ?? (actor.id === booking.instructorId ? 'instructor' : 'member'),
  });
  await announce(unit, cancelled, 'cancelled', actor.id);
  return toBooking(cancelled);
}

export async function completeBooking(
  unit: Unit,
  actor: Actor,
  id: string,
  report: FlightReport,
): Promise<Booking> {
  const booking = await getBooking(unit, id);
  const { userId, aircraftId } = booking;
  if (!mayComplete(actor, booking, await isOwnStudent(unit, actor, userId))) {
    throw forbidden('Only its instructor or staff can complete this booking');
  }
  requireOpen(booking);
  if (unit.now < booking.start) {
    throw brokenRule('not_started', 'This flight has not started yet');
  }

  const date = dateIn(booking.start, unit.school.timeZone);
  await fileFlight(
    unit,
    actor,
    { userId, aircraftId, bookingId: id, date },
    { exerciseId: booking.exerciseId, ...report },
  );
  const end = endWhenFiled(booking, unit.now);
  if (end < booking.end) {
    await vacate(unit, { ...booking, start: end });
  }
  const completed = await updateBooking(unit, id, {
    status: 'completed',
    end,
    supervisorId: booking.instructorId ?? booking.supervisorId,
  });
  await touchCalendar(unit, completed);
  await announce(unit, completed, 'completed', actor.id);
  return toBooking(completed);
}
