import { useMemo, type ReactElement } from 'react';
import { Segmented, Select } from '../../../../../components';
import { useUser } from '../../../../../hooks/useUser';
import { searchRecords } from '../../../../../store/crm/search';
import { useCrm } from '../../../../../store/crm/useCrm';
import { useT } from '../../../../../translation/useT';
import type { Values } from '../../entities';

interface ScopeProps {
  where: Values;
  onChange(where: Values): void;
}

export function AssigneeScope({ where, onChange }: ScopeProps): ReactElement {
  const t = useT();
  const { id } = useUser();
  return (
    <Segmented
      hideLabel
      label={t('crm.fields.assigneeId')}
      value={'assigneeId' in where}
      options={[
        { value: true, label: t('crm.task.mine') },
        { value: false, label: t('crm.task.everyone') },
      ]}
      onChange={mine => onChange(mine ? { assigneeId: id } : {})}
    />
  );
}

export function ClientScope({ where, onChange }: ScopeProps): ReactElement {
  const t = useT();
  const clients = useCrm(state => state.records.client);
  const invoices = useCrm(state => state.records.invoice);
  const invoiced = useMemo(() => {
    const ids = new Set([...invoices.values()].map(({ clientId }) => clientId));
    return searchRecords(clients, '')
      .filter(({ id }) => ids.has(id))
      .map(({ id, name }) => ({ value: id, label: name }));
  }, [clients, invoices]);
  return (
    <Select<string | number | null>
      label={t('crm.fields.clientId')}
      value={where.clientId ?? null}
      options={[
        { value: null, label: t('crm.invoice.allClients') },
        ...invoiced,
      ]}
      onChange={clientId => onChange(clientId ? { clientId } : {})}
    />
  );
}
