import { CODE_VALID_MIN, type IssuedCode } from '@flight-school/domain/auth';
import type { User } from '@flight-school/domain/people';
import { HOUR_MS, MINUTE_MS, toIso } from '@flight-school/domain/time';
import { randomInt } from 'node:crypto';
import { newId } from '../../db/ids';
import { digest } from '../../digest';
import { brokenRule, tooManyRequests } from '../../refusal';
import type { Unit } from '../../services';
import { dropMail, queueMail } from '../mail/queue';
import { findUserByEmail } from '../people/users';
import { codeLetters } from './codeLetter';
import type { SignInCodeRow } from './tables';
import { clearFailures, codeAttempts } from './throttle';

const VALID_MS = CODE_VALID_MIN * MINUTE_MS;
const TRIES = 5;
const REQUESTS_AN_HOUR = 5;

const newCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

function recentCodes(
  { db, now }: Unit,
  email: string,
): Promise<SignInCodeRow[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', digest(email))
    .where('createdAt', '>', now - HOUR_MS)
    .execute();
}

async function leaveTries(
  unit: Unit,
  { id, mailId }: SignInCodeRow,
  triesLeft: number,
): Promise<void> {
  await unit.db
    .updateTable('signInCodes')
    .set({ triesLeft })
    .where('id', '=', id)
    .execute();
  if (triesLeft === 0 && mailId) {
    await dropMail(unit, mailId);
  }
}

export async function cancelCodes(unit: Unit, email: string): Promise<void> {
  for (const row of await recentCodes(unit, email)) {
    if (row.triesLeft > 0) {
      await leaveTries(unit, row, 0);
    }
  }
}

async function replaceCode(
  unit: Unit,
  email: string,
  code: string,
  origin: Pick<SignInCodeRow, 'userId' | 'requested' | 'mailId'>,
): Promise<void> {
  await cancelCodes(unit, email);
  const id = newId();
  await unit.db
    .insertInto('signInCodes')
    .values({
      ...origin,
      id,
      emailHash: digest(email),
      codeHash: digest(id + code),
      triesLeft: TRIES,
      createdAt: unit.now,
    })
    .execute();
}

/** Answers alike whether or not anyone has the address. */
export async function mailCode(unit: Unit, email: string): Promise<void> {
  if (!unit.settings.SMTP_URL) {
    throw brokenRule(
      'no_mail',
      'This school sends no e-mail. Ask staff for a code',
    );
  }
  const requests = (await recentCodes(unit, email)).filter(
    row => row.requested,
  );
  if (requests.length >= REQUESTS_AN_HOUR) {
    throw tooManyRequests('An address gets five codes an hour');
  }
  const code = newCode();
  const user = await findUserByEmail(unit, email);
  const recipient = user?.active ? user : undefined;
  const mailId = recipient
    ? await queueMail(unit, {
        ...codeLetters[recipient.locale](unit.school.name, code),
        userId: recipient.id,
        expiresAt: unit.now + VALID_MS,
      })
    : null;
  await replaceCode(unit, email, code, {
    userId: recipient?.id ?? null,
    requested: 1,
    mailId,
  });
}

/** For staff or the operator to hand over. */
export async function issueCode(unit: Unit, user: User): Promise<IssuedCode> {
  if (!user.active) {
    throw brokenRule('account_inactive', 'This account is deactivated');
  }
  const code = newCode();
  await replaceCode(unit, user.email, code, {
    userId: user.id,
    requested: 0,
    mailId: null,
  });
  await clearFailures(unit, codeAttempts(user.email));
  return { code, expiresAt: toIso(unit.now + VALID_MS) };
}

/** Spends one try. Gives the id of the member whom a right code was made for. */
export async function redeemCode(
  unit: Unit,
  email: string,
  code: string,
): Promise<string | null> {
  const live = (await recentCodes(unit, email)).find(
    row => row.triesLeft > 0 && unit.now < row.createdAt + VALID_MS,
  );
  if (!live) {
    return null;
  }
  const isRight = live.codeHash === digest(live.id + code);
  await leaveTries(unit, live, isRight ? 0 : live.triesLeft - 1);
  return isRight ? live.userId : null;
}

export async function forgetOldCodes({ db, now }: Unit): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('createdAt', '<=', now - HOUR_MS)
    .execute();
}
