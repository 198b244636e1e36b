import type { Area } from './area';

export type AvailabilityParams = Record<never, never>;

export const availabilityArea: Area<AvailabilityParams> = {};
