import {
  EditChallengeScreen,
  NewChallengeScreen,
} from '../main/challenges/ChallengeFormScreen/ChallengeFormScreen';
import { ChallengeScreen } from '../main/challenges/ChallengeScreen/ChallengeScreen';
import { ChallengesScreen } from '../main/challenges/ChallengesScreen/ChallengesScreen';
import { RankingScreen } from '../main/challenges/RankingScreen/RankingScreen';
import type { Area } from './area';

export type ChallengesParams = {
  Challenges: undefined;
  Ranking: undefined;
  Challenge: { id: string };
  NewChallenge: undefined;
  EditChallenge: { id: string };
};

export const challengesArea: Area<ChallengesParams> = {
  screens: {
    Challenges: {
      screen: () => ChallengesScreen,
      path: 'challenges',
      title: 'challenges.title',
    },
    Ranking: {
      screen: () => RankingScreen,
      path: 'challenges/ranking',
      title: 'challenges.ranking.title',
    },
    Challenge: {
      screen: () => ChallengeScreen,
      path: 'challenges/:id',
      title: 'challenges.one',
      roles: ['instructor', 'staff'],
    },
    NewChallenge: {
      screen: () => NewChallengeScreen,
      path: 'staff/challenges/new',
      title: 'challenges.add',
      roles: ['staff'],
    },
    EditChallenge: {
      screen: () => EditChallengeScreen,
      path: 'staff/challenges/:id',
      title: 'challenges.edit',
      roles: ['staff'],
    },
  },
  moreMenu: [
    {
      label: 'challenges.title',
      icon: 'trophy-outline',
      tone: 'warning',
      group: 'community',
      open: navigation => navigation.navigate('Challenges'),
    },
  ],
};
