import type { Invoice } from '@flight-school/domain/crmRecords';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import {
  Chips,
  IconButton,
  ListScreen,
  SearchBox,
} from '../../../../components';
import { useCrmRead } from '../../../../hooks/crm/useCrmRead';
import { useToday } from '../../../../hooks/useNow';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import { InvoiceTotals } from '../components/InvoiceTotals';
import { RecordRow } from '../components/RecordRow';
import { SyncAlert, useSyncTrouble } from '../components/SyncAlert';
import {
  ENTITIES,
  LISTS,
  statusOf,
  type ListName,
  type Status,
  type Values,
} from '../entities';
import { selectRecords } from '../selection';
import { useWording } from '../useWording';
import { AssigneeScope, ClientScope } from './components/Scopes';

/** The list of any entity, with search and a count for each status. */
export function RecordListScreen({
  route,
}: {
  route: { name: ListName };
}): ReactElement {
  const entity = LISTS[route.name];
  const { icon, statuses } = ENTITIES[entity];
  const t = useT();
  const navigation = useAppNavigation();
  const user = useUser();
  const today = useToday();
  const wording = useWording();
  const trouble = useSyncTrouble();
  const read = useCrmRead();

  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Status | null>(null);
  const [where, setWhere] = useState<Values>(
    entity === 'task' ? { assigneeId: user.id } : {},
  );

  // Neither a keystroke nor a save waits for thousands of records to be sorted out.
  const sought = useDeferredValue(search);
  const records = useDeferredValue(read.data) ?? read.data;
  const known = useMemo(() => Object.keys(where), [where]);
  const byStatus = useMemo(() => {
    const all = records ? selectRecords(records, entity, sought, where) : [];
    const having = (wanted: Status): typeof all =>
      all.filter(record => statusOf(record, today) === wanted);
    return new Map<Status | null, typeof all>([
      [null, all],
      ...statuses.map(wanted => [wanted, having(wanted)] as const),
    ]);
  }, [records, entity, sought, where, statuses, today]);
  const shown = byStatus.get(status) ?? [];

  const add =
    entity === 'invoice'
      ? undefined
      : {
          label: t(`crm.${entity}.add`),
          onPress: () => navigation.push('StaffRecordForm', { entity }),
        };
  const noMatches = {
    icon: 'magnify',
    title: t('crm.noMatches'),
    action: {
      label: t('crm.showAll'),
      onPress() {
        setSearch('');
        setStatus(null);
      },
    },
  } as const;
  const noneYet = {
    icon,
    title: t(`crm.${entity}.empty`),
    message: t(`crm.${entity}.emptyHint`),
    action: add && { ...add, label: t('common.add') },
  };

  return (
    <ListScreen
      query={read}
      items={shown}
      action={add && <IconButton icon="plus" {...add} />}
      top={
        <>
          <SearchBox value={search} onChange={setSearch} />
          {statuses.length > 0 && (
            <Chips
              scroll
              hideLabel
              label={t('crm.fields.status')}
              value={status}
              onChange={setStatus}
              options={[...byStatus].map(([value, { length }]) => ({
                value,
                label: `${value ? t(`crm.status.${value}`) : t('common.all')} · ${length}`,
              }))}
            />
          )}
        </>
      }
      header={
        (trouble || entity === 'task' || entity === 'invoice') && (
          <>
            {trouble && <SyncAlert message={trouble} />}
            {entity === 'task' && (
              <AssigneeScope where={where} onChange={setWhere} />
            )}
            {entity === 'invoice' && (
              <>
                <ClientScope where={where} onChange={setWhere} />
                <InvoiceTotals invoices={shown as Invoice[]} />
              </>
            )}
          </>
        )
      }
      empty={sought || status ? noMatches : noneYet}
      renderItem={record => (
        <RecordRow {...{ entity, record, today, wording, known }} />
      )}
    />
  );
}
