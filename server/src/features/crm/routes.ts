import type { Feature } from '../../http/api';

export const crmRoutes: Feature = () => {};
