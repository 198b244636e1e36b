import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';

export async function eraseAvailabilityOf(
  { db }: Unit,
  userId: string,
  redact: Redact,
): Promise<void> {
  await db.deleteFrom('availability').where('userId', '=', userId).execute();
  await redactColumn(db, { table: 'availability', column: 'note' }, redact);
}
