import {
  challengeCompletionSchema,
  challengeSchema,
  participantSchema,
  rankingSchema,
  type Challenge,
  type ChallengeCompletion,
  type ChallengeQuery,
  type NewChallenge,
  type Participant,
  type Ranking,
} from '@flight-school/domain/challenges';
import { pageOf, type Page } from '@flight-school/domain/fields';
import { act, del, get, post, put, type Call } from '../api';

export const CHALLENGE_WRITE = { refreshes: ['/challenges'] };

const challengePageSchema = pageOf(challengeSchema);
const participantPageSchema = pageOf(participantSchema);

export const listChallenges = (
  list: ChallengeQuery['list'],
): Call<Page<Challenge>> => get('/challenges', challengePageSchema, { list });

export const readChallenge = (id: string): Call<Challenge> =>
  get(`/challenges/${id}`, challengeSchema);

export const readRanking = (): Call<Ranking> =>
  get('/challenges/ranking', rankingSchema);

export const joinChallenge = (id: string): Call<Challenge> =>
  act(`/challenges/${id}/join`, challengeSchema);

export const listParticipants = (id: string): Call<Page<Participant>> =>
  get(`/challenges/${id}/participants`, participantPageSchema);

export const markCompletion = (
  id: string,
  userId: string,
): Call<ChallengeCompletion> =>
  act(`/challenges/${id}/completions`, challengeCompletionSchema, { userId });

export const withdrawCompletion = (
  id: string,
  userId: string,
): Call<ChallengeCompletion> =>
  del(`/challenges/${id}/completions/${userId}`, challengeCompletionSchema);

export const saveChallenge = (
  input: NewChallenge,
  id?: string,
): Call<Challenge> =>
  id
    ? put(`/staff/challenges/${id}`, challengeSchema, input)
    : post('/staff/challenges', challengeSchema, input);

export const deleteChallenge = (id: string): Call<Challenge> =>
  del(`/staff/challenges/${id}`, challengeSchema);
