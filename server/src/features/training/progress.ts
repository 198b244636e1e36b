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

/** A repeated tick keeps the date of the first. */
export async function markCompleted(
  { db, now }: Unit,
  userId: string,
  exerciseId: string,
): Promise<void> {
  const tick = { status: 'completed', completedAt: now } as const;
  await db
    .insertInto('exerciseProgress')
    .values({ userId, exerciseId, ...tick })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'exerciseId'])
        .doUpdateSet(tick)
        .where('exerciseProgress.status', '!=', 'completed'),
    )
    .execute();
}

export async function reopenExercise(
  unit: Unit,
  userId: string,
  exerciseId: string,
): Promise<void> {
  await unit.db
    .deleteFrom('exerciseProgress')
    .where('userId', '=', userId)
    .where('exerciseId', '=', exerciseId)
    .execute();
  await refreshProgress(unit, userId, exerciseId);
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
