import type { Area } from './area';

export type TheoryParams = Record<never, never>;

export const theoryArea: Area<TheoryParams> = {};
