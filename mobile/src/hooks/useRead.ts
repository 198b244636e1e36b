import type { Page } from '@flight-school/domain/fields';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { send, type Call } from '../services/api';
import { keyOf, queryClient } from '../services/queryClient';
import { persister } from '../services/queryStorage';
import { useOnline } from '../store/connection';

interface ReadOptions {
  enabled?: boolean;
  /** False keeps the reply off the device, as for a search. */
  persist?: boolean;
  /** Shows the last reply while one for other parameters loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

function settingsFrom({
  persist = true,
  keepPrevious,
  ...rest
}: ReadOptions): object {
  return {
    ...rest,
    persister: persist ? persister.persisterFn : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** A refresh that changes nothing draws nothing, so going offline must, to show the true age. */
export function useAgeWhenOffline(): void {
  useOnline();
}

/** The stored reply at once, then the server's. */
export function useRead<Reply>(
  call: Call<Reply>,
  options: ReadOptions = {},
): UseQueryResult<Reply> {
  useAgeWhenOffline();
  return useQuery({
    queryKey: keyOf(call),
    queryFn: ({ signal }) => send(call, { signal }),
    ...settingsFrom(options),
  });
}

/** Fills the cache ahead of need, so that a screen opens at once and offline. */
export function prefetch<Reply>(
  call: Call<Reply>,
  options: ReadOptions = {},
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: keyOf(call),
    queryFn: ({ signal }) => send(call, { signal }),
    ...settingsFrom(options),
  });
}

export type PagedRead<Item> = UseInfiniteQueryResult<Item[]>;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(page => page.items);

/** A list that the server pages. `data` holds every item loaded so far. */
export function usePagedRead<Item>(
  call: Call<Page<Item>>,
  options: ReadOptions = {},
): PagedRead<Item> {
  useAgeWhenOffline();
  return useInfiniteQuery({
    queryKey: [...keyOf(call), 'pages'],
    queryFn: ({ signal, pageParam }) =>
      send(
        { ...call, params: { ...call.params, cursor: pageParam } },
        { signal },
      ),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: allItems<Item>,
    ...settingsFrom(options),
  });
}
