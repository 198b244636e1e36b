import type { PasswordChange, Session } from '@flight-school/domain/auth';
import type { User } from '@flight-school/domain/people';
import { MINUTE_MS } from '@flight-school/domain/time';
import { brokenRule, Refusal } from '../../refusal';
import type { Services, Unit } from '../../services';
import type { UserRow } from '../people/tables';
import {
  findUserByEmail,
  getUser,
  savePasswordHash,
  toUser,
} from '../people/users';
import { cancelCodes, redeemCode } from './codes';
import { hashPassword, isRightPassword } from './passwords';
import {
  endSessions,
  mayResetPassword,
  openSession,
  requireStillSignedIn,
} from './sessions';
import {
  clearFailures,
  codeAttempts,
  countFailure,
  refuseWhenThrottled,
} from './throttle';

const RESET_WINDOW_MS = 15 * MINUTE_MS;

/** Runs `work` if the password is right. Otherwise counts the failure and gives null. */
async function withPassword<Result>(
  services: Services,
  email: string,
  password: string,
  work: (unit: Unit, row: UserRow) => Promise<Result>,
): Promise<Result | null> {
  const view = await services.view();
  await refuseWhenThrottled(view, email);
  const checked = await findUserByEmail(view, email);
  const isRight = await isRightPassword(checked?.passwordHash, password);

  return services.write(async unit => {
    // Guesses sent all at once passed the first check together.
    await refuseWhenThrottled(unit, email);
    const row = await findUserByEmail(unit, email);
    if (
      !isRight ||
      !row?.active ||
      row.passwordHash !== checked?.passwordHash
    ) {
      await countFailure(unit, email);
      return null;
    }
    await clearFailures(unit, email);
    return work(unit, row);
  });
}

export async function signInWithPassword(
  services: Services,
  email: string,
  password: string,
): Promise<Session> {
  const session = await withPassword(
    services,
    email,
    password,
    async (unit, row) => ({
      token: await openSession(unit, row.id),
      user: toUser(row),
    }),
  );
  if (!session) {
    throw new Refusal(401, {
      code: 'wrong_credentials',
      message: 'The e-mail address or password is wrong',
    });
  }
  return session;
}

export async function signInWithCode(
  services: Services,
  email: string,
  code: string,
): Promise<Session> {
  const attempts = codeAttempts(email);
  const session = await services.write(async unit => {
    await refuseWhenThrottled(unit, attempts);
    const userId = await redeemCode(unit, email, code);
    const row = await findUserByEmail(unit, email);
    if (!row?.active || row.id !== userId) {
      await countFailure(unit, attempts);
      return null;
    }
    await clearFailures(unit, attempts);
    return {
      token: await openSession(unit, row.id, unit.now + RESET_WINDOW_MS),
      user: toUser(row),
    };
  });
  if (!session) {
    throw new Refusal(401, {
      code: 'wrong_code',
      message: 'The code is wrong, used or out of date',
    });
  }
  return session;
}

/** Ends every sign-in of the member but the one behind `token`. */
export async function changePassword(
  services: Services,
  { id, email, role, hasPassword }: User,
  token: string,
  { password, currentPassword }: PasswordChange,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const save = async (unit: Unit): Promise<User> => {
    await requireStillSignedIn(unit, token, { role });
    await savePasswordHash(unit, id, passwordHash);
    await endSessions(unit, id, token);
    await cancelCodes(unit, email);
    await clearFailures(unit, email);
    return getUser(unit, id);
  };

  if (!hasPassword || (await mayResetPassword(await services.view(), token))) {
    return services.write(save);
  }
  if (currentPassword === undefined) {
    throw brokenRule('password_needed', 'Give your current password');
  }
  const user = await withPassword(services, email, currentPassword, save);
  if (!user) {
    throw brokenRule('wrong_password', 'The current password is wrong');
  }
  return user;
}
