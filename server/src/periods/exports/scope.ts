import type { Days } from '../../store/invoice-tallies';
import type { InvoiceScope } from '../../store/invoices/exports';
import type { Tables } from '../../store/store';

/** What a spreadsheet covers. */
export type Scope = { period: string } | { days: Days };

/** Invoices have no index by day, so the tallies say where to look. */
export const invoicesIn = async (store: Tables, scope: Scope): Promise<InvoiceScope> =>
  'period' in scope
    ? scope
    : { ...scope, positions: await store.invoiceTallies.positionsOf(scope.days, {}) };
