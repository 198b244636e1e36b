import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { z } from 'zod';
import '../i18n';
import { usePagedRead, useRead } from '../src/hooks/useRead';
import { useWrite } from '../src/hooks/useWrite';
import { secureStore } from '../src/platform/secureStore';
import { keysUnder, memberKey, storage } from '../src/platform/storage';
import {
  openSession,
  restoreSession,
  signOut,
} from '../src/services/account/session';
import { client, get, patch, post, send } from '../src/services/api';
import { cacheReply, queryClient } from '../src/services/queryClient';
import { pruneStoredReplies } from '../src/services/queryStorage';
import { isOnline, serverNow } from '../src/store/connection';
import { usePreferences } from '../src/store/preferences';
import { useSession } from '../src/store/session';
import { errorText } from '../src/translation/messages';
import { connectTo } from './support/app';
import { NO_ANSWER, STALL, startFakeServer } from './support/fakeServer';

const member = id => ({
  id,
  role: 'student',
  name: id,
  email: `${id}@school.example`,
  phone: null,
  locale: 'en',
  active: true,
  hasPassword: true,
  createdAt: '2030-01-01T00:00:00Z',
});
const thing = z.object({ id: z.string() });
const readThing = get('/things/1', thing);
const refusal = (status, code, extra = {}) => ({
  status,
  body: { code, message: code, ...extra },
});
const failureOf = promise =>
  promise.then(
    () => Promise.reject(new Error('It did not fail')),
    error => error,
  );
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const storedReplies = () => keysUnder('cache');

let server;
const cleanup = jest.fn();

beforeEach(async () => {
  server = await startFakeServer();
  connectTo(server);
  cleanup.mockClear();
  await restoreSession([cleanup]);
  await openSession({ token: 'anna-token', user: member('anna') }, 'password');
});
afterEach(() => server.close());

describe('the client', () => {
  test("sends the token, checks the reply and follows the server's clock", async () => {
    const date = 'Mon, 03 Jun 2030 06:00:00 GMT';
    server.answerWith(
      { body: { id: '1' }, headers: { date } },
      { body: { id: 1 }, headers: { date } },
    );
    expect(await send(readThing)).toEqual({ id: '1' });
    expect(server.requests[0].headers.authorization).toBe('Bearer anna-token');
    expect(new Date(serverNow()).toISOString()).toMatch(/^2030-06-03T06:0/);
    expect((await failureOf(send(readThing))).problem.code).toBe('bad_reply');
  });

  test('a 401 signs out and erases the token', async () => {
    server.answerWith(refusal(401, 'unauthorized'));
    await failureOf(send(readThing));
    expect(useSession.getState()).toMatchObject({
      status: 'signedOut',
      token: null,
    });
    await waitFor(() => expect(cleanup).toHaveBeenCalledWith('anna'));
    expect(await secureStore.read()).toBeNull();
  });

  test('a 401 for an earlier token leaves the present session alone', async () => {
    server.answerWith(refusal(401, 'unauthorized'));
    await failureOf(
      client.get('/things', { headers: { Authorization: 'Bearer old-token' } }),
    );
    expect(useSession.getState().status).toBe('signedIn');
  });

  test('a 403 is explained in either language and keeps the session', async () => {
    server.answerWith(refusal(403, 'forbidden'));
    const error = await failureOf(send(readThing));
    expect(errorText(error)).toBe('You are not allowed to do this.');
    usePreferences.setState({ language: 'pl' });
    expect(errorText(error)).toBe('Nie masz do tego uprawnień.');
    expect(useSession.getState().status).toBe('signedIn');
  });

  test('a 409 says that the slot has gone and carries the alternatives', async () => {
    const alternatives = [{ aircraftId: 'a' }];
    server.answerWith(refusal(409, 'slot_taken', { alternatives }));
    const error = await failureOf(send(post('/bookings', thing)));
    expect(errorText(error)).toMatch(/^Slot no longer available/);
    expect(error.problem.alternatives).toEqual(alternatives);
  });

  test("a proxy's error page reads as an unavailable server", async () => {
    server.answerWith({ status: 502, body: '<h1>Bad Gateway</h1>' });
    expect(errorText(await failureOf(send(readThing)))).toMatch(
      /server is unavailable/,
    );
  });
});

