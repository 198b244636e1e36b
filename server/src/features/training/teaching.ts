import type { Actor } from '@flight-school/domain/people';
import {
  findTickProblem,
  type Tick,
  type Training,
} from '@flight-school/domain/training';
import { brokenRule, found, refuseIf } from '../../refusal';
import type { Unit } from '../../services';
import { getAccount } from '../people/users';
import { assignStudent, requireRightToTeach } from './ownStudents';
import { markCompleted, reopenExercise } from './progress';
import { listProgress, readTraining } from './record';

export async function tickExercise(
  unit: Unit,
  actor: Actor,
  { userId, exerciseId, completed }: Tick,
): Promise<Training> {
  await requireRightToTeach(unit, actor, userId);
  const member = await getAccount(unit, userId);
  const exercise = found(
    (await listProgress(unit, userId)).find(({ id }) => id === exerciseId),
    'exercise',
  );
  if (completed) {
    refuseIf(findTickProblem(exercise.lastAssessment));
    await markCompleted(unit, userId, exerciseId);
  } else {
    await reopenExercise(unit, userId, exerciseId);
  }
  return readTraining(unit, member);
}

/** Replaces the member's assigned instructors. */
export async function assignInstructors(
  unit: Unit,
  userId: string,
  instructorIds: string[],
): Promise<Training> {
  const member = await getAccount(unit, userId);
  await unit.db
    .deleteFrom('assignments')
    .where('studentId', '=', userId)
    .execute();
  for (const id of instructorIds) {
    const { role, active } = await getAccount(unit, id);
    if (role !== 'instructor' || !active || id === userId) {
      throw brokenRule(
        'not_assignable',
        'Choose active instructors other than the member',
      );
    }
    await assignStudent(unit, userId, id);
  }
  return readTraining(unit, member);
}
