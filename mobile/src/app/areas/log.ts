import type { Area } from './area';

export type LogParams = Record<never, never>;

export const logArea: Area<LogParams> = {};
