import type { User } from '@flight-school/domain/people';
import { DAY_MS, HOUR_MS } from '@flight-school/domain/time';
import { randomBytes } from 'node:crypto';
import { lookup } from '../../db/gather';
import { digest } from '../../digest';
import { forbidden, Refusal } from '../../refusal';
import type { Services, Unit, View } from '../../services';
import { toUser } from '../people/users';

const IDLE_LIMIT_MS = 90 * DAY_MS;
const TOUCH_AFTER_MS = HOUR_MS;

const selectSession = lookup((db, tokenHash) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('lastUsedAt')
    .where('tokenHash', '=', tokenHash),
);

export async function openSession(
  unit: Unit,
  userId: string,
  resetUntil: number | null = null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await unit.db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      lastUsedAt: unit.now,
      resetUntil,
    })
    .execute();
  return token;
}

export async function findSessionUser(
  { database, clock }: Services,
  token: string,
): Promise<User | null> {
  const tokenHash = digest(token);
  const [row] = await selectSession(database.read, tokenHash);
  const now = clock();
  if (!row?.active || now - row.lastUsedAt > IDLE_LIMIT_MS) {
    return null;
  }
  if (now - row.lastUsedAt > TOUCH_AFTER_MS) {
    await database
      .write(db =>
        db
          .updateTable('sessions')
          .set({ lastUsedAt: now })
          .where('tokenHash', '=', tokenHash)
          .execute(),
      )
      // Reading must go on when the disk is full.
      .catch(() => undefined);
  }
  return toUser(row);
}

/**
 * For the start of a write. A request is let in before its body has arrived and its
 * turn has come, which is time enough for its sender to lose the right to it.
 */
export async function requireStillSignedIn(
  { db }: Unit,
  token: string,
  { role }: Pick<User, 'role'>,
): Promise<void> {
  const [row] = await selectSession(db, digest(token));
  if (!row?.active) {
    throw new Refusal(401, {
      code: 'unauthorized',
      message: 'This sign-in has ended',
    });
  }
  if (row.role !== role) {
    throw forbidden('Your role has just changed');
  }
}

export async function endSession({ db }: Unit, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(token))
    .execute();
}

export async function mayResetPassword(
  { db, now }: View,
  token: string,
): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select('resetUntil')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  return now < (session?.resetUntil ?? 0);
}

export async function endSessions(
  { db }: Unit,
  userId: string,
  exceptToken = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', digest(exceptToken))
    .execute();
}

export async function forgetIdleSessions({ db, now }: Unit): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', now - IDLE_LIMIT_MS)
    .execute();
}
