import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import type { Unit } from '../../services';
import { changeUser } from './changeUser';

/** The row stays, since flights and ledger rows point at it. Refuses the last staff account. */
export async function anonymiseUser(unit: Unit, id: string): Promise<void> {
  await changeUser(unit, id, {
    name: DELETED_MEMBER,
    // Unique, and not an address that anyone could sign in with.
    email: `deleted ${id}`,
    phone: null,
    locale: 'en',
    active: false,
  });
  await unit.db
    .updateTable('users')
    .set({ passwordHash: null, erasedAt: unit.now })
    .where('id', '=', id)
    .execute();
}
