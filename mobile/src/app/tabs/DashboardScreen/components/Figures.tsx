import type { ReactElement } from 'react';
import { Card, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useUnread } from '../../../../hooks/useUnread';
import { useUser } from '../../../../hooks/useUser';
import { useWallet } from '../../../../hooks/useWallet';
import { useT } from '../../../../translation/useT';
import { openTab, useAppNavigation } from '../../../navigation/params';
import { Tile } from './Tile';

const unbroken = (text: string): string => text.replace(/ /g, '\u00a0');

function HoursTile(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const wallet = useWallet().data;
  return (
    <Tile
      icon="wallet-outline"
      tone={wallet && wallet.availableMin < 0 ? 'error' : 'violet'}
      label={t('dashboard.hours.balance')}
      value={wallet ? format.duration(wallet.balanceMin) : '–'}
      note={
        wallet &&
        t(
          `dashboard.hours.${wallet.availableMin < 0 ? 'short' : 'available'}`,
          {
            time: unbroken(format.duration(Math.abs(wallet.availableMin))),
          },
        )
      }
      onPress={() => openTab(navigation, 'Wallet')}
    />
  );
}

export function Figures(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const count = useUnread().news;
  const news = {
    icon: 'newspaper-variant-outline',
    tone: 'violet',
    onPress: () => navigation.navigate('News'),
  } as const;

  return useUser().role === 'staff' ? (
    <Card
      {...news}
      title={t('dashboard.news')}
      right={<Text variant="heading">{count}</Text>}
    />
  ) : (
    <Row alignItems="stretch">
      <HoursTile />
      <Tile {...news} label={t('dashboard.news')} value={count} />
    </Row>
  );
}
