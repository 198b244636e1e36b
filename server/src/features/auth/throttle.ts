import { MINUTE_MS } from '@flight-school/domain/time';
import { digest } from '../../digest';
import { tooManyRequests } from '../../refusal';
import type { Unit, View } from '../../services';

const MAX_FAILURES = 10;
const WINDOW_MS = 15 * MINUTE_MS;

/** Wrong codes are counted apart, so that a code still serves for a forgotten password. */
export const codeAttempts = (email: string): string => `code ${email}`;

// Counted by e-mail address, since a whole school shares one IP address.
export async function refuseWhenThrottled(
  { db, now }: View,
  email: string,
): Promise<void> {
  const failures = await db
    .selectFrom('signInFailures')
    .select('count')
    .where('emailHash', '=', digest(email))
    .where('since', '>', now - WINDOW_MS)
    .executeTakeFirst();
  if (failures && failures.count >= MAX_FAILURES) {
    throw tooManyRequests(
      'Too many failed attempts. Wait 15 minutes, or ask staff for a code',
    );
  }
}

export async function countFailure(
  { db, now }: Unit,
  email: string,
): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('since', '<=', now - WINDOW_MS)
    .execute();
  await db
    .insertInto('signInFailures')
    .values({ emailHash: digest(email), count: 1, since: now })
    .onConflict(conflict =>
      conflict
        .column('emailHash')
        .doUpdateSet(eb => ({ count: eb('signInFailures.count', '+', 1) })),
    )
    .execute();
}

export async function clearFailures(
  { db }: Unit,
  email: string,
): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('emailHash', '=', digest(email))
    .execute();
}
