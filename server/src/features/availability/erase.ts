import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';

export const AVAILABILITY_TEXT: FreeText = {
  table: 'availability',
  columns: ['note'],
};

export async function eraseAvailabilityOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('availability').where('userId', '=', userId).execute();
}
