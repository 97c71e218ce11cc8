import type { AnnulRequest, Invoice, InvoiceVersion } from '@einvoice/core/api/invoice';
import { useCacheInvoice } from './invoices';
import { useBackend, usePagedQuery, type PagedQuery } from './server-query';

/** They never change, so they are read again only after another correction. */
export const useEarlierVersions = ({ id, version }: Invoice): PagedQuery<InvoiceVersion> =>
  usePagedQuery(
    ['invoice-versions', id, version],
    (backend, cursor) => backend.listInvoiceVersions({ id, query: { cursor } }),
    { refetchInterval: false, staleTime: 'static' },
  );

export function useCorrectContent(id: string): (body: AnnulRequest, key: string) => Promise<void> {
  const backend = useBackend();
  const cacheInvoice = useCacheInvoice();
  return async (body, key) => cacheInvoice(await backend.annulInvoice({ id, body, key }));
}
