import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Debtor } from '@flight-school/domain/wallet';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/page';
import type { Db, Tables } from '../../db/tables';
import type { View } from '../../services';

/** The sum of each member's rows that no package paid for. */
export const selectDebtTotals = (
  db: Db,
): SelectQueryBuilder<Tables, 'ledger', { userId: string; deltaMin: number }> =>
  db
    .selectFrom('ledger')
    .select(eb => ['userId', eb.fn.sum<number>('deltaMin').as('deltaMin')])
    .where('packageId', 'is', null)
    .groupBy('userId');

/** Active members who have flown more than their packages held, largest debt first. */
export function listDebtors(
  { db }: View,
  query: PageQuery,
): Promise<Page<Debtor>> {
  const debts = selectDebtTotals(db).having(
    eb => eb.fn.sum('deltaMin'),
    '<',
    0,
  );
  return readPage(
    db
      .selectFrom(debts.as('debts'))
      .innerJoin('users', 'users.id', 'debts.userId')
      .select(['id', 'name', 'deltaMin'])
      .where('active', '=', 1),
    { by: { deltaMin: 'bigint', id: 'text' }, direction: 'asc' },
    query,
    ({ id, name, deltaMin }) => ({ id, name, debtMin: -deltaMin }),
  );
}
