import type { BookingEvent } from '@flight-school/domain/notifications';
import { toIsoSpan } from '@flight-school/domain/time';
import type { Unit } from '../../services';
import { notify } from '../notifications/notify';
import type { BookingRow } from './tables';

/** Tells the member and the instructors of a booking, except whoever made the change. */
export async function announce(
  unit: Unit,
  booking: BookingRow,
  event: BookingEvent,
  actorId: string,
  formerInstructorId: string | null = null,
): Promise<void> {
  const { userId, instructorId, aircraftId } = booking;
  for (const readerId of new Set([userId, instructorId, formerInstructorId])) {
    if (readerId !== null && readerId !== actorId) {
      await notify(unit, {
        userId: readerId,
        kind: 'booking_change',
        refId: booking.id,
        detail: { event, aircraftId, ...toIsoSpan(booking) },
      });
    }
  }
}
