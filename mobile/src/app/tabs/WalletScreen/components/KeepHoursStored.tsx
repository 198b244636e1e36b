import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { useWallet } from '../../../../hooks/useWallet';
import {
  listEntries,
  readLogSummary,
} from '../../../../services/log/logService';
import { listTransactions } from '../../../../services/wallet/walletService';

function Reads({ userId }: { userId: string }): null {
  useWallet(userId);
  usePagedRead(listTransactions(userId));
  usePagedRead(listEntries(userId));
  useRead(readLogSummary(userId));
  return null;
}

/** The wallet and log can then be read offline without having been opened. */
export function KeepHoursStored(): ReactElement | null {
  const { id, role } = useUser();
  return role === 'staff' ? null : <Reads userId={id} />;
}
