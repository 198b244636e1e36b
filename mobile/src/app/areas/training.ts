import type { Area } from './area';

export type TrainingParams = Record<never, never>;

export const trainingArea: Area<TrainingParams> = {};
