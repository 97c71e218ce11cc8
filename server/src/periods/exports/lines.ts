import { LINE_COLUMNS, lineRows, type LineRow } from '@einvoice/core/spreadsheets/lines';
import { csv } from '../../spreadsheets/csv';
import type { Tables } from '../../store/store';
import { invoicesIn, type Scope } from './scope';

async function* rowsIn(store: Tables, scope: Scope): AsyncIterable<LineRow> {
  for await (const invoice of store.invoiceExports.streamItemised(await invoicesIn(store, scope))) {
    yield* lineRows(invoice);
  }
}

export const linesCsv = (store: Tables, scope: Scope): AsyncIterable<string> =>
  csv(LINE_COLUMNS, rowsIn(store, scope));
