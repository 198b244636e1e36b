import type { Feature } from '../../http/api';

export const challengesRoutes: Feature = () => {};
