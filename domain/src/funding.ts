import { drawFrom, isValidOn, sumOf, type Pot } from './ledger';
import { clockIn, dateIn, minutesIn, toIso, type Span } from './time';
import type { Shortfall } from './wallet';

/** An open booking, which holds its length in the wallet. */
export interface Hold extends Span {
  id: string;
}

export interface Funds {
  packages: readonly Pot[];
  debtMin: number;
  holds: readonly Hold[];
}

interface Projection {
  totalMin: number;
  unfundedMin: Map<Hold, number>;
  leftovers: Pot[];
}

function project(funds: Funds, zone: string, today: string): Projection {
  const leftovers = funds.packages.map(pot => ({ ...pot }));
  const uncovered = (minutes: number, date: string): number =>
    drawFrom(leftovers, minutes, date).find(draw => draw.packageId === null)
      ?.minutes ?? 0;

  const unpaidDebt = uncovered(funds.debtMin, today);
  const unfunded = [...funds.holds]
    .sort((a, b) => a.start - b.start)
    .map((hold): [Hold, number] => [
      hold,
      uncovered(minutesIn(hold), dateIn(hold.start, zone)),
    ]);
  return {
    totalMin: unpaidDebt + sumOf(unfunded, ([, minutes]) => minutes),
    unfundedMin: new Map(unfunded),
    leftovers,
  };
}

// With nothing expiring before the last flight, order cannot matter.
function isPlainlyCovered(funds: Funds, zone: string, now: number): boolean {
  const last = funds.holds.reduce((at, hold) => Math.max(at, hold.start), now);
  const lastDate = dateIn(last, zone);
  const lasting = sumOf(funds.packages, pot =>
    isValidOn(pot, lastDate) ? pot.remainingMin : 0,
  );
  return lasting >= funds.debtMin + sumOf(funds.holds, minutesIn);
}

/**
 * Null when `wanted` leaves the member no shorter than before. A hold with the
 * same id is the booking being moved. `missingMin` is what a new package must
 * bring for the booking to pass, so it includes debt.
 */
export function findShortfall(
  funds: Funds,
  wanted: Hold,
  zone: string,
  now: number,
): Shortfall | null {
  const others = funds.holds.filter(hold => hold.id !== wanted.id);
  const withWanted = { ...funds, holds: [...others, wanted] };
  if (isPlainlyCovered(withWanted, zone, now)) {
    return null;
  }
  const today = dateIn(now, zone);
  const before = project(funds, zone, today);
  const after = project(withWanted, zone, today);
  if (after.totalMin <= before.totalMin) {
    return null;
  }

  const missingMin = after.totalMin;
  const short = `The wallet is ${missingMin} min short for this booking`;
  const plain = { missingMin, expiresOn: null, laterBooking: null };
  const [loser] =
    [...after.unfundedMin].find(
      ([hold, minutes]) => minutes > (before.unfundedMin.get(hold) ?? 0),
    ) ?? [];
  if (loser && loser !== wanted) {
    return {
      ...plain,
      laterBooking: { id: loser.id, start: toIso(loser.start) },
      message: `${short}: the booking on ${dateIn(loser.start, zone)} at ${clockIn(loser.start, zone)} would lose its minutes`,
    };
  }
  const expiresOn = after.leftovers.find(
    pot => pot.remainingMin > 0 && isValidOn(pot, today),
  )?.expiresOn;
  return expiresOn
    ? {
        ...plain,
        expiresOn,
        message: `${short}: a package expires on ${expiresOn}, before the flight`,
      }
    : { ...plain, message: short };
}
