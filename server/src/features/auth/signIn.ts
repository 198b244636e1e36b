import type { PasswordSignIn, Session } from '@flight-school/domain/auth';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { findUserByEmail, toUser } from '../people/users';
import { isRightPassword } from './passwords';
import { openSession } from './sessions';
import { clearFailures, countFailure, refuseWhenThrottled } from './throttle';

export async function signInWithPassword(
  services: Services,
  { email, password }: PasswordSignIn,
): Promise<Session> {
  const view = await services.view();
  await refuseWhenThrottled(view, email);
  const checked = await findUserByEmail(view, email);
  const isRight = await isRightPassword(checked?.passwordHash, password);

  const session = await services.write(async unit => {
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
    return { token: await openSession(unit, row.id), user: toUser(row) };
  });
  if (!session) {
    throw new Refusal(401, {
      code: 'wrong_credentials',
      message: 'The e-mail address or password is wrong',
    });
  }
  return session;
}
