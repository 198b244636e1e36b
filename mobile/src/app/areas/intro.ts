import type { Area } from './area';

export type IntroParams = { IntroFlight: undefined };

export const introArea: Area<IntroParams> = {};
