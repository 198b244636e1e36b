import type { HourPackage } from './wallet';

/** A package as the arithmetic needs it. Lists of these are oldest first. */
export type Pot = Pick<HourPackage, 'id' | 'remainingMin' | 'expiresOn'>;

/** Minutes taken from one package, or owed when `packageId` is null. */
interface Draw {
  packageId: string | null;
  minutes: number;
}

export const sumOf = <Item>(
  items: readonly Item[],
  amount: (item: Item) => number,
): number => items.reduce((total, item) => total + amount(item), 0);

export const isValidOn = (pot: Pick<Pot, 'expiresOn'>, date: string): boolean =>
  pot.expiresOn === null || pot.expiresOn >= date;

/** Takes minutes out of the pots valid on `date`, lowering their `remainingMin`. */
export function drawFrom(pots: Pot[], minutes: number, date: string): Draw[] {
  const draws: Draw[] = [];
  let owed = minutes;
  for (const pot of pots) {
    const taken = isValidOn(pot, date) ? Math.min(pot.remainingMin, owed) : 0;
    if (taken > 0) {
      pot.remainingMin -= taken;
      owed -= taken;
      draws.push({ packageId: pot.id, minutes: taken });
    }
  }
  return owed > 0 ? [...draws, { packageId: null, minutes: owed }] : draws;
}

export function balanceOf(
  pots: readonly Pot[],
  debtMin: number,
  today: string,
): { balanceMin: number; expiredMin: number } {
  const validMin = sumOf(pots, pot =>
    isValidOn(pot, today) ? pot.remainingMin : 0,
  );
  return {
    balanceMin: validMin - debtMin,
    expiredMin: sumOf(pots, pot => pot.remainingMin) - validMin,
  };
}
