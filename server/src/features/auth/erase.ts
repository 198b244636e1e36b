import type { User } from '@flight-school/domain/people';
import { digest } from '../../digest';
import type { Unit } from '../../services';
import { clearFailures, codeAttempts } from './throttle';

/** A hash of an address still tells whoever guesses the address. */
export async function eraseSignInsOf(
  unit: Unit,
  { id, email }: User,
): Promise<void> {
  await unit.db
    .deleteFrom('signInCodes')
    .where(eb => eb.or({ userId: id, emailHash: digest(email) }))
    .execute();
  await clearFailures(unit, email);
  await clearFailures(unit, codeAttempts(email));
}
