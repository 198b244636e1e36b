import { findShortfall } from '@flight-school/domain/funding';
import { minutesIn, toSpan } from '@flight-school/domain/time';
import type { Shortfall } from '@flight-school/domain/wallet';
import { useRead } from '../../../hooks/useRead';
import { useSchool } from '../../../hooks/useSchool';
import { readWallet } from '../../../services/wallet/walletService';
import type { Draft } from '../../../utils/calendar/prefill';

export interface Funding {
  leftMin: number;
  shortfall: Shortfall | null;
}

/** What the draft does to its member's wallet, where the reader may see that. */
export function useFunding(
  { userId, start, end }: Draft,
  movedId: string | undefined,
  now: number,
): Funding | null {
  const { timeZone } = useSchool();
  const { data: wallet } = useRead(readWallet(userId ?? ''), {
    enabled: userId !== null,
  });
  if (!wallet || end <= start) {
    return null;
  }
  const wanted = { id: movedId ?? '', start, end };
  const holds = wallet.holds.map(hold => ({ id: hold.id, ...toSpan(hold) }));
  const released = holds.find(({ id }) => id === movedId);
  return {
    leftMin:
      wallet.availableMin +
      (released ? minutesIn(released) : 0) -
      minutesIn(wanted),
    shortfall: findShortfall({ ...wallet, holds }, wanted, timeZone, now),
  };
}
