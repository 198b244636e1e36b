import {
  isOpen,
  isTooLateToChange,
  mayChange,
} from '@flight-school/domain/bookingRights';
import type { Actor } from '@flight-school/domain/people';
import { brokenRule, forbidden, wrongStatus } from '../../refusal';
import type { View } from '../../services';
import { getAircraft } from '../fleet/aircraft';
import { getUser } from '../people/users';
import { getBooking, type BookingRecord } from './bookings';

export function requireOpen({ status }: BookingRecord): void {
  if (!isOpen(status)) {
    throw wrongStatus(`This booking is already ${status}`);
  }
}

/** A booking that `actor` may cancel or move now. */
export async function getChangeable(
  view: View,
  actor: Actor,
  id: string,
): Promise<BookingRecord> {
  const booking = await getBooking(view, id);
  if (!mayChange(actor, booking)) {
    throw forbidden(
      'Only its member, its instructor or staff can change a booking',
    );
  }
  if (isTooLateToChange(actor, booking.start, view.now)) {
    throw forbidden(
      'Less than 24 hours before the start, only staff can cancel or move a booking',
      'too_late',
    );
  }
  requireOpen(booking);
  return booking;
}

export async function requireInService(
  view: View,
  aircraftId: string,
  instructorId: string | null,
): Promise<void> {
  const [aircraft, instructor] = await Promise.all([
    getAircraft(view, aircraftId),
    instructorId && getUser(view, instructorId),
  ]);
  if (!aircraft.active) {
    throw brokenRule('aircraft_inactive', 'This aircraft is out of service');
  }
  if (instructor && (!instructor.active || instructor.role !== 'instructor')) {
    throw brokenRule(
      'instructor_inactive',
      'This person is not an active instructor',
    );
  }
}
