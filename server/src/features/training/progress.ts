import type { Unit, View } from '../../services';

/** Keeps "in progress" true to the log after an entry is filed, amended or voided. */
export async function refreshProgress(
  { db }: Unit,
  userId: string,
  exerciseId: string | null,
): Promise<void> {
  if (exerciseId === null) {
    return;
  }
  const flown = await db
    .selectFrom('logEntries')
    .select('id')
    .where('userId', '=', userId)
    .where('exerciseId', '=', exerciseId)
    .where('voidedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (flown) {
    await db
      .insertInto('exerciseProgress')
      .values({ userId, exerciseId, status: 'in_progress', completedAt: null })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await db
      .deleteFrom('exerciseProgress')
      .where('userId', '=', userId)
      .where('exerciseId', '=', exerciseId)
      .where('status', '=', 'in_progress')
      .execute();
  }
}

export async function findNextExerciseId(
  { db }: View,
  userId: string,
): Promise<string | null> {
  const next = await db
    .selectFrom('exercises')
    .select('id')
    .where(
      'id',
      'not in',
      db
        .selectFrom('exerciseProgress')
        .select('exerciseId')
        .where('userId', '=', userId)
        .where('status', '=', 'completed'),
    )
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  return next?.id ?? null;
}
