import type { BookingDefaults } from '@flight-school/domain/booking';
import type { User } from '@flight-school/domain/people';
import type { View } from '../../services';
import { listInstructors } from '../people/lists';
import { findNextExerciseId } from '../training/progress';

/** An assigned instructor first, and among equals the one flown with last. */
async function findUsualInstructorId(
  view: View,
  userId: string,
): Promise<string | null> {
  const assignments = await view.db
    .selectFrom('assignments')
    .select('instructorId')
    .where('studentId', '=', userId)
    .execute();
  const supervisors = await view.db
    .selectFrom('bookings')
    .select('supervisorId')
    .where('userId', '=', userId)
    .where('supervisorId', 'is not', null)
    .groupBy('supervisorId')
    .orderBy(eb => eb.fn.max('start'), 'desc')
    .execute();
  const assigned = assignments.map(row => row.instructorId);
  const recent = supervisors.flatMap(row => row.supervisorId ?? []);
  const preferred = [
    ...recent.filter(id => assigned.includes(id)),
    ...assigned,
    ...recent,
  ];
  const instructors = await listInstructors(view);
  return (
    preferred.find(id =>
      instructors.some(other => other.id === id && other.active),
    ) ?? null
  );
}

export async function readBookingDefaults(
  view: View,
  member: User,
): Promise<BookingDefaults> {
  return member.role === 'student'
    ? {
        instructorId: await findUsualInstructorId(view, member.id),
        exerciseId: await findNextExerciseId(view, member.id),
      }
    : { instructorId: null, exerciseId: null };
}
