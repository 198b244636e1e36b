import type {
  Challenge,
  ChallengeQuery,
  NewChallenge,
} from '@flight-school/domain/challenges';
import type { Page } from '@flight-school/domain/fields';
import { spanOfDates, toIsoOrNull } from '@flight-school/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import { newId } from '../../db/ids';
import { readPage } from '../../db/page';
import type { Db, Tables } from '../../db/tables';
import { brokenRule, found } from '../../refusal';
import { todayOf, type Unit, type View } from '../../services';
import type { ChallengeRow } from './tables';

interface SeenRow extends ChallengeRow {
  userId: string | null;
  completedAt: number | null;
}

const seenBy = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'challenges', SeenRow> =>
  db
    .selectFrom('challenges')
    .leftJoin('participants', join =>
      join.onRef('challengeId', '=', 'id').on('userId', '=', userId),
    )
    .selectAll('challenges')
    .select(['userId', 'completedAt']);

const toChallenge = ({ userId, completedAt, ...row }: SeenRow): Challenge => ({
  ...row,
  joined: userId !== null,
  completedAt: toIsoOrNull(completedAt),
});

export async function getChallenge(
  { db }: View,
  userId: string,
  id: string,
): Promise<Challenge> {
  const row = await seenBy(db, userId).where('id', '=', id).executeTakeFirst();
  return toChallenge(found(row, 'challenge'));
}

export function listChallenges(
  view: View,
  userId: string,
  query: ChallengeQuery,
): Promise<Page<Challenge>> {
  const ended = query.list === 'ended';
  const today = todayOf(view);
  return readPage(
    seenBy(view.db, userId).where('endsOn', ended ? '<' : '>=', today),
    { by: { endsOn: 'text', id: 'text' }, direction: ended ? 'desc' : 'asc' },
    query,
    toChallenge,
  );
}

export async function addChallenge(
  { db }: Unit,
  input: NewChallenge,
): Promise<Challenge> {
  const row = { id: newId(), ...input };
  await db.insertInto('challenges').values(row).execute();
  return toChallenge({ ...row, userId: null, completedAt: null });
}

async function completionTimes({ db }: View, id: string): Promise<number[]> {
  const rows = await db
    .selectFrom('participants')
    .select('completedAt')
    .where('challengeId', '=', id)
    .execute();
  return rows.flatMap(row => row.completedAt ?? []);
}

export async function changeChallenge(
  unit: Unit,
  userId: string,
  id: string,
  input: NewChallenge,
): Promise<Challenge> {
  const span = spanOfDates(input.startsOn, input.endsOn, unit.school.timeZone);
  const times = await completionTimes(unit, id);
  if (times.some(at => at < span.start || at >= span.end)) {
    throw brokenRule(
      'completion_outside_dates',
      'The dates must include every completion',
    );
  }
  await unit.db
    .updateTable('challenges')
    .set(input)
    .where('id', '=', id)
    .execute();
  return getChallenge(unit, userId, id);
}

export async function deleteChallenge(
  unit: Unit,
  userId: string,
  id: string,
): Promise<Challenge> {
  const challenge = await getChallenge(unit, userId, id);
  if ((await completionTimes(unit, id)).length > 0) {
    throw brokenRule(
      'challenge_has_completions',
      'Someone has completed this challenge. End it instead',
    );
  }
  const { db } = unit;
  await db.deleteFrom('participants').where('challengeId', '=', id).execute();
  await db.deleteFrom('challenges').where('id', '=', id).execute();
  return challenge;
}
