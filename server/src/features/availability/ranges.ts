import {
  findRangeProblem,
  MAX_RANGE_MS,
  type Availability,
  type AvailabilityQuery,
  type AvailableStudent,
  type NewAvailability,
} from '@flight-school/domain/availability';
import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Actor } from '@flight-school/domain/people';
import {
  overlaps,
  spanOfDates,
  toIsoSpan,
  toSpan,
} from '@flight-school/domain/time';
import { newId } from '../../db/ids';
import { readPage, type PageOrder } from '../../db/page';
import { brokenRule, found, refuseIf } from '../../refusal';
import type { Unit, View } from '../../services';
import { isStudentOf } from '../training/ownStudents';
import type { AvailabilityRow } from './tables';

const MAX_UPCOMING_RANGES = 500;

const BY_START: PageOrder = {
  by: { start: 'bigint', 'availability.id': 'text' },
  direction: 'asc',
};

const toAvailability = (row: AvailabilityRow): Availability => ({
  ...row,
  ...toIsoSpan(row),
});

export async function addRange(
  { db, now }: Unit,
  userId: string,
  input: NewAvailability,
): Promise<Availability> {
  const range = toSpan(input);
  refuseIf(findRangeProblem(range, now));
  const upcoming = await db
    .selectFrom('availability')
    .select(['start', 'end'])
    .where('userId', '=', userId)
    .where('end', '>', now)
    .execute();
  if (upcoming.some(other => overlaps(other, range))) {
    throw brokenRule('range_overlaps', 'You have reported part of this time');
  }
  if (upcoming.length >= MAX_UPCOMING_RANGES) {
    throw brokenRule(
      'too_many_ranges',
      `A student has at most ${MAX_UPCOMING_RANGES} ranges ahead`,
    );
  }
  const row = { id: newId(), userId, ...range, note: input.note || null };
  await db.insertInto('availability').values(row).execute();
  return toAvailability(row);
}

export async function deleteRange(
  { db }: Unit,
  userId: string,
  id: string,
): Promise<Availability> {
  const row = await db
    .deleteFrom('availability')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  return toAvailability(found(row, 'range'));
}

export function listOwnRanges(
  { db, now }: View,
  userId: string,
  page: PageQuery,
): Promise<Page<Availability>> {
  const ranges = db
    .selectFrom('availability')
    .selectAll()
    .where('userId', '=', userId)
    .where('end', '>', now);
  return readPage(ranges, BY_START, page, toAvailability);
}

export function listAvailableStudents(
  { db, now, school }: View,
  actor: Actor,
  query: AvailabilityQuery,
): Promise<Page<AvailableStudent>> {
  const day = spanOfDates(query.date, query.date, school.timeZone);
  const ranges = db
    .selectFrom('availability')
    .innerJoin('users', 'users.id', 'availability.userId')
    .selectAll('availability')
    .select(eb => [
      'users.name as userName',
      eb.parens(isStudentOf(actor.id)).as('ownStudent'),
    ])
    .where('start', '>', day.start - MAX_RANGE_MS)
    .where('start', '<', day.end)
    .where('end', '>', Math.max(day.start, now))
    .where('users.active', '=', 1)
    .where('users.role', '=', 'student');
  return readPage(ranges, BY_START, query, row => ({
    ...toAvailability(row),
    userName: row.userName,
    bookable: actor.role === 'staff' || Boolean(row.ownStudent),
  }));
}
