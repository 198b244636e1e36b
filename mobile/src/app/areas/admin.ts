import type { Area } from './area';

export type AdminParams = Record<never, never>;

export const adminArea: Area<AdminParams> = {};
