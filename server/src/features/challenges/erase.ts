import type { Unit } from '../../services';

export async function eraseChallengesOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('participants').where('userId', '=', userId).execute();
}
