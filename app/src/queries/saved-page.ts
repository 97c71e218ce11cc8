import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { DEFAULT_PAGE_SIZE } from '@einvoice/core/api/page';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { readJson, useReachable } from '../state';
import { useSellerStorage } from '../state/per-seller';
import type { LiveList } from './invoice-list';

const STORED_AS = 'last-page';
/** A server that is well answers sooner, so that old rows do not flash by at every launch. */
const PATIENCE_MS = 400;

interface SavedPage {
  items: InvoiceSummary[];
  /** When the rows were read, by the server's clock. */
  asOf: string;
}

export interface OldRows extends SavedPage {
  cause: 'offline' | 'waiting';
}

function useOverdue(pending: boolean): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(pending), pending ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [pending]);
  return pending && overdue;
}

/**
 * Saves the first page of `list` as it changes. While the server is away, or slow to give that page,
 * gives the rows that were last read.
 */
export function useSavedPage(list: LiveList | null): OldRows | null {
  const storage = useSellerStorage();
  const offline = !useReachable();
  const waiting = useOverdue(list?.query.isPending ?? false);
  const [items, asOf] = [list?.query.data, list?.readAt];

  useEffect(() => {
    if (!items || !asOf) return;
    const page: SavedPage = { items: items.slice(0, DEFAULT_PAGE_SIZE), asOf };
    // If this fails, the page saved before stays, with its own time.
    storage.set(STORED_AS, JSON.stringify(page)).catch(() => {});
  }, [storage, items, asOf]);

  const saved = useQuery({
    queryKey: [STORED_AS],
    queryFn: () => readJson<SavedPage>(storage, STORED_AS),
    enabled: offline || waiting,
  });
  const page = items && asOf ? { items, asOf } : saved.data;
  if (!page || !(offline || waiting)) return null;
  return { ...page, cause: offline ? 'offline' : 'waiting' };
}
