import type { StaffRecord } from '@flight-school/domain/crmRecords';
import type { ReactElement } from 'react';
import { Badge } from '../../../../components';
import { useCrm } from '../../../../store/crm/useCrm';
import { useT } from '../../../../translation/useT';
import { isOverdueTask, STATUSES, statusOf } from '../entities';

const SYNC_LOOKS = {
  synced: { tone: 'neutral', icon: 'cloud-check-outline' },
  saved: { tone: 'neutral', icon: 'check' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  error: { tone: 'error', icon: 'cloud-alert-outline' },
} as const;

export function SyncBadge({
  state,
}: {
  state: StaffRecord['syncState'];
}): ReactElement {
  const t = useT();
  const hasCrm = useCrm(({ status }) => Boolean(status?.crm));
  const shown = state === 'synced' && !hasCrm ? 'saved' : state;
  return <Badge label={t(`crm.badge.${shown}`)} {...SYNC_LOOKS[shown]} />;
}

interface RecordBadgesProps {
  record: StaffRecord;
  today: string;
}

export function RecordBadges({
  record,
  today,
}: RecordBadgesProps): ReactElement {
  const t = useT();
  const status = statusOf(record, today);
  const hasConflict = useCrm(({ notices }) =>
    notices.some(({ recordId }) => recordId === record.id),
  );
  return (
    <>
      {status && (
        <Badge label={t(`crm.status.${status}`)} tone={STATUSES[status].tone} />
      )}
      {isOverdueTask(record, today) && (
        <Badge label={t('crm.status.overdue')} tone="error" />
      )}
      <SyncBadge state={record.syncState} />
      {hasConflict && (
        <Badge
          label={t('crm.badge.conflict')}
          tone="warning"
          icon="call-split"
        />
      )}
    </>
  );
}
