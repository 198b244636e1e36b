import { addToGroup } from '@flight-school/domain/lists';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';
import { keysUnder, MAX_VALUE_BYTES, storage } from '../platform/storage';
import { useSession } from '../store/session';

const PREFIX = 'cache';
const KEPT_PER_SUBJECT = 40;
const KEPT_PAGES = 4;

/** A restored list is read again page by page, so a long scroll must not stay for ever. */
function shortened(query: PersistedQuery): PersistedQuery {
  if (query.queryKey.at(-1) !== 'pages') {
    return query;
  }
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = {
    pages: pages.slice(0, KEPT_PAGES),
    pageParams: pageParams.slice(0, KEPT_PAGES),
  };
  return { ...query, state: { ...query.state, data } };
}

const readerOf = ({ queryKey }: PersistedQuery): string | undefined =>
  queryKey[0] === '/school' ? undefined : useSession.getState().user?.id;

const serialize = (query: PersistedQuery): string =>
  JSON.stringify({ ...shortened(query), readerId: readerOf(query) });

/** Another browser tab may have stored the reply for another member. */
function deserialize(json: string): PersistedQuery {
  const query: PersistedQuery & { readerId?: string } = JSON.parse(json);
  const readerId = readerOf(query);
  const isForeign = readerId && query.readerId && query.readerId !== readerId;
  return isForeign ? { ...query, buster: 'foreign' } : query;
}

export const persister = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  serialize,
  deserialize,
  refetchOnRestore: 'always',
  storage: {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    // An oversized reply leaves the last one that fitted, with its true age.
    setItem: (key, value) =>
      new TextEncoder().encode(value).length < MAX_VALUE_BYTES &&
      storage.setItem(key, value),
  },
});

/** The `bookings` of `/bookings/42`, or the `staff/users` of `/staff/users/7`. */
const subjectOf = (key: string): string =>
  /"\/((?:staff\/)?[^/"]+)/.exec(key)?.[1] ?? key;

const savedAt = (value: string | null | undefined): number =>
  value ? (JSON.parse(value) as PersistedQuery).state.dataUpdatedAt : 0;

/** Keeps the newest replies of each subject, so that one cannot push out another. */
export async function pruneStoredReplies(): Promise<void> {
  const bySubject = new Map<string, string[]>();
  for (const key of await keysUnder(PREFIX)) {
    addToGroup(bySubject, subjectOf(key), key);
  }
  for (const keys of bySubject.values()) {
    if (keys.length > KEPT_PER_SUBJECT) {
      const values = await storage.getMany(keys);
      const newestFirst = keys
        .map(key => ({ key, at: savedAt(values[key]) }))
        .sort((a, b) => b.at - a.at);
      await storage.removeMany(
        newestFirst.slice(KEPT_PER_SUBJECT).map(({ key }) => key),
      );
    }
  }
}

export async function eraseStoredReplies(exceptSubject: string): Promise<void> {
  const keys = await keysUnder(PREFIX);
  await storage.removeMany(
    keys.filter(key => subjectOf(key) !== exceptSubject),
  );
}
