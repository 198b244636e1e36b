import { searchKey } from '@flight-school/domain/fields';
import type { User, UserChanges } from '@flight-school/domain/people';
import { toFlag } from '../../db/tables';
import { brokenRule } from '../../refusal';
import type { Unit, View } from '../../services';
import { cancelCodes } from '../auth/codes';
import { endSessions } from '../auth/sessions';
import { touchWholeCalendar } from '../booking/calendarVersions';
import { announceWithdrawal } from '../booking/displacement';
import { getAccount, requireFreeEmail } from './users';

const serves = (user: User, role: User['role']): boolean =>
  user.active && user.role === role;

export async function requireOtherStaff(
  { db }: View,
  id: string,
): Promise<void> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where('active', '=', 1)
    .where('id', '!=', id)
    .limit(1)
    .executeTakeFirst();
  if (!other) {
    throw brokenRule(
      'last_staff',
      'The school needs at least one staff account',
    );
  }
}

export async function changeUser(
  unit: Unit,
  id: string,
  changes: UserChanges,
): Promise<User> {
  const before = await getAccount(unit, id);
  const merged = { ...before, ...changes };
  const after: User = { ...merged, phone: merged.phone || null };
  if (serves(before, 'staff') && !serves(after, 'staff')) {
    await requireOtherStaff(unit, id);
  }
  if (after.email !== before.email) {
    await requireFreeEmail(unit, after.email);
  }

  const { name, email, role, phone, locale } = after;
  await unit.db
    .updateTable('users')
    .set({ name, email, role, phone, locale })
    .set({ nameKey: searchKey(name), active: toFlag(after.active) })
    .where('id', '=', id)
    .execute();

  if (!after.active || email !== before.email) {
    await cancelCodes(unit, before.email);
  }
  if (!after.active) {
    await endSessions(unit, id);
  }
  if (serves(before, 'instructor') && !serves(after, 'instructor')) {
    await announceWithdrawal(unit, 'instructorId', id);
  }
  if (name !== before.name || role !== before.role) {
    await touchWholeCalendar(unit);
  }
  return after;
}
