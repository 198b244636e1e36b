import type { Feature } from '../../http/api';

export const availabilityRoutes: Feature = () => {};
