import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isAvailable: async () => false,
  prompt: async () => 'declined',
};
