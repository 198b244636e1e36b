import type { Shortfall } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import { Banner, Icon, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { openTab, useAppNavigation } from '../../../navigation/params';

export function WalletLeft({ minutes }: { minutes: number }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Row accessible gap="s">
      <Icon name="wallet-outline" size={18} color="muted" />
      <Text variant="note" flex={1}>
        {t('booking.wallet.left')}
      </Text>
      <Text variant="smallLabel">{format.duration(minutes)}</Text>
    </Row>
  );
}

interface WalletShortProps {
  shortfall: Shortfall;
  userId: string;
  /** A student cannot book without the minutes; anybody else is only warned. */
  blocks: boolean;
}

export function WalletShort({
  shortfall: { missingMin, expiresOn, laterBooking },
  userId,
  blocks,
}: WalletShortProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const isMine = useUser().id === userId;
  const sentences = [
    expiresOn && t('booking.wallet.expires', { expiresOn }),
    laterBooking && t('booking.wallet.later', { start: laterBooking.start }),
    t(blocks ? 'booking.wallet.blocks' : 'booking.wallet.warns'),
  ];
  return (
    <Banner
      tone={blocks ? 'error' : 'warning'}
      icon="wallet-outline"
      title={t('booking.wallet.short', { missingMin })}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: t('booking.wallet.open'),
        onPress: () =>
          isMine
            ? openTab(navigation, 'Wallet')
            : navigation.navigate('MemberWallet', { userId }),
      }}
    />
  );
}
