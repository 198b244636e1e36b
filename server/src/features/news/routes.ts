import type { Feature } from '../../http/api';

export const newsRoutes: Feature = () => {};
