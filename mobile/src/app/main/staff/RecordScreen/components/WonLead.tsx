import type { Lead } from '@flight-school/domain/crmRecords';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../../../components';
import { useCrmAction } from '../../../../../hooks/crm/useCrmAction';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import { useAppNavigation } from '../../../../navigation/params';
import { findClientFor, makeClient } from '../../useStatusMove';

export function WonLead({ lead }: { lead: Lead }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const action = useCrmAction();
  const clients = useCrm(state => state.records.client);
  const client = useMemo(() => findClientFor(clients, lead), [clients, lead]);
  return client ? (
    <Button
      variant="quiet"
      icon="account-tie-outline"
      label={t('crm.won.open')}
      onPress={() =>
        navigation.push('StaffRecord', { entity: 'client', id: client.id })
      }
    />
  ) : (
    <Button
      icon="account-plus-outline"
      label={t('crm.won.make')}
      onPress={() => action.run(() => makeClient(lead))}
    />
  );
}