describe('a write', () => {
  function renderWrite(timeout?, write = post) {
    const { result } = renderHook(
      () => useWrite(body => ({ ...write('/things', thing, body), timeout })),
      { wrapper },
    );
    return body =>
      act(() => result.current.run(body).catch(error => error.problem.code));
  }
  const keys = () =>
    server.requests.map(({ headers }) => headers['idempotency-key']);

  test('times out on a stall, and a retry has the same key', async () => {
    expect(client.defaults.timeout).toBe(15_000);
    const run = renderWrite(2_000);
    server.answerWith(STALL, { body: { id: '1' } }, { body: { id: '2' } });
    expect(await run({ n: 1 })).toBe('timeout');
    expect(await run({ n: 1 })).toEqual({ id: '1' });
    expect(await run({ n: 1 })).toEqual({ id: '2' });
    const [first, retry, next] = keys();
    expect(retry).toBe(first);
    expect(next).not.toBe(first);
  });

  test('with no answer goes offline, and is then blocked', async () => {
    const run = renderWrite();
    server.answerWith(NO_ANSWER);
    expect(await run({ n: 1 })).toBe('offline');
    expect(isOnline()).toBe(false);
    expect(await run({ n: 1 })).toBe('offline');
    expect(server.requests).toHaveLength(1);
  });

  test("knows Android's timeout, which React Native reports as a network error", async () => {
    const adapter = async config => {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config, {
        responseType: '',
        responseText: 'timeout',
      });
    };
    const error = await failureOf(client.get('/things', { adapter }));
    expect(error.problem.code).toBe('timeout');
    expect(isOnline()).toBe(true);
  });

  test('that changes a value and changes it back is not taken for a repeat', async () => {
    const run = renderWrite(undefined, patch);
    server.answerWith(...Array(4).fill({ status: 504 }));
    for (const n of [1, 1, 2, 1]) {
      await run({ n });
    }
    const [first, retry, ...later] = keys();
    expect(retry).toBe(first);
    expect(new Set([first, ...later]).size).toBe(3);
  });
});

describe('stored replies', () => {
  const page = z.object({
    items: z.array(thing),
    nextCursor: z.string().nullable(),
  });

  test.each([
    ['a record', () => useRead(readThing), { id: '1' }, { id: '1' }],
    [
      'a paged list',
      () => usePagedRead(get('/things', page)),
      { items: [{ id: '1' }], nextCursor: 'x' },
      [{ id: '1' }],
    ],
  ])(
    '%s survives restarts and failed refetches, with its age',
    async (_, useIt, body, data) => {
      const launch = () => {
        queryClient.clear();
        return renderHook(() => ({ ...useIt() }), { wrapper });
      };
      server.answerWith({ body }, NO_ANSWER, NO_ANSWER);
      let app = launch();
      await waitFor(async () => expect(await storedReplies()).toHaveLength(1));
      await waitFor(() => expect(app.result.current.data).toEqual(data));
      const { dataUpdatedAt } = app.result.current;

      for (let restart = 0; restart < 2; restart++) {
        app.unmount();
        app = launch();
        await waitFor(() => expect(app.result.current.error).not.toBeNull());
        expect(app.result.current).toMatchObject({ data, dataUpdatedAt });
      }
    },
  );

  test('a list that was scrolled far keeps its first four pages', async () => {
    const { result } = renderHook(
      () => ({ ...usePagedRead(get('/things', page)) }),
      { wrapper },
    );
    const ids = ['1', '2', '3', '4', '5'];
    server.answerWith(
      ...ids.map(id => ({ body: { items: [{ id }], nextCursor: id } })),
    );
    for (const id of ids) {
      await waitFor(() => expect(result.current.data?.at(-1)).toEqual({ id }));
      if (id !== '5') {
        result.current.fetchNextPage();
      }
    }
    await waitFor(async () => {
      const { state } = JSON.parse(
        await storage.getItem((await storedReplies())[0]),
      );
      expect(state.dataUpdatedAt).toBe(result.current.dataUpdatedAt);
      expect(state.data.pages.map(({ nextCursor }) => nextCursor)).toEqual(
        ids.slice(0, 4),
      );
    });
  });

  test('none is over 1 MB, and a subject keeps its newest 40', async () => {
    cacheReply(get('/big', thing), { id: 'ż'.repeat(500_000) });
    cacheReply(get('/wallet', thing), { id: 'oldest' });
    const now = jest.spyOn(Date, 'now');
    for (let day = 1; day <= 45; day++) {
      now.mockReturnValue(2e12 + day);
      cacheReply(get('/calendar', thing, { day }), { id: 'x' });
    }
    now.mockRestore();
    await waitFor(async () => expect(await storedReplies()).toHaveLength(46));

    await pruneStoredReplies();
    const kept = (await storedReplies()).join();
    expect(await storedReplies()).toHaveLength(41);
    expect(kept).toContain('/wallet');
    expect(kept).toContain('"day":6}');
    expect(kept).not.toContain('"day":5}');
  });

  test.each([
    ['signing out', signOut],
    [
      "another member's sign-in",
      () =>
        openSession({ token: 'bob-token', user: member('bob') }, 'password'),
    ],
  ])('%s clears them, and leaves queues to their owner', async (_, change) => {
    cacheReply(readThing, { id: '1' });
    await storage.setItem(memberKey('anna', 'queue'), 'unsent');
    await waitFor(async () => expect(await storedReplies()).toHaveLength(1));

    await change();
    expect(await storedReplies()).toEqual([]);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(cleanup).toHaveBeenCalledWith('anna');
    expect(await storage.getItem(memberKey('anna', 'queue'))).toBe('unsent');
  });
});
