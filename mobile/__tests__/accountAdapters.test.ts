import NetInfo from '@react-native-community/netinfo';
import { NativeModules, Platform } from 'react-native';
import { biometrics } from '../src/platform/biometrics';

// Each answer below is one that the library's native source gives.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

afterEach(() => jest.restoreAllMocks());

describe('the fingerprint prompt', () => {
  const sensor = NativeModules.ReactNativeBiometrics;
  const rejecting = message => () => Promise.reject(new Error(message));

  test.each([
    ['ios', 'a match', async () => ({ success: true }), true, 'recognised'],
    ['ios', 'no match', rejecting('Code=-1'), true, 'failed'],
    ['ios', 'a lock-out', rejecting('Code=-8'), false, 'declined'],
    [
      'android',
      'the password button',
      async () => ({ success: false, error: 'User cancellation' }),
      true,
      'declined',
    ],
    ['android', 'a lock-out', rejecting('Zbyt wiele prób.'), true, 'declined'],
  ])('on %s, %s', async (os, _, answer, available, result) => {
    jest.replaceProperty(Platform, 'OS', os);
    sensor.simplePrompt.mockImplementation(answer);
    sensor.isSensorAvailable.mockResolvedValue({ available });
    expect(
      await biometrics.prompt({ message: 'Unlock', decline: 'Password' }),
    ).toBe(result);
    expect(sensor.simplePrompt).toHaveBeenLastCalledWith(
      expect.objectContaining({
        allowDeviceCredentials: false,
        cancelButtonText: 'Password',
      }),
    );
  });

  test('a sensor that cannot be asked counts as missing', async () => {
    sensor.isSensorAvailable.mockImplementation(
      rejecting('Error detecting biometrics availability'),
    );
    expect(await biometrics.isAvailable()).toBe(false);
  });
});

test('the keychain keeps the token on this device, and reads as null when empty', async () => {
  let entry = false;
  const setEntry = jest.fn(
    async (_options, username, password) => (entry = { username, password }),
  );
  NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: async () => entry,
    hasGenericPasswordForOptions: async () => entry !== false,
    setGenericPasswordForOptions: setEntry,
    resetGenericPasswordForOptions: async () => (entry = false),
  };
  const { secureStore } = jest.requireActual('../src/platform/secureStore');

  await secureStore.write('secret');
  expect(setEntry.mock.calls[0][0].accessible).toBe(
    'AccessibleWhenUnlockedThisDeviceOnly',
  );
  expect([await secureStore.isFilled(), await secureStore.read()]).toEqual([
    true,
    'secret',
  ]);
  await secureStore.erase();
  expect([await secureStore.isFilled(), await secureStore.read()]).toEqual([
    false,
    null,
  ]);
});

test("NetInfo probes only the school's server, and every probe is reported", async () => {
  const { watchServer } = jest.requireActual('../src/platform/reachability');
  const report = jest.fn();
  watchServer('https://school.example/health', report);
  const [settings] = NetInfo.configure.mock.calls[0];
  const [listener] = NetInfo.addEventListener.mock.calls[0];
  expect(settings).toMatchObject({
    reachabilityUrl: 'https://school.example/health',
    useNativeReachability: false,
  });

  listener({ isInternetReachable: null });
  listener({ isInternetReachable: false });
  await settings.reachabilityTest({ ok: true, status: 200 });
  expect(report.mock.calls).toEqual([[false], [true]]);
});
