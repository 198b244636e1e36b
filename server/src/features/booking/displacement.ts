import type { Span } from '@flight-school/domain/time';
import type { Unit, View } from '../../services';
import { announce } from './announce';
import { IS_OPEN } from './holds';
import type { BookingRow } from './tables';

/** Earliest first. */
export function listOpenBookingsDuring(
  { db }: View,
  { start, end }: Span,
): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where(IS_OPEN)
    .where('start', '<', end)
    .where('end', '>', start)
    .orderBy('start')
    .orderBy('id')
    .execute();
}

/** Tells those whose coming flights lose an aircraft or instructor to deactivation. */
export async function announceWithdrawal(
  unit: Unit,
  resource: 'aircraftId' | 'instructorId',
  id: string,
): Promise<void> {
  const ahead = { start: unit.now, end: Number.MAX_SAFE_INTEGER };
  for (const booking of await listOpenBookingsDuring(unit, ahead)) {
    if (booking[resource] === id) {
      await announce(unit, booking, 'displaced', id);
    }
  }
}
