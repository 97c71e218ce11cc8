import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { useServerQuery } from './server-query';

/** Batches and alerts name only numbers. Without a period, it is the newest with this number. */
export const useNumberedInvoice = (number: string, period?: string): InvoiceSummary | undefined =>
  useServerQuery(['numbered-invoice', number, period], (backend) =>
    backend.listInvoices({ query: { number, period, limit: 1 } }),
  ).data?.items[0];
