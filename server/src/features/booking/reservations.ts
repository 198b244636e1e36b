import type { Unit } from '../../services';
import { occupy, vacate } from './occupancy';
import type { ReservationRow } from './tables';

/**
 * Takes time for something that is not a member's booking, until `expiresAt` or
 * for good. It shows on the calendar as an anonymous booking. False when taken.
 */
export async function reserve(
  unit: Unit,
  reservation: ReservationRow,
): Promise<boolean> {
  const isReserved = await occupy(unit, { ...reservation, userId: null });
  if (isReserved) {
    await unit.db.insertInto('reservations').values(reservation).execute();
  }
  return isReserved;
}

export async function releaseReservation(
  unit: Unit,
  id: string,
): Promise<void> {
  const reservation = await unit.db
    .deleteFrom('reservations')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (reservation) {
    await vacate(unit, { ...reservation, userId: null });
  }
}
