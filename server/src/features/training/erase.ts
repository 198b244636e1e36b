import type { Unit } from '../../services';

export async function eraseTrainingOf(
  { db }: Unit,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('exerciseProgress')
    .where('userId', '=', userId)
    .execute();
  await db
    .deleteFrom('assignments')
    .where(eb => eb.or({ studentId: userId, instructorId: userId }))
    .execute();
}
