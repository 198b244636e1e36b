import type { Area } from './area';

export type TrainingParams = { MemberTraining: { userId: string } };

export const trainingArea: Area<TrainingParams> = {};
