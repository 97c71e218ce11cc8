import { MAX_UNPACKED_MEGABYTES } from '@einvoice/core/imports/limits';
import { isLocked, openSheets } from '../spreadsheets/opening';
import { badFile } from '../spreadsheets/sheet';
import { columnsOf } from './columns';
import { gatherRows } from './gathering';
import type { Reading, ReadingJob, ReadOrder, Take } from './job';
import { readOrder } from './orders/order';
import { RowReader } from './orders/row-reader';
import { planReading } from './questions';
import { findTable } from './recognition';

const ROWS_AT_ONCE = 600;

/** All the reading of a file. The server leaves it to a thread, through `readOrderFile`. */
export async function readOrders(job: ReadingJob, take: Take): Promise<Reading> {
  if (await isLocked(job.bytes)) {
    return {
      file: { layout: null, needs: 'password', columns: [], amounts: [], choices: {} },
      kind: null,
    };
  }
  const table = await findTable(await openSheets(job.bytes, MAX_UNPACKED_MEGABYTES));
  const { layout, file, kind } = planReading(table, job);
  if (!layout) {
    if (table.rows.length === 0) throw badFile('no_orders');
    return { file, kind };
  }

  const reader = new RowReader(columnsOf(table.header.cells, layout.titles));
  const groups = await gatherRows(table, reader);
  if (groups.length === 0) throw badFile('no_orders');

  const terms = { ...job, layout, parts: file.choices.amounts ?? [] };
  const batch: ReadOrder[] = [];
  let rows = 0;
  for (const group of groups) {
    const { order, amounts } = readOrder(group, reader, terms);
    for (const each of file.amounts) each.sum += amounts?.[each.part] ?? 0;
    if (file.needs) continue;
    batch.push(order);
    rows += group.rows.length;
    if (rows < ROWS_AT_ONCE) continue;
    await take(batch.splice(0));
    rows = 0;
  }
  if (batch.length > 0) await take(batch);
  return { file, kind };
}
