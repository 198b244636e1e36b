import type { Area } from './area';

export type ChallengesParams = Record<never, never>;

export const challengesArea: Area<ChallengesParams> = {};
