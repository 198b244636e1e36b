import type { SyncStatus } from '@flight-school/domain/crmSync';
import type { ReactElement } from 'react';
import { Banner, Card, Fact } from '../../../../../components';
import { useFormat } from '../../../../../hooks/useFormat';
import { useDeviceNow, useNow } from '../../../../../hooks/useNow';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import { reasonOf } from '../../components/problems';

export function Connection({ status }: { status: SyncStatus }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const deviceNow = useDeviceNow();
  const syncedAt = useCrm(state => state.syncedAt);
  const { crm, lastAnswerAt, fault, halt, waiting } = status;
  const kind = crm ? (crm.standIn ? 'standIn' : 'real') : 'none';

  return (
    <>
      <Card
        icon={crm ? 'cloud-sync-outline' : 'server-outline'}
        tone={fault || halt ? 'error' : 'success'}
        title={t(`crm.sync.${kind}.title`, { name: crm?.name })}
        detail={t(`crm.sync.${kind}.detail`)}
      >
        {crm && (
          <>
            <Fact label={t('crm.sync.lastAnswer')}>
              {lastAnswerAt
                ? format.age(lastAnswerAt, now)
                : t('crm.sync.never')}
            </Fact>
            <Fact label={t('crm.sync.onServer')}>{waiting}</Fact>
          </>
        )}
        <Fact label={t('crm.sync.thisPhone')}>
          {syncedAt && format.age(syncedAt, deviceNow)}
        </Fact>
      </Card>
      {fault && !halt && (
        <Banner
          tone="error"
          title={reasonOf(fault)}
          message={t('crm.sync.faultDetail', { message: fault.message })}
        />
      )}
      {crm?.guarded === false && (
        <Banner
          tone="warning"
          title={t('crm.sync.unguarded')}
          message={t('crm.sync.unguardedHint')}
        />
      )}
    </>
  );
}
