import { DashboardScreen } from '../tabs/DashboardScreen/DashboardScreen';
import type { Area } from './area';

export type DashboardParams = Record<never, never>;

export const dashboardArea: Area<DashboardParams> = {
  tabs: { Dashboard: () => DashboardScreen },
};
