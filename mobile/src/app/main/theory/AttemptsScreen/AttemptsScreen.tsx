import { percentOf, type Attempt } from '@flight-school/domain/practice';
import type { ReactElement } from 'react';
import { Badge, ListRow, ListScreen, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePagedRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { listAttempts } from '../../../../services/theory/theoryService';
import { useUnsent } from '../../../../store/theoryQueue';
import { useT } from '../../../../translation/useT';
import { PassBadge } from '../components/PassBadge';

export function AttemptsScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const history = usePagedRead(listAttempts());
  const uploaded = history.data ?? [];
  const waiting = useUnsent(useUser().id)
    .attempts.filter(({ id }) => !uploaded.some(other => other.id === id))
    .map(({ answers, ...rest }): Attempt => ({
      ...rest,
      total: answers.length,
    }))
    .sort((a, b) => b.finishedAt.localeCompare(a.finishedAt));
  return (
    <ListScreen
      // Waiting attempts show even if the history never reached this device.
      query={history.data || waiting.length === 0 ? history : undefined}
      items={[...waiting, ...uploaded]}
      renderItem={(attempt, index) => (
        <ListRow
          caption={format.dateTime(attempt.finishedAt)}
          title={attempt.subject}
          detail={t('theory.score', attempt)}
          right={<Text variant="heading">{percentOf(attempt)}%</Text>}
        >
          <PassBadge score={attempt} />
          {index < waiting.length && (
            <Badge
              tone="warning"
              icon="cloud-upload-outline"
              label={t('theory.attempts.waiting')}
            />
          )}
        </ListRow>
      )}
      empty={{
        icon: 'history',
        title: t('theory.attempts.empty'),
        message: t('theory.attempts.hint'),
      }}
    />
  );
}
