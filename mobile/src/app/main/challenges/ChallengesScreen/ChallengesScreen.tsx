import type { ChallengeQuery } from '@flight-school/domain/challenges';
import { useState, type ReactElement } from 'react';
import { Button, Card, ListScreen, Segmented } from '../../../../components';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import {
  CHALLENGE_WRITE,
  joinChallenge,
  listChallenges,
  readRanking,
} from '../../../../services/challenges/challengeService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { OwnStanding } from '../components/OwnStanding';
import { ChallengeRow } from './components/ChallengeRow';

export function ChallengesScreen({
  navigation,
}: ScreenProps<'Challenges'>): ReactElement {
  const t = useT();
  const { role } = useUser();
  const [list, setList] = useState<ChallengeQuery['list']>('current');
  const ranking = useRead(readRanking()).data;
  const join = useWrite(joinChallenge, CHALLENGE_WRITE);
  const judges = role === 'instructor' || role === 'staff';
  return (
    <ListScreen
      query={usePagedRead(listChallenges(list))}
      header={
        <>
          {ranking && <OwnStanding ranking={ranking} />}
          <Card
            icon="podium"
            tone="warning"
            title={t('challenges.ranking.title')}
            onPress={() => navigation.navigate('Ranking')}
          />
          <Segmented
            hideLabel
            label={t('challenges.title')}
            value={list}
            onChange={setList}
            options={(['current', 'ended'] as const).map(value => ({
              value,
              label: t(`challenges.${value}.label`),
            }))}
          />
        </>
      }
      renderItem={challenge => (
        <ChallengeRow
          challenge={challenge}
          onJoin={() => join.fire(challenge.id)}
          onOpen={
            judges
              ? () => navigation.navigate('Challenge', { id: challenge.id })
              : undefined
          }
        />
      )}
      empty={{
        icon: 'trophy-outline',
        title: t(`challenges.${list}.empty`),
        message: t(`challenges.${role === 'staff' ? 'addHint' : 'waitHint'}`),
      }}
      footer={
        role === 'staff' && (
          <Button
            icon="plus"
            label={t('challenges.add')}
            onPress={() => navigation.navigate('NewChallenge')}
          />
        )
      }
    />
  );
}
