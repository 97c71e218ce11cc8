import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { usePullToRefresh } from './pull-to-refresh';
import { Rule } from './Rule';
import { Stack } from './Stack';
import { Awaiting } from './states';
import { useColors } from './theme';

type Paging = 'hasNextPage' | 'fetchNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError';

/** A list that arrives whole has no paging. */
interface ListQuery<Item> extends Partial<Pick<UseInfiniteQueryResult, Paging>> {
  data: Item[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<LegendListProps<Item>, 'onFirstVisibleItemChanged'> {
  query: ListQuery<Item>;
  /** Shown in place of the query's items and error, such as a saved page while offline. */
  items?: Item[];
  keyOf: (item: Item) => string;
  /** A row that scrolls away is used again for another item. One that has state needs a `key`. */
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty: ReactElement;
  ref?: Ref<LegendListRef>;
}

/** Points. At two screens a second, it covers a pause of a third of a second. */
const DRAWN_AHEAD = 500;

const NONE: never[] = [];

// React skips an element that is the same as last time.
const RULE = <Rule />;

/** Fills a `Screen` that does not scroll, and loads the next page as the end comes near. */
export function PagedList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  onFirstVisibleItemChanged,
  ref,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const words = useWords();
  const refreshControl = usePullToRefresh(query.refetch);
  const shown = items ?? query.data;

  async function loadMore(): Promise<void> {
    if (query.hasNextPage && !query.isFetchingNextPage) await query.fetchNextPage?.();
  }

  // If its height changed as a page arrives, the list would ask for another at once.
  const footer =
    query.hasNextPage && !items ? (
      <Stack padding="lg">
        {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
        <Button label={words.loadMore} busy={query.isFetchingNextPage} onPress={loadMore} />
      </Stack>
    ) : null;

  return (
    <LegendList
      ref={ref}
      recycleItems
      showImmediately
      drawDistance={DRAWN_AHEAD}
      data={shown ?? NONE}
      keyExtractor={keyOf}
      extraData={renderItem}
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
      ListEmptyComponent={shown ? empty : <Awaiting query={query} />}
      ListFooterComponent={footer}
      onFirstVisibleItemChanged={onFirstVisibleItemChanged}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1, backgroundColor: colors.paper }}
      // A column in a browser too, so that the empty state can fill it.
      contentContainerStyle={{ display: 'flex', flexDirection: 'column', flexGrow: 1 }}
    />
  );
}
