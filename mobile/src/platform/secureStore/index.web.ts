import type { SecureStore } from './types';

const KEY = 'flight-school.token';

export const secureStore: SecureStore = {
  isFilled: async () => sessionStorage.getItem(KEY) !== null,
  read: async () => sessionStorage.getItem(KEY),
  write: async token => sessionStorage.setItem(KEY, token),
  erase: async () => sessionStorage.removeItem(KEY),
};
