import {
  AMOUNT_PARTS,
  type AmountPart,
  type ImportChoices,
  type OrderFile,
} from '@einvoice/core/api/order-file';
import { shorten } from '@einvoice/core/imports/row-errors';
import { asTitle, isSummary, tidyCell } from '../spreadsheets/cells';
import { columnsOf } from './columns';
import type { Layout } from './layouts/layout';
import { guessMapping, isUsable, mapped, type Mapping } from './layouts/mapped';
import { own } from './layouts/own';
import type { Reading, ReadingJob } from './job';
import { standingOf } from './orders/words';
import { headerHash, type Table } from './recognition';

/** How a table is to be read, as far as its user has said. */
interface Plan extends Reading {
  /** Null until its columns are known. */
  layout: Layout | null;
}

const SAMPLES = 3;

/** A seller may add these columns of our template to a platform's export, which lacks them. */
const ADDABLE = [
  'buyerTaxId',
  'buyerName',
  'buyerEmail',
  'carrierCode',
  'donationCode',
  'customsClearance',
  'zeroTaxReason',
] as const;

function withAddable(layout: Layout): Layout {
  const titles = { ...layout.titles };
  const fields = titles.orderTaxType ? ADDABLE : ([...ADDABLE, 'taxType'] as const);
  for (const field of fields)
    titles[field] = [...(titles[field] ?? []), ...(own.titles[field] ?? [])];
  return { ...layout, titles };
}

function sampleColumns({ header, rows }: Table): OrderFile['columns'] {
  const orders = rows.filter(({ cells }) => !isSummary(cells, header.cells));
  const titles = header.cells.map(asTitle);
  return titles.flatMap((title, at) => {
    if (!title || titles.indexOf(title) < at) return [];
    const values = new Set(orders.flatMap(({ cells }) => tidyCell(cells[at] ?? '') || []));
    return { title, samples: [...values].slice(0, SAMPLES).map((value) => shorten(value)) };
  });
}

function partsOf({ header }: Table, { titles, statesInvoice }: Layout): AmountPart[] {
  const fields = columnsOf(header.cells, titles).map(({ field }) => field);
  return statesInvoice ? [] : AMOUNT_PARTS.filter((part) => fields.includes(part));
}

function describe(table: Table, layout: Layout, { amounts, columns }: ImportChoices): OrderFile {
  const parts = partsOf(table, layout);
  const chosen = parts.filter((part) => (amounts ?? layout.suggested ?? parts).includes(part));
  return {
    layout: layout.name,
    needs: parts.length > 0 && !amounts ? 'amounts' : null,
    columns: sampleColumns(table),
    amounts: parts.map((part) => ({ part, sum: 0 })),
    choices: { ...(columns && { columns }), ...(parts.length > 0 && { amounts: chosen }) },
  };
}

/** A status may go by another title, and without it cancelled orders would be invoiced. */
function suggestMapping(table: Table): Mapping {
  const guessed = guessMapping(table.header.cells);
  const status = sampleColumns(table).find(
    ({ title, samples }) =>
      /^(訂單|交易)(類型|狀[態況])/.test(title) &&
      samples.some((sample) => standingOf(sample.toUpperCase()) !== 'unknown_status'),
  );
  return { ...(status && { status: status.title }), ...guessed };
}

function planMapping(table: Table, { choices, remembered }: ReadingJob): Plan {
  const kind = headerHash(table.header);
  // The amounts that were chosen for other columns say nothing about these.
  const said = choices.columns ? choices : { ...remembered.get(kind), ...choices };
  const columns = said.columns ?? suggestMapping(table);
  if (said.columns && isUsable(columns, table.header.cells)) {
    const layout = mapped(columns);
    return { layout, kind, file: describe(table, layout, said) };
  }
  return {
    layout: null,
    kind,
    file: { ...describe(table, mapped({}), { columns }), needs: 'columns' },
  };
}

export function planReading(table: Table, job: ReadingJob): Plan {
  if (!table.layout) return planMapping(table, job);
  const layout = table.layout === own ? own : withAddable(table.layout);
  const parts = partsOf(table, layout);
  // An export that comes with a further part is asked about again.
  const kind = parts.length > 0 ? [layout.name, ...parts].join(' ') : null;
  const amounts = job.choices.amounts ?? job.remembered.get(kind ?? '')?.amounts;
  return { layout, kind, file: describe(table, layout, { amounts }) };
}
