import {
  phaseOn,
  type Challenge,
  type ChallengeCompletion,
  type Participant,
} from '@flight-school/domain/challenges';
import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Actor } from '@flight-school/domain/people';
import { toIso, toIsoOrNull } from '@flight-school/domain/time';
import { readPage, type PageOrder } from '../../db/page';
import { brokenRule, forbidden, found, wrongStatus } from '../../refusal';
import { todayOf, type Unit, type View } from '../../services';
import { getChallenge } from './challenges';

type Entry = Omit<ChallengeCompletion, 'at'>;

const BY_NAME: PageOrder = {
  by: { nameKey: 'text', userId: 'text' },
  direction: 'asc',
};

export async function joinChallenge(
  unit: Unit,
  { challengeId, userId }: Entry,
): Promise<Challenge> {
  const challenge = await getChallenge(unit, userId, challengeId);
  if (phaseOn(todayOf(unit), challenge) === 'ended') {
    throw brokenRule('challenge_ended', 'This challenge has ended');
  }
  await unit.db
    .insertInto('participants')
    .values({ challengeId, userId, completedAt: null })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return { ...challenge, joined: true };
}

export async function listParticipants(
  view: View,
  readerId: string,
  challengeId: string,
  page: PageQuery,
): Promise<Page<Participant>> {
  await getChallenge(view, readerId, challengeId);
  const participants = view.db
    .selectFrom('participants')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name', 'nameKey', 'completedAt'])
    .where('challengeId', '=', challengeId)
    .where('active', '=', 1);
  return readPage(participants, BY_NAME, page, row => ({
    ...row,
    completedAt: toIsoOrNull(row.completedAt),
  }));
}

/** The challenge as its participant sees it, if `judge` may rule on it today. */
async function getForJudging(
  view: View,
  judge: Actor,
  { challengeId, userId }: Entry,
): Promise<Challenge> {
  if (judge.id === userId) {
    throw forbidden('Someone else must mark your own challenge');
  }
  const challenge = await getChallenge(view, userId, challengeId);
  if (phaseOn(todayOf(view), challenge) !== 'active') {
    throw brokenRule(
      'challenge_not_running',
      "Completions are marked within the challenge's dates",
    );
  }
  return challenge;
}

async function setCompletedAt(
  { db }: Unit,
  { challengeId, userId }: Entry,
  completedAt: number | null,
): Promise<void> {
  await db
    .updateTable('participants')
    .set({ completedAt })
    .where('challengeId', '=', challengeId)
    .where('userId', '=', userId)
    .execute();
}

export async function markCompletion(
  unit: Unit,
  judge: Actor,
  entry: Entry,
): Promise<ChallengeCompletion> {
  const { joined, completedAt } = await getForJudging(unit, judge, entry);
  if (!joined) {
    throw brokenRule('not_joined', 'This member has not joined the challenge');
  }
  if (completedAt) {
    throw wrongStatus('This completion is already marked');
  }
  await setCompletedAt(unit, entry, unit.now);
  return { ...entry, at: toIso(unit.now) };
}

export async function withdrawCompletion(
  unit: Unit,
  judge: Actor,
  entry: Entry,
): Promise<ChallengeCompletion> {
  const { completedAt } = await getForJudging(unit, judge, entry);
  const at = found(completedAt ?? undefined, 'completion');
  await setCompletedAt(unit, entry, null);
  return { ...entry, at };
}
