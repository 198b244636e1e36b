import type { Feature } from '../../http/api';

export const documentsRoutes: Feature = () => {};
