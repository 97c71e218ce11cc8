import { ALLOWANCE_COLUMNS, INVOICE_COLUMNS } from '@einvoice/core/spreadsheets/documents';
import { csv } from '../../spreadsheets/csv';
import type { Tables } from '../../store/store';
import { invoicesIn, type Scope } from './scope';

export async function* invoicesCsv(store: Tables, scope: Scope): AsyncIterable<string> {
  const invoices = await invoicesIn(store, scope);
  yield* csv(INVOICE_COLUMNS, store.invoiceExports.stream(invoices, { withFirstItem: true }));
}

export const allowancesCsv = (store: Tables, scope: Scope): AsyncIterable<string> =>
  csv(ALLOWANCE_COLUMNS, store.allowances.stream(scope));
