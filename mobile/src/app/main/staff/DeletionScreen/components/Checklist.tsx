import type { DeletionReview } from '@flight-school/domain/deletion';
import type { ReactElement } from 'react';
import { Banner, Button, Card, Section, Text } from '../../../../../components';
import { useOpenFile } from '../../../../../hooks/useOpenFile';
import { logExport } from '../../../../../services/log/logService';
import { useT } from '../../../../../translation/useT';
import { useAppNavigation } from '../../../../navigation/params';
import { ENTITIES } from '../../entities';

interface ChecklistProps {
  review: DeletionReview;
}

export function LooseEnds({ review }: ChecklistProps): ReactElement {
  const t = useT();
  const { navigate } = useAppNavigation();
  const file = useOpenFile();
  const { id: userId, balanceMin, unfiledBookings, logEntries } = review;
  const standing = balanceMin < 0 ? 'debt' : balanceMin > 0 ? 'left' : 'none';
  return (
    <Section title={t('deletion.before.title')}>
      <Card
        icon="wallet-outline"
        tone={
          ({ debt: 'error', left: 'warning', none: 'success' } as const)[
            standing
          ]
        }
        title={t(`deletion.before.${standing}`, {
          minutes: Math.abs(balanceMin),
        })}
        detail={balanceMin === 0 ? undefined : t('deletion.before.settle')}
        onPress={() => navigate('MemberWallet', { userId })}
      />
      {unfiledBookings > 0 && (
        <Banner
          tone="warning"
          message={t('deletion.before.unfiled', { count: unfiledBookings })}
          action={{
            label: t('deletion.before.openUnfiled'),
            onPress: () => navigate('Bookings', { list: 'to_close' }),
          }}
        />
      )}
      {logEntries > 0 && (
        <Card
          icon="notebook-outline"
          title={t('deletion.before.record')}
          detail={t('deletion.before.flights', { count: logEntries })}
        >
          <Button
            variant="quiet"
            icon="download-outline"
            label={t('deletion.before.download')}
            busy={file.isPending}
            onPress={() => file.open(logExport(userId))}
          />
        </Card>
      )}
    </Section>
  );
}

export function CrmRecords({ review }: ChecklistProps): ReactElement {
  const t = useT();
  const { navigate } = useAppNavigation();
  const records = review.crmRecords;
  return (
    <Section title={t('deletion.crm.title')}>
      <Text variant="note">
        {t(records.length > 0 ? 'deletion.crm.erase' : 'deletion.crm.none')}
      </Text>
      {records.map(({ entity, id, name, contact }) => (
        <Card
          key={id}
          icon={ENTITIES[entity].icon}
          tone={ENTITIES[entity].tone}
          title={name}
          detail={`${t(`crm.${entity}.one`)} · ${contact}`}
          onPress={() => navigate('StaffRecord', { entity, id })}
        />
      ))}
    </Section>
  );
}
