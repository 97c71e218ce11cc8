import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { DEFAULT_PAGE_SIZE } from '@einvoice/core/api/page';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readJson, useHealth, useReachable, useStores, type PagedQuery } from '../../state';

const STORED_AS = 'last-page';

export interface SavedPage {
  items: InvoiceSummary[];
  /** By the server's clock. */
  asOf: string;
}

/** Saves the first page of `list` as it changes. Gives the saved page while the server is away. */
export function useSavedPage(list: PagedQuery<InvoiceSummary> | null): SavedPage | null {
  const { storage } = useStores();
  const { serverTime: asOf } = useHealth();
  const reachable = useReachable();
  const current = useIsFocused() && list?.isSuccess ? list.data : undefined;

  useEffect(() => {
    if (!current) return;
    const page: SavedPage = { items: current.slice(0, DEFAULT_PAGE_SIZE), asOf };
    void storage.set(STORED_AS, JSON.stringify(page));
  }, [storage, current, asOf]);

  const saved = useQuery({
    queryKey: [STORED_AS],
    queryFn: () => readJson<SavedPage>(storage, STORED_AS),
    enabled: !reachable,
  });
  return reachable ? null : (saved.data ?? null);
}
