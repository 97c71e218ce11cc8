import { formatNumber } from '@einvoice/core/text';
import { isShifted, isSummary, tidyCell, tidyTitle } from './cells';
import { openSheets } from './opening';
import { asBuffer, outcomeOf, type Outcome } from './outcome';
import { badFile, type Row, type Sheet } from './sheet';
import { topRows } from './top-rows';

export interface SheetTask {
  file: Uint8Array;
  titles: Record<string, string[]>;
  required: string[];
}

export interface SheetRow<Field extends string> {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Only those whose column the file has, from left to right. */
  cells: Partial<Record<Field, string>>;
  /** Whether a comma seems to have cut a cell in two. */
  isShifted: boolean;
}

type Column = [field: string, at: number];

const MAX_UNPACKED_MEGABYTES = 20;
const MAX_ROWS = 20_000;

function columnsOf({ cells }: Row, titles: SheetTask['titles']): Column[] {
  const header = cells.map(tidyTitle);
  const columns = Object.entries(titles).flatMap(([field, names]): Column[] => {
    const name = names.map(tidyTitle).find((each) => header.includes(each));
    return name ? [[field, header.indexOf(name)]] : [];
  });
  return columns.sort(([, a], [, b]) => a - b);
}

async function rowsBelow(
  sheet: Sheet,
  header: Row,
  columns: Column[],
): Promise<SheetRow<string>[]> {
  const rows: SheetRow<string>[] = [];
  for await (const { number, cells } of sheet.rows()) {
    if (number > MAX_ROWS) throw badFile('too_many_rows', formatNumber(MAX_ROWS));
    if (number <= header.number || isSummary(cells, header.cells)) continue;
    rows.push({
      row: number,
      cells: Object.fromEntries(columns.map(([field, at]) => [field, tidyCell(cells[at] ?? '')])),
      isShifted: sheet.name === null && isShifted(cells, header.cells.length),
    });
  }
  return rows;
}

/** Null if no sheet has such a header. */
async function readSheet({
  file,
  titles,
  required,
}: SheetTask): Promise<SheetRow<string>[] | null> {
  for (const sheet of await openSheets(asBuffer(file), MAX_UNPACKED_MEGABYTES)) {
    for (const row of await topRows(sheet)) {
      const columns = columnsOf(row, titles);
      if (required.every((field) => columns.some(([found]) => found === field)))
        return rowsBelow(sheet, row, columns);
    }
  }
  return null;
}

export default (task: SheetTask): Promise<Outcome<SheetRow<string>[] | null>> =>
  outcomeOf(readSheet(task));
