import type { Area } from './area';

export type CrmParams = Record<never, never>;

export const crmArea: Area<CrmParams> = {};
