import { drawFrom } from '@flight-school/domain/ledger';
import { sql } from 'kysely';
import { newId } from '../../db/ids';
import { statement } from '../../db/statement';
import { todayOf, type Unit } from '../../services';
import { listDebts, listPackages } from './funds';
import type { LedgerRow } from './tables';

export type Posting = Pick<LedgerRow, 'packageId' | 'deltaMin' | 'kind'> &
  Partial<Pick<LedgerRow, 'bookingId' | 'entryId' | 'note'>>;

/** Whose wallet changes, and who changes it. */
export interface Account {
  userId: string;
  byId: string;
}

const insertRow = statement((db, row: Omit<LedgerRow, 'position'>) =>
  db.insertInto('ledger').values({
    ...row,
    position: sql`(select coalesce(max(position), 0) + 1 from ledger where "userId" = ${row.userId})`,
  }),
);

const addToPackage = statement(
  (db, change: { id: string; deltaMin: number; adjustedMin: number }) =>
    db
      .updateTable('packages')
      .set(eb => ({
        remainingMin: eb('remainingMin', '+', change.deltaMin),
        adjustedMin: eb('adjustedMin', '+', change.adjustedMin),
      }))
      .where('id', '=', change.id),
);

/** The only writer of the ledger. A change to a wallet ends with `settleDebt`. */
export async function post(
  { db, now }: Unit,
  { userId, byId }: Account,
  { packageId, deltaMin, kind, ...links }: Posting,
): Promise<void> {
  await insertRow.run(db, {
    id: newId(),
    userId,
    packageId,
    deltaMin,
    kind,
    bookingId: links.bookingId ?? null,
    entryId: links.entryId ?? null,
    note: links.note ?? null,
    byId,
    at: now,
  });
  if (packageId !== null) {
    const adjustedMin = kind === 'adjustment' ? deltaMin : 0;
    await addToPackage.run(db, { id: packageId, deltaMin, adjustedMin });
  }
}

/** Each pair of rows names its flight, so a correction can find who finally paid. */
export async function settleDebt(unit: Unit, account: Account): Promise<void> {
  const debts = await listDebts(unit, account.userId);
  if (debts.length === 0) {
    return;
  }
  const packages = await listPackages(unit, account.userId);
  const today = todayOf(unit);
  for (const { deltaMin, ...flight } of debts) {
    for (const { packageId, minutes } of drawFrom(packages, -deltaMin, today)) {
      if (packageId !== null) {
        const row = { ...flight, kind: 'settlement' as const };
        await post(unit, account, { ...row, packageId, deltaMin: -minutes });
        await post(unit, account, {
          ...row,
          packageId: null,
          deltaMin: minutes,
        });
      }
    }
  }
}
