import { drawFrom } from '@flight-school/domain/ledger';
import type { Unit } from '../../services';
import { listPackages } from './funds';
import { post, settleDebt, type Account } from './ledger';

export interface FlightCharge extends Account {
  entryId: string;
  bookingId: string | null;
  date: string;
  minutes: number;
}

/** Never refuses: what the packages lack becomes debt. */
export async function chargeFlight(
  unit: Unit,
  charge: FlightCharge,
): Promise<void> {
  const { entryId, bookingId } = charge;
  const packages = await listPackages(unit, charge.userId);
  for (const draw of drawFrom(packages, charge.minutes, charge.date)) {
    await post(unit, charge, {
      kind: 'debit',
      packageId: draw.packageId,
      deltaMin: -draw.minutes,
      entryId,
      bookingId,
    });
  }
  await settleDebt(unit, charge);
}

/** Returns the flight's minutes to whatever paid for it, then charges it anew. */
export async function rechargeFlight(
  unit: Unit,
  charge: FlightCharge,
  reason: string,
): Promise<void> {
  const { entryId, bookingId } = charge;
  const payments = await unit.db
    .selectFrom('ledger')
    .select(eb => ['packageId', eb.fn.sum<number>('deltaMin').as('netMin')])
    .where('entryId', '=', entryId)
    .groupBy('packageId')
    .orderBy(eb => eb.fn.min('position'))
    .execute();
  for (const { packageId, netMin } of payments) {
    if (netMin !== 0) {
      await post(unit, charge, {
        kind: 'refund',
        packageId,
        deltaMin: -netMin,
        entryId,
        bookingId,
        note: reason,
      });
    }
  }
  await chargeFlight(unit, charge);
}
