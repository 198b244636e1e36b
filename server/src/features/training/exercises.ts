import type { Exercise, NewExercise } from '@flight-school/domain/syllabus';
import { lookup } from '../../db/gather';
import { newShortId } from '../../db/ids';
import { toFlag } from '../../db/tables';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';

const selectExercise = lookup((db, id) =>
  db.selectFrom('exercises').select('id').where('id', '=', id),
);

export async function requireExercise(
  { db }: View,
  id: string | null,
): Promise<void> {
  if (id !== null) {
    found((await selectExercise(db, id))[0], 'exercise');
  }
}

export async function listExercises({ db }: View): Promise<Exercise[]> {
  const rows = await db
    .selectFrom('exercises')
    .selectAll()
    .orderBy('position')
    .orderBy('id')
    .execute();
  return rows.map(row => ({ ...row, isMilestone: row.isMilestone === 1 }));
}

/**
 * Adds or updates by code. The listed exercises take the given order; any others
 * stay where they were.
 */
export async function saveExercises(
  unit: Unit,
  exercises: NewExercise[],
): Promise<void> {
  const codes = new Set(exercises.map(exercise => exercise.code));
  const existing = await listExercises(unit);
  const incoming = [...exercises];
  const merged = existing
    .map(old => (codes.has(old.code) && incoming.shift()) || old)
    .concat(incoming);

  for (const [position, exercise] of merged.entries()) {
    const { phase, code, title, requiredMinutes } = exercise;
    const isMilestone = toFlag(exercise.isMilestone);
    const row = { position, phase, code, title, requiredMinutes, isMilestone };
    await unit.db
      .insertInto('exercises')
      .values({ ...row, id: newShortId() })
      .onConflict(conflict => conflict.column('code').doUpdateSet(row))
      .execute();
  }
}
