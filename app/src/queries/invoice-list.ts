import type { InvoiceQuery, InvoiceSummary } from '@einvoice/core/api/invoice';
import { DEFAULT_PAGE_SIZE, type Page } from '@einvoice/core/api/page';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServerClock } from './health';
import { usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

const POLL_MS = 3_000;

type DatedPage = Page<InvoiceSummary> & { readAt: string };
type Pages = InfiniteData<DatedPage, string | undefined>;

export interface LiveList {
  query: PagedQuery<InvoiceSummary>;
  /** When the first page was read, by the server's clock. No row is older. */
  readAt: string | undefined;
  onFirstVisibleItemChanged: (first: { index: number }) => void;
}

const firstPages = ({ pages, pageParams }: Pages): Pages => ({
  pages: pages.slice(0, 2),
  pageParams: pageParams.slice(0, 2),
});

function withFreshRows(loaded: Pages, rows: InvoiceSummary[]): Pages {
  const fresh = new Map(rows.map((row) => [row.id, row]));
  const pages = loaded.pages.map((page) =>
    page.items.some(({ id }) => fresh.has(id))
      ? { ...page, items: page.items.map((row) => fresh.get(row.id) ?? row) }
      : page,
  );
  return { ...loaded, pages };
}

/**
 * A list that stays current at the same cost however far it is scrolled. Near the top it keeps and
 * polls two pages. Further down the pages stay put, and only the rows in view are read again.
 */
export function useInvoiceList(filter: InvoiceQuery): LiveList {
  const queries = useQueryClient();
  const serverNow = useServerClock();
  const [pageInView, setPageInView] = useState(0);
  const queryKey = ['invoices', filter];
  const shown = queries.getQueryData<Pages>(queryKey);
  const cursor = shown?.pageParams[pageInView];
  const nearTop = !cursor;
  const update = (change: (loaded: Pages) => Pages): unknown =>
    queries.setQueryData<Pages>(queryKey, (loaded) => loaded && change(loaded));

  const dropFarPages = useEffectEvent(() => update(firstPages));
  useEffect(() => {
    if (nearTop) dropFarPages();
  }, [nearTop]);

  const query = usePagedQuery(
    queryKey,
    async (backend, from): Promise<DatedPage> => {
      const [page, now] = await Promise.all([
        backend.listInvoices({ query: { ...filter, cursor: from } }),
        serverNow(),
      ]);
      return { ...page, readAt: now.toISOString() };
    },
    {
      gcTime: 0,
      refetchInterval: nearTop && POLL_MS,
      staleTime: nearTop ? 0 : 'static',
    },
  );

  const { refetch: readRowsInView } = useServerQuery(
    ['invoices-in-view', filter, cursor],
    async (backend) => {
      const { items } = await backend.listInvoices({
        query: { ...filter, cursor, limit: 2 * DEFAULT_PAGE_SIZE },
      });
      update((loaded) => withFreshRows(loaded, items));
      return null;
    },
    // Fresh to begin with, so that pages which are only scrolled past cost nothing.
    {
      enabled: useIsFocused() && !nearTop,
      // So that it hears of a write on a screen above, and reads again as soon as that closes.
      subscribed: true,
      initialData: null,
      staleTime: POLL_MS,
      refetchInterval: POLL_MS,
      gcTime: 0,
    },
  );

  return {
    query: nearTop ? query : { ...query, refetch: () => readRowsInView().then(() => query) },
    readAt: shown?.pages[0]?.readAt,
    onFirstVisibleItemChanged: ({ index }) => setPageInView(Math.floor(index / DEFAULT_PAGE_SIZE)),
  };
}
