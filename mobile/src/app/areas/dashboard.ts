import type { Area } from './area';

export type DashboardParams = Record<never, never>;

export const dashboardArea: Area<DashboardParams> = {};
