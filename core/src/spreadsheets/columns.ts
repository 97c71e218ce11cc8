/** Each column's title, and its cell for a row. */
export type Columns<Row> = Record<string, (row: Row) => string | number | null>;

/** For csv-stringify. */
export const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
} as const;

const KEPT_WHOLE = /^[1-9]\d{0,10}$/;
const CONVERTED = /^(\s|[\d.][\d\s.,:/%E+-]*$)/i;

/** Excel turns 04595252 into 4595252, and order 1-2 into a date. An apostrophe keeps them text. */
export const asText = (text: string | null): string | null =>
  text && CONVERTED.test(text) && !KEPT_WHOLE.test(text) ? `'${text}` : text;
