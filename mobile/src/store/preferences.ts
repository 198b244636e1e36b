import type { Locale } from '@flight-school/domain/people';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../platform/storage';
import type { ThemeName } from '../styles/theme';

/** Choices that belong to the device. All of them are persisted. */
interface Preferences {
  /** Null follows the phone's language. */
  language: Locale | null;
  theme: ThemeName;
  biometricEnabled: boolean;
  biometricOffered: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      theme: 'dark',
      biometricEnabled: false,
      biometricOffered: false,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    },
  ),
);
