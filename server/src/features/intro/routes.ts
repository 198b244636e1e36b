import type { Feature } from '../../http/api';

export const introRoutes: Feature = () => {};
