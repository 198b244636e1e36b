import {
  notifyManager,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Call } from './api';
import { eraseStoredReplies, persister } from './queryStorage';

// Each query would tell its screen in a task of its own, and cause a render of its own.
const notices: (() => void)[] = [];
notifyManager.setScheduler(notice => {
  if (notices.push(notice) === 1) {
    setTimeout(() => notices.splice(0).forEach(tell => tell()));
  }
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // A paused query would never restore its stored reply.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const keyOf = ({ url, params }: Call<unknown>): QueryKey => [
  url,
  params ?? {},
];

/** Reads again whatever is on screen under these paths, or under any path. */
export function refreshReads(paths?: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      paths?.some(path => `${queryKey[0]}/`.startsWith(`${path}/`)) ?? true,
  });
}

export const cachedReply = <Reply>(call: Call<Reply>): Reply | undefined =>
  queryClient.getQueryData<Reply>(keyOf(call));

/** Shows a record that a write returned, without waiting to read it again. */
export function cacheReply<Reply>(call: Call<Reply>, reply: Reply): void {
  queryClient.setQueryData<Reply>(keyOf(call), reply);
  persister.persistQueryByKey(keyOf(call), queryClient).catch(console.warn);
}

/** Forgets everything but the school's public settings. */
export async function clearCache(): Promise<void> {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== '/school',
  });
  await eraseStoredReplies('school');
}
