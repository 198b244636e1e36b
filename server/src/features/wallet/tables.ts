import type { TransactionKind } from '@flight-school/domain/wallet';

export interface PackageRow {
  id: string;
  userId: string;
  /** Order of entry among the member's packages. */
  position: number;
  purchasedMin: number;
  /** These two are running sums of the ledger, written only with its rows. */
  adjustedMin: number;
  remainingMin: number;
  purchasedAt: string;
  expiresOn: string | null;
}

export interface LedgerRow {
  userId: string;
  position: number;
  id: string;
  packageId: string | null;
  deltaMin: number;
  kind: TransactionKind;
  bookingId: string | null;
  entryId: string | null;
  note: string | null;
  byId: string;
  at: number;
}

declare module '../../db/tables' {
  interface Tables {
    packages: PackageRow;
    ledger: LedgerRow;
  }
}
