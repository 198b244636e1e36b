import { phaseOn, type Challenge } from '@flight-school/domain/challenges';
import type { ReactElement } from 'react';
import { Badge, Button, Icon, ListRow } from '../../../../../components';
import { useToday } from '../../../../../hooks/useNow';
import { useT } from '../../../../../translation/useT';

interface ChallengeRowProps {
  challenge: Challenge;
  onJoin(): void;
  onOpen?(): void;
}

export function ChallengeRow({
  challenge,
  onJoin,
  onOpen,
}: ChallengeRowProps): ReactElement {
  const t = useT();
  const phase = phaseOn(useToday(), challenge);
  const { title, points, joined, completedAt } = challenge;
  const joinable = !joined && phase !== 'ended';
  return (
    <ListRow
      lit={joined}
      caption={t('challenges.period', challenge)}
      title={title}
      onPress={onOpen}
      right={onOpen && !joinable && <Icon name="chevron-right" color="muted" />}
      action={
        joinable && (
          <Button
            compact
            variant="quiet"
            label={t('challenges.join')}
            spokenLabel={t('challenges.joinNamed', { title })}
            onPress={onJoin}
          />
        )
      }
    >
      <Badge tone="warning" label={t('challenges.points', { count: points })} />
      {phase === 'upcoming' && <Badge label={t('challenges.upcoming')} />}
      {completedAt ? (
        <Badge tone="success" icon="check" label={t('challenges.completed')} />
      ) : (
        joined && <Badge tone="accent" label={t('challenges.joined')} />
      )}
    </ListRow>
  );
}
