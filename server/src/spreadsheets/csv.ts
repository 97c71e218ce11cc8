import { stringify, type Options } from 'csv-stringify/sync';
import { inGroups } from './row-groups';

/** Each column's title, and its cell for a row. */
export type Columns<Row> = Record<string, (row: Row) => string | number | null>;

const OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
};

const KEPT_WHOLE = /^[1-9]\d{0,10}$/;
const CONVERTED = /^(\s|[\d.][\d\s.,:/%E+-]*$)/i;

/** Excel turns 04595252 into 4595252, and order 1-2 into a date. An apostrophe keeps them text. */
export const asText = (text: string | null): string | null =>
  text && CONVERTED.test(text) && !KEPT_WHOLE.test(text) ? `'${text}` : text;

export async function* csv<Row>(
  columns: Columns<Row>,
  rows: AsyncIterable<Row> | Row[],
): AsyncGenerator<string> {
  const cells = Object.values(columns);
  // Without a byte order mark, Excel takes the file for Big5.
  yield stringify([Object.keys(columns)], { ...OPTIONS, bom: true });
  for await (const group of inGroups(rows)) {
    const records = group.map((row) => cells.map((cell) => cell(row)));
    yield stringify(records, OPTIONS);
  }
}
