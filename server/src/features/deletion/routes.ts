import type { Feature } from '../../http/api';

export const deletionRoutes: Feature = () => {};
