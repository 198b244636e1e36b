import {
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from './types';

const service = 'flight-school.session';

export const secureStore: SecureStore = {
  isFilled: () => hasGenericPassword({ service }),
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(token) {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  async erase() {
    await resetGenericPassword({ service });
  },
};
