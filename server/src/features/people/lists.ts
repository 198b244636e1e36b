import { searchKey, type Page } from '@flight-school/domain/fields';
import type {
  Actor,
  Member,
  User,
  UserQuery,
} from '@flight-school/domain/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPage, type PageOrder } from '../../db/page';
import type { Tables } from '../../db/tables';
import type { View } from '../../services';
import { isStudentOf } from '../training/ownStudents';
import type { UserRow } from './tables';
import { toUser } from './users';

const BY_NAME: PageOrder = {
  by: { nameKey: 'text', id: 'text' },
  direction: 'asc',
};

function matching(
  { db }: View,
  { search, role }: UserQuery,
): SelectQueryBuilder<Tables, 'users', UserRow> {
  let query = db.selectFrom('users').selectAll().where('erasedAt', 'is', null);
  if (role) {
    query = query.where('role', '=', role);
  }
  if (search) {
    const pattern = `%${searchKey(search).replace(/[!%_]/g, '!$&')}%`;
    query = query.where(
      sql<boolean>`("nameKey" like ${pattern} escape '!' or email like ${pattern} escape '!')`,
    );
  }
  return query;
}

export function listUsers(view: View, query: UserQuery): Promise<Page<User>> {
  return readPage(matching(view, query), BY_NAME, query, toUser);
}

/** Those whom staff, or an instructor, may book and file for. */
export function listMembersFor(
  view: View,
  actor: Actor,
  query: UserQuery,
): Promise<Page<Member>> {
  const flyers = matching(view, query)
    .where('active', '=', 1)
    .where('role', '!=', 'staff');
  return readPage(
    actor.role === 'staff' ? flyers : flyers.where(isStudentOf(actor.id)),
    BY_NAME,
    query,
    toUser,
  );
}

export async function listInstructors({ db }: View): Promise<Member[]> {
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'instructor')
    .orderBy('nameKey')
    .execute();
  return rows.map(toUser);
}
