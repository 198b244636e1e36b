import type { Unit } from '../../services';

export async function eraseTheoryOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db.deleteFrom('attempts').where('userId', '=', userId).execute();
  await db.deleteFrom('savedQuestions').where('userId', '=', userId).execute();
}
