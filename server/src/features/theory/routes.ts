import type { Feature } from '../../http/api';

export const theoryRoutes: Feature = () => {};
