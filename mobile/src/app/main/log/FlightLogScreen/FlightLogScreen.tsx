import { keepsPrivateEntries } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import {
  Button,
  IconButton,
  ListScreen,
  Section,
} from '../../../../components';
import { useMemberName } from '../../../../hooks/useMemberName';
import { useOpenFile } from '../../../../hooks/useOpenFile';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import {
  listEntries,
  logExport,
  readLogSummary,
} from '../../../../services/log/logService';
import { useT } from '../../../../translation/useT';
import { alongside } from '../../../../utils/alongside';
import type { ScreenProps } from '../../../navigation/params';
import { FlightTotals } from '../components/FlightTotals';
import { EntryRow } from './components/EntryRow';

export function FlightLogScreen({
  navigation,
  route,
}: ScreenProps<'FlightLog'>): ReactElement {
  const t = useT();
  const user = useUser();
  const userId = route.params?.userId ?? user.id;
  const isOwn = userId === user.id;
  const name = useMemberName(isOwn ? undefined : userId);
  const entries = usePagedRead(listEntries(userId));
  const summary = useRead(readLogSummary(userId));
  const file = useOpenFile();
  const totals = summary.data?.flights ? summary.data : null;

  const adding = isOwn
    ? keepsPrivateEntries(user) && {
        label: t('log.private.add'),
        onPress: () => navigation.navigate('NewPrivateEntry'),
      }
    : {
        label: t('log.unbooked.title'),
        onPress: () => navigation.navigate('FileFlight', { userId }),
      };

  return (
    <ListScreen
      title={name}
      query={alongside(entries, summary)}
      action={
        totals && (
          <IconButton
            icon="tray-arrow-down"
            label={t('log.export')}
            disabled={file.isPending}
            onPress={() => file.open(logExport(userId))}
          />
        )
      }
      header={
        totals && (
          <>
            <FlightTotals totals={totals} />
            <Section title={t('log.flights', { count: totals.flights })} />
          </>
        )
      }
      footer={adding && <Button icon="plus" {...adding} />}
      renderItem={entry => <EntryRow entry={entry} />}
      empty={{
        icon: 'notebook-outline',
        title: t('log.empty.title'),
        message: t('log.empty.message'),
      }}
    />
  );
}
