import { balanceOf } from '@flight-school/domain/ledger';
import { todayOf, type View } from '../../services';
import { selectDebtTotals } from './debtors';

/** Reads the wallets of a page of members at once, and gives any one's balance. */
export async function readBalances(
  view: View,
  userIds: readonly string[],
): Promise<(userId: string) => number> {
  const packages = await view.db
    .selectFrom('packages')
    .select(['id', 'userId', 'purchasedAt', 'expiresOn', 'remainingMin'])
    .where('userId', 'in', userIds)
    .where('remainingMin', '>', 0)
    .execute();
  const debts = await selectDebtTotals(view.db)
    .where('userId', 'in', userIds)
    .execute();
  const today = todayOf(view);
  return userId =>
    balanceOf(
      packages.filter(bought => bought.userId === userId),
      -(debts.find(debt => debt.userId === userId)?.deltaMin ?? 0),
      today,
    ).balanceMin;
}
