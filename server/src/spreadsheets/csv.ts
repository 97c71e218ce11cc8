import { CSV_OPTIONS, type Columns } from '@einvoice/core/spreadsheets/columns';
import { stringify } from 'csv-stringify/sync';
import { inGroups } from './row-groups';

export async function* csv<Row>(
  columns: Columns<Row>,
  rows: AsyncIterable<Row> | Row[],
): AsyncGenerator<string> {
  const cells = Object.values(columns);
  // Without a byte order mark, Excel takes the file for Big5.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  for await (const group of inGroups(rows)) {
    const records = group.map((row) => cells.map((cell) => cell(row)));
    yield stringify(records, CSV_OPTIONS);
  }
}
