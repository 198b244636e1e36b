import { normalizeIP } from '@fastify/rate-limit';
import { HOUR_MS } from '@flight-school/domain/time';
import { digest } from '../../digest';
import { tooManyRequests } from '../../refusal';
import type { Unit, View } from '../../services';
import type { IntroAttemptRow } from './tables';

type Kind = IntroAttemptRow['kind'];

const MAX_AN_HOUR = 10;
const REFUSALS: Record<Kind, string> = {
  request: 'Too many requests from this address. Try again in an hour',
  wrong_guess: 'Too many wrong codes from this address. Try again in an hour',
};

// One IPv6 subscriber has a whole /64, which counts as one address.
const hashOf = (address: string): string => digest(normalizeIP(address));

export async function refuseWhenOverLimit(
  { db, now }: View,
  kind: Kind,
  address: string,
): Promise<void> {
  const recent = await db
    .selectFrom('introAttempts')
    .select('at')
    .where('addressHash', '=', hashOf(address))
    .where('kind', '=', kind)
    .where('at', '>', now - HOUR_MS)
    .execute();
  if (recent.length >= MAX_AN_HOUR) {
    throw tooManyRequests(REFUSALS[kind]);
  }
}

export async function countAttempt(
  { db, now }: Unit,
  kind: Kind,
  address: string,
): Promise<void> {
  await db
    .insertInto('introAttempts')
    .values({ addressHash: hashOf(address), kind, at: now })
    .execute();
}

export async function forgetOldAttempts({ db, now }: Unit): Promise<void> {
  await db
    .deleteFrom('introAttempts')
    .where('at', '<=', now - HOUR_MS)
    .execute();
}
