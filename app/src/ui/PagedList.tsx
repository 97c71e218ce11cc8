import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import type { PagedQuery } from '../state';
import { ErrorNotice } from './Notice';
import { usePullToRefresh } from './pull-to-refresh';
import { Rule } from './Rule';
import { Failed, Loading } from './states';
import { useColors } from './theme';

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, 'onViewableItemsChanged'> {
  query: PagedQuery<Item>;
  /** Shown in place of the query's items and error, such as a saved page while offline. */
  items?: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactElement;
}

// Each step of a scroll renders every mounted row again, and React skips an element that is the same.
const RULE = <Rule />;

/** Fills a `Screen` that does not scroll, and loads the next page as the end comes near. */
export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  onViewableItemsChanged,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const refreshControl = usePullToRefresh(query.refetch);
  const shown = items ?? query.data;
  const waiting = query.error ? (
    <Failed error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={shown}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <>
          {renderItem(item)}
          {RULE}
        </>
      )}
      ListHeaderComponent={
        <View>
          {header}
          {!items && query.data && <ErrorNotice error={query.error} />}
        </View>
      }
      ListEmptyComponent={shown ? empty : waiting}
      ListFooterComponent={query.hasNextPage && !query.error ? <Loading /> : undefined}
      windowSize={7}
      // Few rows and often: ten at once would stall a slow phone for as many frames.
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      onViewableItemsChanged={onViewableItemsChanged}
      onEndReached={loadMore}
      // Beyond the three screens that are drawn ahead, so that a new page's rows come one by one.
      onEndReachedThreshold={4}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.paper }}
      contentContainerStyle={{ flexGrow: 1 }}
    />
  );
}
