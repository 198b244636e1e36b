import type { Feature } from '../../http/api';

export const notificationsRoutes: Feature = () => {};
