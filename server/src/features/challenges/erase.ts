import { redactColumn, type Redact } from '../../db/redactColumn';
import type { Unit } from '../../services';

export async function eraseChallengesOf(
  { db }: Unit,
  userId: string,
  redact: Redact,
): Promise<void> {
  await db.deleteFrom('participants').where('userId', '=', userId).execute();
  await redactColumn(db, { table: 'challenges', column: 'title' }, redact);
}
