import type { Page } from '@einvoice/core/api/page';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import { useSession } from '../state';

export const useBackend = (): Backend => useSession().backend;

/** Rests while its screen is covered, and refreshes when it comes back. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  read: (backend: Backend) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const backend = useBackend();
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn: () => read(backend), subscribed, ...options });
}

/** For a list that is needed whole. */
export async function readAllPages<Item>(
  read: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await read(cursor);
  return nextCursor ? [...items, ...(await readAllPages(read, nextCursor))] : items;
}

/** Its data is the items of all pages so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const POLL_MS_PER_PAGE = 5_000;

interface PagedOptions {
  refetchInterval?: number | false;
  gcTime?: number;
  staleTime?: number | 'static';
}

const allItems = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap((page) => page.items);

/** Follows the list, so that a verdict or another till's work shows by itself. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  read: (backend: Backend, cursor: string | undefined) => Promise<Page<Item>>,
  options?: PagedOptions,
): PagedQuery<Item> {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(backend, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
    // Still subscribed while covered, so that its pages are there to come back to.
    enabled: useIsFocused(),
    // A refresh reads every loaded page, so a longer list is read less often.
    refetchInterval: ({ state }) => POLL_MS_PER_PAGE * (state.data?.pages.length ?? 1),
    ...options,
  });
}
