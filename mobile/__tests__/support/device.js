/* eslint-env jest */
// Stands in for the native half of each library, so that the real app can run.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en', isRTL: false }),
}));
jest.mock('../../src/platform/secureStore', () =>
  require('../../src/platform/secureStore/memory'),
);
jest.mock('../../src/platform/reachability', () =>
  require('../../src/platform/reachability/index.web'),
);
jest.mock('../../src/platform/serverUrl', () => ({ serverUrl: '' }));

// A phone with no sensor, until a test says otherwise.
require('react-native').NativeModules.ReactNativeBiometrics = {
  isSensorAvailable: jest.fn(async () => ({ available: false })),
  simplePrompt: jest.fn(),
};

require('./nativeFiles');
require('./nativeScheduler');
