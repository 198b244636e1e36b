import { minutesIn, toSpan } from '@flight-school/domain/time';
import type { Wallet } from '@flight-school/domain/wallet';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Box,
  Button,
  Card,
  Dialog,
  Fact,
  ListRow,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

function HoldsDialog({
  holds,
  onClose,
}: Pick<Wallet, 'holds'> & { onClose(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Dialog
      title={t('wallet.holds.title')}
      message={t('wallet.holds.message')}
      onClose={onClose}
    >
      <Box>
        {holds.map(hold => (
          <ListRow
            key={hold.id}
            caption={format.span(hold)}
            title={format.duration(minutesIn(toSpan(hold)))}
            icon="chevron-right"
            tone="neutral"
            onPress={() => {
              onClose();
              navigation.navigate('BookingDetail', { id: hold.id });
            }}
          />
        ))}
      </Box>
    </Dialog>
  );
}

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const t = useT();
  const { duration } = useFormat();
  const [showsHolds, setShowsHolds] = useState(false);
  const { availableMin, debtMin, expiredMin, holds } = wallet;
  return (
    <Card>
      <Box accessible gap="xs">
        <Text variant="note">{t('wallet.available')}</Text>
        <Text variant="display" color={availableMin < 0 ? 'error' : 'accent'}>
          {duration(availableMin)}
        </Text>
      </Box>
      <Box gap="s" paddingTop="m" borderTopWidth={1} borderColor="border">
        <Fact label={t('wallet.balance')}>{duration(wallet.balanceMin)}</Fact>
        <Fact label={t('wallet.held')}>{duration(wallet.heldMin)}</Fact>
        <Fact label={t('wallet.expired')}>
          {expiredMin > 0 && duration(expiredMin)}
        </Fact>
      </Box>
      {debtMin > 0 && (
        <Banner
          tone="warning"
          title={t('wallet.debt.title', { debtMin })}
          message={t('wallet.debt.message')}
        />
      )}
      {holds.length > 0 && (
        <Button
          compact
          variant="quiet"
          label={t('wallet.holds.open', { count: holds.length })}
          onPress={() => setShowsHolds(true)}
        />
      )}
      {showsHolds && (
        <HoldsDialog holds={holds} onClose={() => setShowsHolds(false)} />
      )}
    </Card>
  );
}
