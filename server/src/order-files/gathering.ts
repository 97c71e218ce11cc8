import { MAX_ORDER_ROWS } from '@einvoice/core/imports/limits';
import { formatNumber } from '@einvoice/core/text';
import { isShifted, isSummary } from '../spreadsheets/cells';
import { badFile, isFilled } from '../spreadsheets/sheet';
import { Groups, type Group } from './orders/groups';
import type { RowReader } from './orders/row-reader';
import type { Table } from './recognition';

/** Words by themselves at the left, such as who made the report. */
const isNote = ([first = '', ...rest]: string[], reader: RowReader): boolean =>
  !rest.some(isFilled) &&
  /\S\s+\S|[:：。]|\p{sc=Han}{4}|共\d/u.test(first) &&
  reader.columnOf('description')?.at !== 0;

/** Rows may just end with a comma too many. A number that is cut in two also pushes one out of place. */
const hasShifted = (cells: string[], { header, sheet }: Table, reader: RowReader): boolean =>
  sheet.name === null &&
  isShifted(cells, header.cells.length) &&
  (cells.slice(header.cells.length).some(isFilled) ||
    /^\d/.test(cells[reader.lastFigure + 1] ?? ''));

/** Reads to the end before it gives any order, since the last row may belong to the first. */
export async function gatherRows(table: Table, reader: RowReader): Promise<Group[]> {
  const { sheet, header } = table;
  const groups = new Groups(reader);
  const keyAt = reader.columnOf(reader.key)?.at ?? 0;
  let count = 0;
  for await (const row of sheet.rows()) {
    const { number, cells } = row;
    if (number <= header.number || isSummary(cells, header.cells) || isNote(cells, reader))
      continue;
    const kept = reader.keep(row, hasShifted(cells, table, reader));
    if (!kept) continue;
    if (++count > MAX_ORDER_ROWS) throw badFile('too_many_rows', formatNumber(MAX_ORDER_ROWS));
    groups.add(kept);
    if (kept.isShifted && keyAt > 0) {
      groups.addShifted(
        kept,
        cells.slice(keyAt + 1, keyAt + 1 + cells.length - header.cells.length),
      );
    }
  }
  if (sheet.name === null) groups.markRounded();
  return groups.finish();
}
