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

/** A number that a comma has cut in two pushes something into the column after the last figure. */
function hasShifted(cells: string[], { header, sheet }: Table, reader: RowReader): boolean {
  const [width, after] = [header.cells.length, reader.lastFigure + 1];
  const pushed = cells[after] ?? '';
  // The row need not be too wide, since people leave out the commas at its end and Excel adds some.
  const takesAnything = !header.cells[after] || reader.columnOf('remark')?.at === after;
  if (takesAnything && /^\d{3}$/.test(pushed) && /^\D*\d{1,3}$/.test(cells[after - 1] ?? ''))
    return true;
  if (sheet.name !== null || !isShifted(cells, width)) return false;
  return /^\d/.test(pushed) || cells.slice(width).some(isFilled);
}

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
