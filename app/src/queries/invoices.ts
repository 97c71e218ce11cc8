import type { Invoice, InvoiceSummary, SoldItem } from '@einvoice/core/api/invoice';
import type { Page } from '@einvoice/core/api/page';
import type { Takings } from '@einvoice/core/api/takings';
import type { VoidRequest } from '@einvoice/core/api/terms';
import type { ScannedProof } from '@einvoice/core/invoices/proof-barcode';
import {
  keepPreviousData,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isDefinite } from '../backend/errors';
import { useOwedReissues } from '../state/owed-reissues';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';

const INVOICE_POLL_MS = 2_000;
const TAKINGS_POLL_MS = 5_000;

const invoiceKey = (id: string): QueryKey => ['invoice', id];

/** Follows the invoice, so that a verdict or another till's void shows by itself. */
export const useInvoice = (
  id: string,
  refetchInterval = INVOICE_POLL_MS,
): UseQueryResult<Invoice> =>
  useServerQuery(invoiceKey(id), (backend) => backend.getInvoice({ id }), { refetchInterval });

/** Lets `useInvoice` show a write's reply at once. */
export function useCacheInvoice(): (invoice: Invoice) => void {
  const queryClient = useQueryClient();
  return (invoice) => void queryClient.setQueryData(invoiceKey(invoice.id), invoice);
}

export const useTodaysTakings = (): UseQueryResult<Takings> =>
  useServerQuery(['takings'], (backend) => backend.getTakings({}), {
    refetchInterval: TAKINGS_POLL_MS,
  });

export const useSoldItems = (q: string, limit?: number): UseQueryResult<Page<SoldItem>> =>
  useServerQuery(
    ['sold-items', q, limit],
    (backend) => backend.listSoldItems({ query: { q, limit } }),
    {
      placeholderData: keepPreviousData,
    },
  );

/** Gives the function that looks up the invoice of a scanned proof. */
export function useFindInvoice(): (proof: ScannedProof) => Promise<InvoiceSummary | undefined> {
  const backend = useBackend();
  return async ({ number, period }) => {
    const { items } = await backend.listInvoices({ query: { q: number, period } });
    return items.find((invoice) => invoice.number === number);
  };
}

export function useCorrectInvoice(
  id: string,
  how: 'void' | 'reissue' | 'annul',
  onDone: (corrected: Invoice) => void,
): Action<VoidRequest> {
  const backend = useBackend();
  const cacheInvoice = useCacheInvoice();
  const owed = useOwedReissues();

  /** The reissue is noted first, since the void may happen without our ever hearing of it. */
  async function voidToReissue(body: VoidRequest, key: string): Promise<Invoice> {
    // A refusal answers this try, and says nothing about an earlier one.
    const isFirstTry = !owed.store.getState().ids.includes(id);
    await owed.add(id);
    return backend.voidInvoice({ id, body, key }).catch(async (error: unknown) => {
      if (isFirstTry && isDefinite(error)) await owed.drop(id);
      throw error;
    });
  }

  return useAction(
    how === 'reissue' ? voidToReissue : (body, key) => backend[`${how}Invoice`]({ id, body, key }),
    (corrected) => {
      cacheInvoice(corrected);
      onDone(corrected);
    },
  );
}
