import type { Page } from '@flight-school/domain/fields';
import type { Actor, Member, UserQuery } from '@flight-school/domain/people';
import { toIsoOrNull } from '@flight-school/domain/time';
import {
  totalTraining,
  type ExerciseProgress,
  type Trainee,
  type Training,
} from '@flight-school/domain/training';
import { sql } from 'kysely';
import { statement } from '../../db/statement';
import type { View } from '../../services';
import { listMembersFor } from '../people/lists';
import { toUser } from '../people/users';
import { readBalances } from '../wallet/balances';

const selectProgress = statement((db, { userId }: { userId: string }) =>
  db
    .selectFrom('exercises')
    .leftJoin('exerciseProgress', join =>
      join
        .onRef('exerciseProgress.exerciseId', '=', 'exercises.id')
        .on('exerciseProgress.userId', '=', userId),
    )
    .selectAll('exercises')
    .select(eb => {
      const flights = eb
        .selectFrom('logEntries')
        .where('logEntries.userId', '=', userId)
        .whereRef('logEntries.exerciseId', '=', 'exercises.id')
        .where('voidedAt', 'is', null);
      return [
        'status',
        'completedAt',
        flights
          .select(sql<number>`sum("dualMin" + "soloMin")`.as('minutes'))
          .as('loggedMin'),
        flights
          .select('assessment')
          .where('assessment', 'is not', null)
          .orderBy('date', 'desc')
          .orderBy('logEntries.id', 'desc')
          .limit(1)
          .as('lastAssessment'),
      ];
    })
    .orderBy('position')
    .orderBy('exercises.id'),
);

export async function listProgress(
  { db }: View,
  userId: string,
): Promise<ExerciseProgress[]> {
  const rows = await selectProgress.all(db, { userId });
  return rows.map(row => ({
    ...row,
    isMilestone: row.isMilestone === 1,
    status: row.status ?? 'not_started',
    completedAt: toIsoOrNull(row.completedAt),
    loggedMin: row.loggedMin ?? 0,
  }));
}

export async function readTraining(
  view: View,
  member: Member,
): Promise<Training> {
  const exercises = await listProgress(view, member.id);
  const instructors = await view.db
    .selectFrom('assignments')
    .innerJoin('users', 'users.id', 'assignments.instructorId')
    .selectAll('users')
    .where('studentId', '=', member.id)
    .where('role', '=', 'instructor')
    .where('active', '=', 1)
    .orderBy('nameKey')
    .execute();
  return {
    ...totalTraining(exercises),
    member,
    instructors: instructors.map(toUser),
    exercises,
  };
}

export async function listTrainees(
  view: View,
  actor: Actor,
  query: UserQuery,
): Promise<Page<Trainee>> {
  const { items, nextCursor } = await listMembersFor(view, actor, query);
  if (items.length === 0) {
    return { items: [], nextCursor };
  }
  const ids = items.map(member => member.id);
  const balanceOf = await readBalances(view, ids);
  const counts = await view.db
    .selectFrom('exerciseProgress')
    .select(eb => ['userId', eb.fn.countAll<number>().as('completed')])
    .where('userId', 'in', ids)
    .where('status', '=', 'completed')
    .groupBy('userId')
    .execute();
  const completedBy = new Map(counts.map(row => [row.userId, row.completed]));
  return {
    items: items.map(member => ({
      ...member,
      exercisesCompleted: completedBy.get(member.id) ?? 0,
      balanceMin: balanceOf(member.id),
    })),
    nextCursor,
  };
}
