import type { Area } from './area';

export type DeletionParams = Record<never, never>;

export const deletionArea: Area<DeletionParams> = {};
