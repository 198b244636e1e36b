import type { ReactElement } from 'react';
import {
  Box,
  Button,
  EmptyState,
  ListRow,
  ListScreen,
  Section,
} from '../../../../components';
import { useCrmAction } from '../../../../hooks/crm/useCrmAction';
import { LINK_ERRORS, useCrmRead } from '../../../../hooks/crm/useCrmRead';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchool } from '../../../../hooks/useSchool';
import { crmService } from '../../../../services/crm/crmHttp';
import { crmStore, useCrm } from '../../../../store/crm/useCrm';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';
import { SyncBadge } from '../components/Badges';
import { ConflictCard } from '../components/ConflictCard';
import { FailureCard } from '../components/FailureCard';
import { keyOfFailure, useFailedChanges } from '../components/problems';
import { Connection } from './components/Connection';
import { DemoTroubles } from './components/DemoTroubles';
import { HaltCard } from './components/HaltCard';

type Heading = 'conflicts' | 'failed' | 'waiting' | 'unreadable';

interface Line {
  id: string;
  content: ReactElement;
}

async function syncNow(): Promise<void> {
  const { sync } = crmStore.getState();
  // The user's own changes go first, whatever becomes of the comparison.
  await sync();
  const { status, link } = crmStore.getState();
  if (status?.crm && !status.halt && link === 'ok') {
    await crmService.compareWithCrm().finally(sync);
  }
  const error = LINK_ERRORS[crmStore.getState().link];
  if (error) {
    throw error;
  }
}

/** Everything that is not yet settled, under its headings. */
function useOpenLines(): Line[] {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const notices = useCrm(state => state.notices);
  const unsent = useCrm(state => state.unsent);
  const status = useCrm(state => state.status);
  const failed = useFailedChanges();

  const sections: Record<Heading, ReactElement[]> = {
    conflicts: notices.map(notice => (
      <ConflictCard key={notice.recordId} notice={notice} />
    )),
    failed: failed.map(change => (
      <FailureCard key={keyOfFailure(change)} change={change} />
    )),
    waiting: unsent
      .filter(({ failure }) => !failure)
      .map(({ entity, recordId: id, title, savedAt }) => (
        <ListRow
          key={id}
          lit
          caption={`${t(`crm.${entity}.one`)} · ${format.dateTime(savedAt)}`}
          title={title || t('crm.untitled')}
          onPress={() => navigation.push('StaffRecord', { entity, id })}
        >
          <SyncBadge state="pending" />
        </ListRow>
      )),
    unreadable: (status?.unreadable ?? []).map(({ entity, crmId, message }) => (
      <ListRow
        key={`${entity}/${crmId}`}
        caption={t('crm.sync.unreadableHint')}
        title={`${t(`crm.${entity}.one`)} ${crmId}`}
        detail={message}
      />
    )),
  };

  return (Object.keys(sections) as Heading[]).flatMap(heading => {
    const lines = sections[heading].map(content => ({
      id: `${heading}/${content.key}`,
      content,
    }));
    const title = `${t(`crm.sync.${heading}`)} · ${lines.length}`;
    return lines.length > 0
      ? [{ id: heading, content: <Section title={title} /> }, ...lines]
      : [];
  });
}

export function SyncScreen(): ReactElement {
  const t = useT();
  const read = useCrmRead();
  const status = useCrm(state => state.status);
  const lines = useOpenLines();
  const action = useCrmAction();
  const isDemo = useSchool().demo !== null && status?.crm?.standIn;
  const allSent = {
    icon: 'check-all',
    tone: 'success',
    title: t('crm.sync.allSent'),
  } as const;
  const settled = { id: 'settled', content: <EmptyState {...allSent} /> };
  const demo = { id: 'demo', content: <DemoTroubles /> };

  return (
    <ListScreen
      query={read}
      items={isDemo ? [...(lines.length > 0 ? lines : [settled]), demo] : lines}
      header={
        status && (
          <>
            {status.halt && <HaltCard halt={status.halt} />}
            <Connection status={status} />
          </>
        )
      }
      renderItem={({ content }) => <Box paddingTop="s">{content}</Box>}
      empty={allSent}
      footer={
        <Button
          icon="sync"
          label={t('crm.sync.now')}
          busy={action.busy}
          onPress={() => action.run(syncNow)}
        />
      }
    />
  );
}
