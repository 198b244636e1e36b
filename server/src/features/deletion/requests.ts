import type {
  DeletionRequest,
  OwnDeletion,
} from '@flight-school/domain/deletion';
import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Actor, User } from '@flight-school/domain/people';
import { toIso } from '@flight-school/domain/time';
import { readPage } from '../../db/page';
import { found } from '../../refusal';
import type { Unit, View } from '../../services';
import { requireOtherStaff } from '../people/changeUser';
import { getUser } from '../people/users';

export async function readOwnRequest(
  { db }: View,
  userId: string,
): Promise<OwnDeletion> {
  const row = await db
    .selectFrom('deletionRequests')
    .select('requestedAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { requestedAt: row ? toIso(row.requestedAt) : null };
}

/** Asking again keeps the first date. */
export async function requestDeletion(
  unit: Unit,
  member: Actor,
): Promise<OwnDeletion> {
  if (member.role === 'staff') {
    await requireOtherStaff(unit, member.id);
  }
  await unit.db
    .insertInto('deletionRequests')
    .values({ userId: member.id, requestedAt: unit.now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return readOwnRequest(unit, member.id);
}

export async function dropRequest(
  { db }: Unit,
  userId: string,
): Promise<OwnDeletion> {
  await db
    .deleteFrom('deletionRequests')
    .where('userId', '=', userId)
    .execute();
  return { requestedAt: null };
}

export async function getRequester(
  view: View,
  userId: string,
): Promise<User & DeletionRequest> {
  const own = await readOwnRequest(view, userId);
  const requestedAt = found(own.requestedAt ?? undefined, 'deletion request');
  return { ...(await getUser(view, userId)), requestedAt };
}

export function listRequests(
  { db }: View,
  page: PageQuery,
): Promise<Page<DeletionRequest>> {
  return readPage(
    db
      .selectFrom('deletionRequests')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'name', 'email', 'phone', 'role', 'requestedAt']),
    { by: { requestedAt: 'bigint', id: 'text' }, direction: 'asc' },
    page,
    row => ({ ...row, requestedAt: toIso(row.requestedAt) }),
  );
}
