import { isValidOn } from '@flight-school/domain/ledger';
import { daysBetween } from '@flight-school/domain/time';
import type { HourPackage } from '@flight-school/domain/wallet';
import type { ReactElement } from 'react';
import {
  Badge,
  Box,
  Button,
  Card,
  Fact,
  ProgressBar,
  Row,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

const EXPIRY_WARNING_DAYS = 30;

interface PackageProps {
  item: HourPackage;
  today: string;
}

function Warning({ item, today }: PackageProps): ReactElement | null {
  const t = useT();
  const days = item.expiresOn ? daysBetween(today, item.expiresOn) : Infinity;
  if (item.remainingMin === 0) {
    return <Badge label={t('wallet.packages.usedUp')} />;
  }
  if (days < 0) {
    return <Badge tone="error" label={t('wallet.packages.expired')} />;
  }
  return days <= EXPIRY_WARNING_DAYS ? (
    <Badge
      tone="warning"
      icon="clock-alert-outline"
      label={
        days === 0
          ? t('wallet.packages.expiresToday')
          : t('wallet.packages.expiresIn', { count: days })
      }
    />
  ) : null;
}

function StaffActions({ item }: { item: HourPackage }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const params = { userId: item.userId, id: item.id };
  return (
    <Row gap="s">
      <Button
        grow
        compact
        variant="quiet"
        label={t('wallet.adjust.action')}
        onPress={() => navigation.navigate('AdjustPackage', params)}
      />
      {item.expiresOn && (
        <Button
          grow
          compact
          variant="quiet"
          label={t('wallet.extend.action')}
          onPress={() => navigation.navigate('ExtendPackage', params)}
        />
      )}
    </Row>
  );
}

export function PackageCard({ item, today }: PackageProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { role } = useUser();
  return (
    <Card
      icon="timer-sand"
      tone="violet"
      title={t('wallet.packages.name', item)}
      detail={t('wallet.packages.boughtOn', item)}
    >
      <ProgressBar
        label={t('wallet.packages.remaining')}
        share={item.remainingMin / (item.remainingMin + item.usedMin)}
        tone={isValidOn(item, today) ? 'accent' : 'neutral'}
      />
      <Box gap="xs">
        <Fact label={t('wallet.packages.remaining')}>
          {format.duration(item.remainingMin)}
        </Fact>
        <Fact label={t('wallet.packages.used')}>
          {format.duration(item.usedMin)}
        </Fact>
        <Fact label={t('wallet.packages.adjusted')}>
          {item.adjustedMin !== 0 && format.signedDuration(item.adjustedMin)}
        </Fact>
        <Fact label={t('wallet.packages.validUntil')}>
          {item.expiresOn
            ? format.date(item.expiresOn)
            : t('wallet.packages.noExpiry')}
        </Fact>
      </Box>
      <Warning item={item} today={today} />
      {role === 'staff' && <StaffActions item={item} />}
    </Card>
  );
}
