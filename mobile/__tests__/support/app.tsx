import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import { secureStore } from '../../src/platform/secureStore';
import { storage } from '../../src/platform/storage';
import { client } from '../../src/services/api';
import { queryClient } from '../../src/services/queryClient';
import { useQuestions } from '../../src/store/confirmation';
import { useConnection } from '../../src/store/connection';
import { usePreferences } from '../../src/store/preferences';
import { useSession } from '../../src/store/session';

configure({ asyncUtilTimeout: 15_000 });
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  // Collection timers would keep Jest running.
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
});

let offline = false;
const realFetch = global.fetch;
global.fetch = (...args) =>
  offline
    ? Promise.reject(new TypeError('Network request failed'))
    : realFetch(...args);

export const goOffline = () => (offline = true);
export const goOnline = () => (offline = false);

export function connectTo({ origin }) {
  require('../../src/platform/serverUrl').serverUrl = origin;
  client.defaults.baseURL = origin;
}

/** Drops what the app held in memory, and keeps what the device stores. */
async function quitApp() {
  await cleanupAsync();
  queryClient.clear();
  for (const store of [useSession, useConnection, useQuestions]) {
    store.setState(store.getInitialState(), true);
  }
}

/** Starts the real app against a server, as `person` if given. Call it again to relaunch. */
export async function launchApp(server, person?) {
  await quitApp();
  connectTo(server);
  if (person) {
    await secureStore.write(person.token);
  }
  render(<App />);
  await act(async () => {});
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

// A real server answers when it likes, so updates cannot all be inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await quitApp();
  goOnline();
  usePreferences.setState(usePreferences.getInitialState(), true);
  await Promise.all([storage.clear(), secureStore.erase()]);
});
