import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from './types';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

const isAvailable = (): Promise<boolean> =>
  sensor.isSensorAvailable().then(
    ({ available }) => available,
    () => false,
  );

export const biometrics: Biometrics = {
  isAvailable,
  async prompt({ message, decline }) {
    try {
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: decline,
      });
      return success ? 'recognised' : 'declined';
    } catch {
      // Android keeps its prompt open through wrong touches and rejects only when
      // it gives up. iOS rejects each failed prompt, and a lock-out hides the sensor.
      return Platform.OS === 'ios' && (await isAvailable())
        ? 'failed'
        : 'declined';
    }
  },
};
