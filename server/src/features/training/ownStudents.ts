import type { Actor } from '@flight-school/domain/people';
import { sql, type Expression } from 'kysely';
import { statement } from '../../db/statement';
import { forbidden } from '../../refusal';
import type { Unit, View } from '../../services';

/** A condition on `users`: assigned to the instructor, or flying under them. */
export const isStudentOf = (instructorId: string): Expression<boolean> =>
  sql<boolean>`(
    exists (select 1 from assignments
      where "studentId" = users.id and "instructorId" = ${instructorId})
    or exists (select 1 from bookings
      where "userId" = users.id and "supervisorId" = ${instructorId}))`;

const selectOwnStudent = statement(
  (db, { instructorId, userId }: { instructorId: string; userId: string }) =>
    db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where(isStudentOf(instructorId)),
);

export async function isOwnStudent(
  { db }: View,
  actor: Actor,
  userId: string,
): Promise<boolean> {
  return (
    actor.role === 'instructor' &&
    (await selectOwnStudent.first(db, { instructorId: actor.id, userId })) !==
      undefined
  );
}

/** Passes for the member's instructors and staff. */
export async function requireRightToTeach(
  view: View,
  actor: Actor,
  userId: string,
): Promise<void> {
  if (actor.role !== 'staff' && !(await isOwnStudent(view, actor, userId))) {
    throw forbidden('This member is not one of your students');
  }
}

/** Passes for the member themselves too. */
export async function requireRightToActFor(
  view: View,
  actor: Actor,
  userId: string,
): Promise<void> {
  if (actor.id !== userId) {
    await requireRightToTeach(view, actor, userId);
  }
}

export async function assignStudent(
  { db }: Unit,
  studentId: string,
  instructorId: string,
): Promise<void> {
  await db
    .insertInto('assignments')
    .values({ studentId, instructorId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
