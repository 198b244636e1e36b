import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { secureStore } from '../src/platform/secureStore';
import { goOffline, launchApp, press, type } from './support/app';
import { PASSWORD, startRealSchool } from './support/realSchool';

// The native module under react-native-biometrics, answering as its iOS source does.
const sensor = NativeModules.ReactNativeBiometrics;
const setSensor = available =>
  sensor.isSensorAvailable.mockResolvedValue({ available });
const touch = {
  right: async () => ({ success: true }),
  wrong: () =>
    Promise.reject(
      new Error('Error Domain=com.apple.LocalAuthentication Code=-1'),
    ),
  cancel: async () => ({ success: false, error: 'User cancellation' }),
};

const expectOpen = async () =>
  expect(
    await screen.findByRole('tab', { name: 'Calendar' }),
  ).toBeOnTheScreen();
const expectPasswordScreen = async () =>
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();

let school;
let student;

async function signInByPassword() {
  await type('E-mail', student.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await expectOpen();
}

async function firstSignIn() {
  await launchApp(school);
  await press('Sign in');
  await signInByPassword();
}

async function openSettings() {
  await press('More', 'tab');
  await press('Profile and settings');
}

async function relaunchWith(finger) {
  sensor.simplePrompt.mockReset().mockImplementation(finger);
  await launchApp(school);
}

beforeAll(async () => {
  school = await startRealSchool();
  student = await school.addPerson('student');
});
afterAll(() => school.close());

describe('with fingerprint unlock accepted after the first sign-in', () => {
  beforeEach(async () => {
    setSensor(true);
    sensor.simplePrompt.mockReset().mockImplementation(touch.right);
    await firstSignIn();
    await press('Turn on');
    await waitFor(() => expect(sensor.simplePrompt).toHaveBeenCalled());
  });

  test('acceptance 11: a fingerprint unlocks the app, and three failures lead to the password', async () => {
    await relaunchWith(touch.right);
    await expectOpen();
    expect(sensor.simplePrompt).toHaveBeenCalledTimes(1);

    const released = jest.spyOn(secureStore, 'read');
    await relaunchWith(touch.wrong);
    for (const left of ['2 tries left', '1 try left']) {
      await screen.findByText(`Not recognised. ${left}.`);
      await press('Unlock with a fingerprint');
    }
    await expectPasswordScreen();
    expect(sensor.simplePrompt).toHaveBeenCalledTimes(3);
    expect(screen.queryByText('Unlock with a fingerprint')).toBeNull();
    expect(released).not.toHaveBeenCalled();
    released.mockRestore();

    await signInByPassword();
    expect(screen.queryByText('Turn on')).toBeNull();
  });

  test('offline, the password screen offers the fingerprint again', async () => {
    goOffline();
    await relaunchWith(touch.cancel);
    await expectPasswordScreen();
    sensor.simplePrompt.mockImplementation(touch.right);
    await press('Unlock with a fingerprint');
    await expectOpen();
  });

  test('a lock-out goes straight to the password and leaves the setting on', async () => {
    setSensor(false);
    await relaunchWith(touch.right);
    await expectPasswordScreen();
    expect(sensor.simplePrompt).not.toHaveBeenCalled();

    setSensor(true);
    await relaunchWith(touch.right);
    await expectOpen();
    expect(sensor.simplePrompt).toHaveBeenCalledTimes(1);
  });

  test('switched off in the settings, the app opens with no prompt', async () => {
    await openSettings();
    await press(/Fingerprint unlock/, 'switch');
    await relaunchWith(touch.wrong);
    await expectOpen();
    expect(sensor.simplePrompt).not.toHaveBeenCalled();
  });
});

test('with no sensor there is no offer, and the toggle is disabled', async () => {
  setSensor(false);
  await firstSignIn();
  await openSettings();
  await screen.findByText('This device has no sensor set up.');
  expect(
    screen.getByRole('switch', { name: /Fingerprint unlock/ }),
  ).toBeDisabled();
  expect(screen.queryByText('Turn on')).toBeNull();
});
