import type { Area } from './area';

export type NewsParams = Record<never, never>;

export const newsArea: Area<NewsParams> = {};
