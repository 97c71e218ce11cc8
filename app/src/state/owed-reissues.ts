import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { createStore, type StoreApi } from 'zustand';
import { perSeller } from './per-seller';

type OwedReissues = StoreApi<{ invoices: InvoiceSummary[] }>;

/** Invoices whose "Void and reissue" was answered only after the cashier had gone on to something else. */
export const useOwedReissues = perSeller((): OwedReissues => createStore(() => ({ invoices: [] })));

export const oweReissue = (owed: OwedReissues, invoice: InvoiceSummary): void =>
  owed.setState(({ invoices }) => ({ invoices: [...invoices, invoice] }));

export const dropOwedReissue = (owed: OwedReissues, id: string): void =>
  owed.setState(({ invoices }) => ({ invoices: invoices.filter((other) => other.id !== id) }));
