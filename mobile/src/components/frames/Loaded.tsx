import type { RefetchOptions } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { isRefusal, problemOf } from '../../services/ApiError';
import { errorText } from '../../translation/messages';
import { useT } from '../../translation/useT';
import { Box } from '../ui/Box';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';

/**
 * What the frames need of `useRead` or `usePagedRead`. Reading a property redraws
 * the screen whenever that changes, so read only what is shown, and never spread it.
 */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  isStale: boolean;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

/** A stored reply outlives a lost connection, but not the server's refusal. */
export const usableData = <Data,>(query: Read<Data>): Data | undefined =>
  isRefusal(query.error) ? undefined : query.data;

/** A spinner, or why the read failed and a way to try again. */
export function Pending({ query }: { query: Read<unknown> }): ReactElement {
  const t = useT();
  const { error } = query;
  if (!error) {
    return (
      <Box flexGrow={1} justifyContent="center" padding="xxl">
        <Spinner />
      </Box>
    );
  }
  return (
    <EmptyState
      icon={
        problemOf(error)?.code === 'offline'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{
        label: t('common.retry'),
        busy: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
}

interface LoadedProps<Data> {
  query: Read<Data>;
  children(data: Data): ReactNode;
}

/** Renders its children once there is data: round an edit form, or a part of a screen. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  const data = usableData(query);
  return data === undefined ? <Pending query={query} /> : children(data);
}
