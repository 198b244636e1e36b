import type { FreeText } from '../../db/freeText';
import type { Unit } from '../../services';

export const CHALLENGE_TEXT: FreeText = {
  table: 'challenges',
  columns: ['title'],
};

export async function eraseChallengesOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('participants').where('userId', '=', userId).execute();
}
