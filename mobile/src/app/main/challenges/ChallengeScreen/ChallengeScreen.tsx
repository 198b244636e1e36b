import { phaseOn, type Participant } from '@flight-school/domain/challenges';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  ListScreen,
  Screen,
  Section,
} from '../../../../components';
import { usableData } from '../../../../components/frames/Loaded';
import { useToday } from '../../../../hooks/useNow';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import {
  CHALLENGE_WRITE,
  listParticipants,
  markCompletion,
  readChallenge,
  withdrawCompletion,
} from '../../../../services/challenges/challengeService';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function ChallengeScreen({
  navigation,
  route: { params },
}: ScreenProps<'Challenge'>): ReactElement {
  const t = useT();
  const user = useUser();
  const today = useToday();
  const query = useRead(readChallenge(params.id));
  const participants = usePagedRead(listParticipants(params.id));
  const toggle = useWrite(
    ({ userId, completedAt }: Participant) =>
      (completedAt ? withdrawCompletion : markCompletion)(params.id, userId),
    CHALLENGE_WRITE,
  );
  const challenge = usableData(query);
  if (!challenge) {
    return <Screen query={query}>{null}</Screen>;
  }
  const running = phaseOn(today, challenge) === 'active';

  async function judge(participant: Participant): Promise<void> {
    const agreed =
      !participant.completedAt ||
      (await askToConfirm({
        title: t('challenges.undo.question'),
        message: participant.name,
        confirmLabel: t('challenges.undo.label'),
        destructive: true,
      }));
    if (agreed) {
      toggle.fire(participant);
    }
  }

  return (
    <ListScreen
      query={participants}
      keyOf={({ userId }) => userId}
      action={
        user.role === 'staff' && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditChallenge', params)}
          />
        )
      }
      header={
        <>
          <Card
            icon="trophy-outline"
            tone="warning"
            title={challenge.title}
            detail={`${t('challenges.period', challenge)}\n${t('challenges.points', { count: challenge.points })}`}
          />
          {!running && (
            <Banner message={t('challenges.errors.challenge_not_running')} />
          )}
          <Section title={t('challenges.participants.title')} />
        </>
      }
      renderItem={participant => {
        const { userId, name, completedAt } = participant;
        const step = completedAt ? 'undo' : 'mark';
        return (
          <ListRow
            lit={completedAt !== null}
            title={name}
            detail={
              completedAt
                ? t('challenges.completedOn', { completedAt })
                : t('challenges.notCompleted')
            }
            action={
              running &&
              userId !== user.id && (
                <Button
                  compact
                  variant={completedAt ? 'link' : 'quiet'}
                  label={t(`challenges.${step}.label`)}
                  spokenLabel={`${t(`challenges.${step}.label`)}: ${name}`}
                  onPress={() => judge(participant)}
                />
              )
            }
          />
        );
      }}
      empty={{
        icon: 'account-group-outline',
        title: t('challenges.participants.empty'),
        message: t('challenges.participants.hint'),
      }}
    />
  );
}
