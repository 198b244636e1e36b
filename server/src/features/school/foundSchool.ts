import type { NewUser, User } from '@flight-school/domain/people';
import type { School } from '@flight-school/domain/school';
import { OperatorError } from '../../operatorError';
import type { Services } from '../../services';
import { hashPassword } from '../auth/passwords';
import { createUser } from '../people/users';
import { findSchool, saveSchool } from './school';

/** Creates the school together with its first staff member. */
export async function foundSchool(
  { database, settings, clock }: Services,
  school: School,
  staff: Omit<NewUser, 'role'> & { password: string },
): Promise<User> {
  const passwordHash = await hashPassword(staff.password);
  return database.write(async db => {
    const existing = await findSchool(db);
    if (existing) {
      throw new OperatorError(
        `This database already holds a school, ${existing.name}. Nothing was changed.`,
      );
    }
    await saveSchool(db, school);
    return createUser(
      { db, school, settings, now: clock(), writable: true },
      { ...staff, role: 'staff' },
      passwordHash,
    );
  });
}
