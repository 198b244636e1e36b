import type { ReactElement } from 'react';
import { Banner } from '../../../../components';
import { useCrm } from '../../../../store/crm/useCrm';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import { reasonOf, useProblemCount } from './problems';

/** The most pressing trouble with the sync, in words; null when all is well. */
export function useSyncTrouble(): string | null {
  const t = useT();
  const count = useProblemCount();
  const status = useCrm(state => state.status);
  if (status?.halt) {
    return t('crm.halt.title');
  }
  if (count > 0) {
    return t('crm.attention', { count });
  }
  return status?.fault ? reasonOf(status.fault) : null;
}

export function SyncAlert({ message }: { message: string }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: t('crm.review'),
        onPress: () => navigation.navigate('Sync'),
      }}
    />
  );
}

/** Heads the Staff tab. */
export function StaffNotice(): ReactElement | null {
  const t = useT();
  const trouble = useSyncTrouble();
  const hasNoCrm = useCrm(({ status }) => status?.crm === null);
  if (trouble) {
    return <SyncAlert message={trouble} />;
  }
  return hasNoCrm ? <Banner message={t('crm.sync.noCrm')} /> : null;
}
