import type { Feature } from '../../http/api';

export const weatherRoutes: Feature = () => {};
