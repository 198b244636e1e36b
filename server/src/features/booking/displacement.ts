import type { Unit, View } from '../../services';
import { announce } from './announce';
import { IS_OPEN } from './holds';
import type { BookingRow } from './tables';

export function listOpenBookings({ db }: View): Promise<BookingRow[]> {
  return db.selectFrom('bookings').selectAll().where(IS_OPEN).execute();
}

/** Tells those whose coming flights lose an aircraft or instructor to deactivation. */
export async function announceWithdrawal(
  unit: Unit,
  resource: 'aircraftId' | 'instructorId',
  id: string,
): Promise<void> {
  for (const booking of await listOpenBookings(unit)) {
    if (booking[resource] === id && booking.end > unit.now) {
      await announce(unit, booking, 'displaced', id);
    }
  }
}
