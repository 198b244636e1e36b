import { searchKey } from '@flight-school/domain/fields';
import type { NewUser, User } from '@flight-school/domain/people';
import { toIso } from '@flight-school/domain/time';
import { lookup } from '../../db/gather';
import { newShortId } from '../../db/ids';
import { brokenRule, found } from '../../refusal';
import type { Unit, View } from '../../services';
import type { UserRow } from './tables';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  name: row.name,
  email: row.email,
  phone: row.phone,
  locale: row.locale,
  active: row.active === 1,
  hasPassword: row.passwordHash !== null,
  createdAt: toIso(row.createdAt),
});

const selectUser = lookup((db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id),
);

export async function getUser({ db }: View, id: string): Promise<User> {
  const [row] = await selectUser(db, id);
  return toUser(found(row, 'member'));
}

/** Like `getUser`, but a deleted account, which only history may name, is not found. */
export async function getAccount({ db }: View, id: string): Promise<User> {
  const [row] = await selectUser(db, id);
  return toUser(found(row?.erasedAt === null ? row : undefined, 'member'));
}

export function findUserByEmail(
  { db }: View,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function requireFreeEmail(
  view: View,
  email: string,
): Promise<void> {
  if (await findUserByEmail(view, email)) {
    throw brokenRule('email_taken', 'Someone already has this e-mail address');
  }
}

export async function savePasswordHash(
  { db }: Unit,
  id: string,
  passwordHash: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .execute();
}

/** Hash the password beforehand: hashing inside a write would hold up all others. */
export async function createUser(
  unit: Unit,
  input: Omit<NewUser, 'password'>,
  passwordHash: string | null = null,
): Promise<User> {
  await requireFreeEmail(unit, input.email);
  const row: UserRow = {
    id: newShortId(),
    role: input.role,
    name: input.name,
    nameKey: searchKey(input.name),
    email: input.email,
    phone: input.phone || null,
    locale: input.locale ?? 'en',
    passwordHash,
    active: 1,
    createdAt: unit.now,
    erasedAt: null,
  };
  await unit.db.insertInto('users').values(row).execute();
  return toUser(row);
}
