import type { Actor } from '@flight-school/domain/people';
import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';
import { touchWholeCalendar } from './calendarVersions';
import { listHolds } from './holds';
import { cancelBooking } from './lifecycle';

export const BLOCK_TEXT: FreeText = { table: 'blocks', columns: ['reason'] };

/** Lessons that the person teaches are their students' bookings, and stay to be moved. */
export async function eraseBookingsOf(
  unit: Unit,
  staff: Actor,
  userId: string,
): Promise<void> {
  for (const { id } of await listHolds(unit, userId)) {
    await cancelBooking(unit, staff, id, 'member');
  }
  const { db } = unit;
  await db.deleteFrom('blocks').where('instructorId', '=', userId).execute();
  await touchWholeCalendar(unit);
}
