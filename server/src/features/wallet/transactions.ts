import type { Page, PageQuery } from '@flight-school/domain/fields';
import { toIso } from '@flight-school/domain/time';
import type { WalletTransaction } from '@flight-school/domain/wallet';
import { readPage } from '../../db/page';
import type { View } from '../../services';

export function listTransactions(
  { db }: View,
  userId: string,
  page: PageQuery,
): Promise<Page<WalletTransaction>> {
  return readPage(
    db
      .selectFrom('ledger')
      .innerJoin('users', 'users.id', 'ledger.byId')
      .selectAll('ledger')
      .select('users.name as byName')
      .where('ledger.userId', '=', userId),
    { by: { 'ledger.position': 'bigint' }, direction: 'desc' },
    page,
    row => ({
      ...row,
      reason:
        row.kind === 'purchase' || row.kind === 'adjustment'
          ? row.kind
          : 'flight',
      at: toIso(row.at),
    }),
  );
}
