import type {
  HourPackage,
  TransactionKind,
  WalletTransaction,
} from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { ListRow, Text, type IconName } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import type { Tone } from '../../../../styles/palette';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

const LOOKS: Record<TransactionKind, { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'plus', tone: 'success' },
  debit: { icon: 'airplane', tone: 'accent' },
  refund: { icon: 'undo-variant', tone: 'blue' },
  settlement: { icon: 'scale-balance', tone: 'neutral' },
  adjustment: { icon: 'tune-variant', tone: 'orange' },
};

interface TransactionRowProps {
  transaction: WalletTransaction;
  /** The package that the row changed. */
  source: HourPackage | undefined;
}

export function TransactionRow({
  transaction,
  source,
}: TransactionRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { kind, deltaMin, entryId, packageId, byName, note, at } = transaction;
  const isSettlement = kind === 'settlement';
  const explanation =
    packageId === null
      ? t(deltaMin < 0 ? 'wallet.row.toDebt' : 'wallet.row.debtCancelled')
      : source &&
        t(`wallet.row.details.${kind}`, {
          byName,
          purchasedAt: source.purchasedAt,
        });
  return (
    <ListRow
      {...LOOKS[kind]}
      caption={`${format.date(at)}, ${format.time(at)}`}
      title={t(`wallet.row.titles.${kind}`, { paidMin: -deltaMin })}
      detail={explanation}
      amount={isSettlement ? undefined : format.signedDuration(deltaMin)}
      amountColor={deltaMin > 0 ? 'success' : 'text'}
      onPress={
        entryId
          ? () => navigation.navigate('LogEntry', { id: entryId })
          : undefined
      }
    >
      {note && (
        <Text variant="small" flexShrink={1}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}
