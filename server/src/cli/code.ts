import { CODE_VALID_MIN } from '@flight-school/domain/auth';
import { emailSchema } from '@flight-school/domain/fields';
import { issueCode } from '../features/auth/codes';
import { findUserByEmail, toUser } from '../features/people/users';
import { OperatorError } from '../operatorError';
import { withSchool } from './withServices';

export async function runCode(address: string): Promise<void> {
  const email = emailSchema.safeParse(address).data ?? address;
  const { code } = await withSchool(services =>
    services.write(async unit => {
      const row = await findUserByEmail(unit, email);
      if (!row?.active) {
        throw new OperatorError(`No active account has the address ${email}.`);
      }
      return issueCode(unit, toUser(row));
    }),
  );
  console.log(
    `The sign-in code is ${code}. It works once, within ${CODE_VALID_MIN} minutes.`,
  );
}
