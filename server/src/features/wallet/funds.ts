import type { Funds } from '@flight-school/domain/funding';
import { balanceOf, sumOf } from '@flight-school/domain/ledger';
import { minutesIn, toIsoSpan } from '@flight-school/domain/time';
import type { HourPackage, Wallet } from '@flight-school/domain/wallet';
import { lookup } from '../../db/gather';
import { todayOf, type View } from '../../services';
import { listHolds } from '../booking/holds';
import type { PackageRow } from './tables';

/** What one flight still owes. */
export interface Debt {
  entryId: string | null;
  bookingId: string | null;
  deltaMin: number;
}

const selectPackages = lookup((db, userId) =>
  db
    .selectFrom('packages')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('purchasedAt')
    .orderBy('position'),
);

const selectDebts = lookup((db, userId) =>
  db
    .selectFrom('ledger')
    .select(eb => [
      'entryId',
      'bookingId',
      eb.fn.sum<number>('deltaMin').as('deltaMin'),
    ])
    .where('userId', '=', userId)
    .where('packageId', 'is', null)
    .groupBy(['entryId', 'bookingId'])
    .having(eb => eb.fn.sum('deltaMin'), '<', 0)
    .orderBy(eb => eb.fn.min('position')),
);

/** Oldest first. */
export const listPackages = (
  { db }: View,
  userId: string,
): Promise<PackageRow[]> => selectPackages(db, userId);

/** Oldest first. */
export const listDebts = ({ db }: View, userId: string): Promise<Debt[]> =>
  selectDebts(db, userId);

export const toPackage = (row: PackageRow): HourPackage => ({
  id: row.id,
  userId: row.userId,
  purchasedMin: row.purchasedMin,
  adjustedMin: row.adjustedMin,
  usedMin: row.purchasedMin + row.adjustedMin - row.remainingMin,
  remainingMin: row.remainingMin,
  purchasedAt: row.purchasedAt,
  expiresOn: row.expiresOn,
});

export async function readFunds(
  view: View,
  userId: string,
): Promise<Funds & { packages: PackageRow[] }> {
  const [packages, debts, holds] = await Promise.all([
    listPackages(view, userId),
    listDebts(view, userId),
    listHolds(view, userId),
  ]);
  return { packages, debtMin: sumOf(debts, debt => -debt.deltaMin), holds };
}

export async function readWallet(view: View, userId: string): Promise<Wallet> {
  const { packages, debtMin, holds } = await readFunds(view, userId);
  const today = todayOf(view);
  const { balanceMin, expiredMin } = balanceOf(packages, debtMin, today);
  const heldMin = sumOf(holds, minutesIn);
  return {
    balanceMin,
    heldMin,
    availableMin: balanceMin - heldMin,
    expiredMin,
    debtMin,
    packages: packages.map(toPackage),
    holds: holds.map(hold => ({ id: hold.id, ...toIsoSpan(hold) })),
  };
}
