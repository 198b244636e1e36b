import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { Box } from '../ui/Box';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import { Frame, usePullToRefresh, type FrameProps } from './Frame';
import { ListCell } from './ListCell';
import { Pending, usableData, type Read } from './Loaded';

interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
}

type Source<Item> =
  | { query: Read<readonly Item[]> & Paging; items?: undefined }
  /** Rows from a store, or worked out from the query's data. */
  | { query?: Read<unknown> & Paging; items: readonly Item[] };

type ListScreenProps<Item> = FrameProps &
  Source<Item> & {
    /** Rows are recycled, so they should keep no state of their own. */
    renderItem(item: Item, index: number): ReactElement | null;
    /** The item's `id` by default. */
    keyOf?(item: Item): string;
    empty: EmptyStateProps;
    /** Scrolls with the list, above its first row. */
    header?: ReactNode;
  };

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingBottom: spacing.l },
});

// New rows at the top should show, not push the list up out of sight.
const FREE_SCROLL = { disabled: true };

// The phones' default. In a browser it would be twice this.
const DRAW_DISTANCE = 250;

// By default a new list draws two rows at a time, with a layout after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 12 };

const idOf = (item: unknown): string => (item as { id: string }).id;

/** A virtualised list that loads its next page as the end nears. */
export function ListScreen<Item>({
  query,
  items,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const pullToRefresh = usePullToRefresh();
  const loaded = query && usableData<unknown>(query);
  const waiting = query !== undefined && loaded === undefined;
  const rows = waiting ? [] : (items ?? (loaded as readonly Item[]));

  return (
    <Frame {...frame} query={query}>
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_ROWS}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={FREE_SCROLL}
        refreshControl={query && pullToRefresh}
        onEndReached={() =>
          query?.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })
        }
        onEndReachedThreshold={1}
        ListHeaderComponent={
          header ? (
            <Box gap="l" paddingTop="l" paddingBottom="s">
              {header}
            </Box>
          ) : null
        }
        ListEmptyComponent={
          waiting ? <Pending query={query} /> : <EmptyState {...empty} />
        }
        ListFooterComponent={
          query?.isFetchingNextPage ? (
            <Box padding="l">
              <Spinner />
            </Box>
          ) : null
        }
      />
    </Frame>
  );
}
