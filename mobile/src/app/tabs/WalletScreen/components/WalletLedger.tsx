import type { WalletTransaction } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { ListScreen, Loaded, Section } from '../../../../components';
import type { FrameProps } from '../../../../components/frames/Frame';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { useWallet } from '../../../../hooks/useWallet';
import { readLogSummary } from '../../../../services/log/logService';
import { listTransactions } from '../../../../services/wallet/walletService';
import { useT } from '../../../../translation/useT';
import { alongside } from '../../../../utils/alongside';
import { BalanceCard } from './BalanceCard';
import { HoursByMonth } from './HoursByMonth';
import { Packages } from './Packages';
import { TransactionRow } from './TransactionRow';

/** Paying off debt is two rows that cancel out; a member needs to see it once. */
const isShown = ({ kind, packageId }: WalletTransaction): boolean =>
  kind !== 'settlement' || packageId !== null;

/** A whole wallet, for its owner or for staff. */
export function WalletLedger({
  userId,
  ...frame
}: FrameProps & { userId: string }): ReactElement {
  const t = useT();
  const isStaff = useUser().role === 'staff';
  const wallet = useWallet(userId);
  const transactions = usePagedRead(listTransactions(userId));
  const summary = useRead(readLogSummary(userId));
  const rows = transactions.data?.filter(isShown);

  return (
    <ListScreen
      {...frame}
      query={alongside(transactions, wallet, summary)}
      items={rows ?? []}
      header={
        rows && (
          <Loaded query={wallet}>
            {funds => (
              <>
                <BalanceCard wallet={funds} />
                <Packages packages={funds.packages} />
                {summary.data && <HoursByMonth months={summary.data.months} />}
                {rows.length > 0 && (
                  <Section title={t('wallet.transactions')} />
                )}
              </>
            )}
          </Loaded>
        )
      }
      renderItem={row => (
        <TransactionRow
          transaction={row}
          source={wallet.data?.packages.find(({ id }) => id === row.packageId)}
        />
      )}
      empty={{
        icon: 'wallet-outline',
        title: t('wallet.empty.title'),
        message: t(isStaff ? 'wallet.empty.forStaff' : 'wallet.empty.message'),
      }}
    />
  );
}
