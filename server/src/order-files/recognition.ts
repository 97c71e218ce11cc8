import { hash } from 'node:crypto';
import { RESULT_TITLES } from '@einvoice/core/imports/template';
import { tidyMoney, tidyTitle } from '../spreadsheets/cells';
import { badFile, isFilled, type Row, type Sheet } from '../spreadsheets/sheet';
import { topRows } from '../spreadsheets/top-rows';
import { columnsOf, goesBy } from './columns';
import { amego } from './layouts/amego';
import { ecpay } from './layouts/ecpay';
import { ezpay, EZPAY_HEADER, ezpayColumns, isEzpayStart } from './layouts/ezpay';
import type { Layout } from './layouts/layout';
import { guessMapping } from './layouts/mapped';
import { momo } from './layouts/momo';
import { own } from './layouts/own';
import { shopee } from './layouts/shopee';
import { shopline } from './layouts/shopline';

/** Where in a file the orders are. */
export interface Table {
  sheet: Sheet;
  header: Row;
  /** Null if its columns must be mapped. */
  layout: Layout | null;
  /** The first few below the header. */
  rows: Row[];
}

const LAYOUTS = [ecpay, amego, shopee, shopline, momo, own];

/** The same for two headers with the same titles, in whatever order. */
export const headerHash = ({ cells }: Pick<Row, 'cells'>): string =>
  hash('sha256', cells.map(tidyTitle).filter(Boolean).sort().join('\n'));

const RESULT_HASH = headerHash({ cells: Object.values(RESULT_TITLES) });

/** Any shop's export may have our four required titles. Its 運費 or 統編 must not be passed over. */
function saysMoreThanOurs(header: string[]): boolean {
  const ours = columnsOf(header, own.titles);
  const others = guessMapping(header.filter((_, at) => !ours.some((column) => column.at === at)));
  return Object.keys(others).some((field) => !ours.some((column) => column.field === field));
}

function layoutOf(header: string[]): Layout | null {
  const titles = header.map(tidyTitle);
  const layout = LAYOUTS.find(({ signs }) => signs.every((sign) => titles.some(goesBy(sign))));
  return !layout || (layout === own && saysMoreThanOurs(header)) ? null : layout;
}

/** How much a row looks like a header. A row of orders must not pass for one, or it would be lost. */
function likeness({ header: { cells }, layout }: Table): number {
  if (layout) return Number.MAX_SAFE_INTEGER;
  const titles = cells.filter(isFilled);
  const known = Object.keys(guessMapping(titles)).length;
  const hasFigure = titles.some((title) => /^-?[\d.]+$/.test(tidyMoney(title)));
  return titles.length < 2 || (hasFigure && known < 2) ? 0 : known * 1000 + titles.length;
}

/** Of equals, the first. */
function likeliest(tables: Table[]): Table | undefined {
  const scores = tables.map(likeness);
  return tables[scores.indexOf(Math.max(1, ...scores))];
}

function asEzpayRow({ number, cells, flaws }: Row): Row {
  const row = { number, cells: EZPAY_HEADER.map(() => ''), flaws: flaws && ({} as typeof flaws) };
  for (const [from, to] of ezpayColumns(cells).entries()) {
    if (to < 0) continue;
    if (to < row.cells.length) row.cells[to] = cells[from] ?? '';
    else if (cells[from]?.trim()) row.cells.push(cells[from]);
    if (row.flaws) row.flaws[to] = flaws?.[from];
  }
  return row;
}

function ezpayTable({ name, rows }: Sheet, top: Row[], { number }: Row): Table {
  return {
    sheet: {
      name,
      async *rows() {
        for await (const row of rows()) yield asEzpayRow(row);
      },
    },
    header: { number: number - 1, cells: EZPAY_HEADER },
    layout: ezpay,
    rows: top.filter((row) => row.number >= number).map(asEzpayRow),
  };
}

async function tableIn(sheet: Sheet): Promise<Table | undefined> {
  const top = await topRows(sheet);
  const tables: Table[] = [];
  for (const [at, header] of top.entries()) {
    // Mapped like any other file, it would give invoices without their goods, tax IDs and carriers.
    if (headerHash(header) === RESULT_HASH) throw badFile('own_result');
    if (isEzpayStart(header.cells)) return ezpayTable(sheet, top, header);
    const table = { sheet, header, layout: layoutOf(header.cells), rows: top.slice(at + 1) };
    if (table.layout) return table;
    tables.push(table);
  }
  return likeliest(tables);
}

export async function findTable(sheets: Sheet[]): Promise<Table> {
  const tables: Table[] = [];
  for (const sheet of sheets) {
    const table = await tableIn(sheet);
    if (table?.layout && sheet.name === null) return table;
    if (table) tables.push(table);
  }
  const best = likeliest(tables);
  if (!best) throw badFile('no_header');
  const isAlike = ({ layout, header }: Table): boolean =>
    layout !== null || headerHash(header) === headerHash(best.header);
  const [table = best, second] = tables.filter((each) => isAlike(each) && each.rows.length > 0);
  // Reading only one would leave orders out in silence, and in two a row's number names no row.
  if (second) throw badFile('several_sheets', table.sheet.name ?? '', second.sheet.name ?? '');
  return table;
}
