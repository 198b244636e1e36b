import type { Feature } from '../../http/api';

export const trainingRoutes: Feature = () => {};
