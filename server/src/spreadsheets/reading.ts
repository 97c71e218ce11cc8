import { extname } from 'node:path';
import { tidyFigure } from '@einvoice/core/money';
import { invalidField } from '@einvoice/core/refusal';
import { tidyCode } from '@einvoice/core/text';
import { Piscina } from 'piscina';
import type { Grid } from './spreadsheet-worker';

// It lies beside this module, in source and bundle alike.
const WORKER = new URL(`spreadsheet-worker${extname(import.meta.url)}`, import.meta.url);
const READ_WITHIN_MS = 30_000;

/** A thread with limits of its own, since a small workbook can describe billions of empty cells. */
const worker = new Piscina<Buffer, Grid[]>({
  filename: WORKER.href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5000,
  resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 96 },
});

async function readGrids(file: Buffer): Promise<Grid[]> {
  try {
    return await worker.run(file, { signal: AbortSignal.timeout(READ_WITHIN_MS) });
  } catch (error) {
    const advice = 'Cannot be read. Save it as XLSX without a password, or as CSV in UTF-8.';
    throw invalidField('file', 'invalid_format', `${advice} ${(error as Error).message}`);
  }
}

export interface SheetRow<Field extends string> {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Only those whose column the file has, from left to right. */
  cells: Partial<Record<Field, string>>;
  /** Whether a comma seems to have cut a cell in two, as it does an unquoted 1,200. */
  isShifted: boolean;
}

/** `售價（含稅）*` is `售價`. */
const tidyTitle = (title: string): string =>
  tidyCode(title).replace(/\((含稅|元|必填|選填|NT\$)\)|[\s_*]/g, '');

/** Spreadsheets keep a cell as text by writing '0123 or ="0123". */
const tidyCell = (cell: string): string =>
  cell
    .trim()
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/^'(?=[\d.=+@-])/, '')
    .replace(/^="(.*)"$/, '$1');

/** `NT$1,200` and `1200元` are `1200`. */
export const tidyMoney = (cell: string): string =>
  tidyFigure(tidyCode(cell).replace(/^(NT\$|NTD|TWD|\$)|(元|NTD|TWD)$/g, ''));

const TOTALS_ROW = /^(合計|總計|小計|(sub|grand )?total)[:：]?$/i;

function rowsBelow<Field extends string>(
  grid: Grid,
  top: number,
  columns: [Field, number][],
): SheetRow<Field>[] {
  const header = grid[top] ?? [];
  return grid.flatMap((raw, index) => {
    const cells = raw.map(tidyCell);
    if (index <= top || !cells.some(Boolean) || raw.join() === header.join()) return [];
    if (TOTALS_ROW.test(cells.find(Boolean) ?? '')) return [];
    const isShifted =
      cells.slice(header.length).some(Boolean) ||
      (cells.length > header.length && /(^|\n)\D{0,3}\d{1,3}\n\d{3}\b/.test(cells.join('\n')));
    const named = Object.fromEntries(columns.map(([field, at]) => [field, cells[at] ?? '']));
    return { row: index + 1, cells: named as SheetRow<Field>['cells'], isShifted };
  });
}

/**
 * The rows of a CSV or XLSX file, below the first header that has the required columns. Each field
 * has the titles by which its column may go, the preferred one first.
 */
export async function readSheet<Field extends string>(
  file: Buffer,
  titles: Record<Field, string[]>,
  required: Field[],
): Promise<SheetRow<Field>[]> {
  const fields = Object.keys(titles) as Field[];
  const known = new Map(fields.map((field) => [field, titles[field].map(tidyTitle)]));
  for (const grid of await readGrids(file)) {
    for (const [top, row] of grid.slice(0, 100).entries()) {
      const header = row.map(tidyTitle);
      const columns = [...known].flatMap(([field, names]): [Field, number][] => {
        const name = names.find((each) => header.includes(each));
        return name ? [[field, header.indexOf(name)]] : [];
      });
      if (required.every((field) => columns.some(([found]) => found === field))) {
        return rowsBelow(
          grid,
          top,
          columns.sort(([, a], [, b]) => a - b),
        );
      }
    }
  }
  const names = required.map((field) => titles[field][0]).join(' and ');
  throw invalidField('file', 'required', `Needs a header row with the columns ${names}.`);
}
