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

/** Every key that may have a reply, once the start has listed them. */
const known = { keys: new Set<string>(), isListed: false };

let batch:
  { keys: string[]; values: ReturnType<typeof storage.getMany> } | undefined;

/** A screen asks for all its replies at once. They are read in one trip, and so drawn in one pass. */
async function readWithOthers(key: string): Promise<string | null> {
  if (!batch) {
    const keys: string[] = [];
    const values = Promise.resolve().then(() => {
      batch = undefined;
      return storage.getMany(keys);
    });
    batch = { keys, values };
  }
  batch.keys.push(key);
  return (await batch.values)[key] ?? null;
}

const stored = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  serialize,
  deserialize,
  refetchOnRestore: 'always',
  storage: {
    // What was never stored is asked of the server without a look at the disk.
    getItem: key =>
      known.isListed && !known.keys.has(key) ? null : readWithOthers(key),
    removeItem: key => storage.removeItem(key),
    // An oversized reply leaves the last one that fitted, with its true age.
    setItem(key, value) {
      known.keys.add(key);
      return (
        new TextEncoder().encode(value).length < MAX_VALUE_BYTES &&
        storage.setItem(key, value)
      );
    },
  },
});

export const persister: typeof stored = {
  ...stored,
  persisterFn: (fetchReply, context, query) =>
    stored.persisterFn(
      async () => {
        // A reply that is at hand is drawn first, and asked for again afterwards.
        if (query.state.data !== undefined) {
          await new Promise<void>(resolve => setTimeout(resolve));
        }
        return fetchReply(context);
      },
      context,
      query,
    ),
};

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
    known.keys.add(key);
  }
  known.isListed = true;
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
