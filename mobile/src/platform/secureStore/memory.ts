import type { SecureStore } from './types';

let kept: string | null = null;

/** The version for tests. */
export const secureStore: SecureStore = {
  isFilled: async () => kept !== null,
  read: async () => kept,
  async write(token) {
    kept = token;
  },
  async erase() {
    kept = null;
  },
};
