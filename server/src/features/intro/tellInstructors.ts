import type { BookingEvent } from '@flight-school/domain/notifications';
import { toIsoSpan } from '@flight-school/domain/time';
import type { Unit } from '../../services';
import { notify } from '../notifications/notify';
import type { IntroBookingRow } from './tables';

/** Tells whoever gains, keeps or loses the flight. The notice says nothing of the guest. */
export async function tellInstructors(
  unit: Unit,
  before: IntroBookingRow,
  after: IntroBookingRow,
): Promise<void> {
  async function tell(
    row: IntroBookingRow,
    event: BookingEvent,
  ): Promise<void> {
    if (row.instructorId) {
      await notify(unit, {
        userId: row.instructorId,
        kind: 'booking_change',
        refId: row.id,
        detail: {
          aircraftId: row.aircraftId,
          ...toIsoSpan(row),
          event,
          intro: true,
        },
      });
    }
  }

  if (after.status === 'cancelled') {
    await tell(before, 'cancelled');
  } else if (after.instructorId !== before.instructorId) {
    await tell(before, 'cancelled');
    await tell(after, 'booked');
  } else if (
    after.start !== before.start ||
    after.aircraftId !== before.aircraftId
  ) {
    await tell(after, 'moved');
  }
}
