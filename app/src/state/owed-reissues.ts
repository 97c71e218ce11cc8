import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { createStore, type StoreApi } from 'zustand';
import { perSeller } from './per-seller';

type OwedReissues = StoreApi<{ invoices: InvoiceSummary[] }>;

/**
 * Invoices whose "Void and reissue" did not lead on to the form. Either the answer came after its
 * dialog was closed, or none came, and the invoice is here as it was before.
 */
export const useOwedReissues = perSeller((): OwedReissues => createStore(() => ({ invoices: [] })));

export const dropOwedReissue = (owed: OwedReissues, id: string): void =>
  owed.setState(({ invoices }) => ({ invoices: invoices.filter((other) => other.id !== id) }));

export function oweReissue(owed: OwedReissues, invoice: InvoiceSummary): void {
  dropOwedReissue(owed, invoice.id);
  owed.setState(({ invoices }) => ({ invoices: [...invoices, invoice] }));
}
