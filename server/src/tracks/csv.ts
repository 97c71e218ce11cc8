import { periodOfMonth } from '@einvoice/core/period';
import { invalidField } from '@einvoice/core/refusal';
import { tidyCode } from '@einvoice/core/text';
import { westernYear } from '@einvoice/core/time';
import { CsvError, parse } from 'csv-parse/sync';
import type { AllocationRow } from './import';

export const MAX_CSV_BYTES = 1024 * 1024;
const MAX_ROWS = 1000;

// prettier-ignore
const HEADER = ['營業人統編', '發票類別代號', '發票類別', '發票期別', '發票字軌名稱', '發票起號', '發票迄號'];

interface CsvRow {
  row: number;
  cells: string[];
}

function refuseRow(row: number, message: string): never {
  throw invalidField(`rows.${row}`, 'invalid_format', message);
}

/** Every cell that matters is ASCII, so a Big5 file reads as well as a UTF-8 one. */
function readRows(file: Buffer): CsvRow[] {
  const rows: CsvRow[] = [];
  try {
    parse(file, {
      bom: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      to: MAX_ROWS + 1,
      on_record: (cells, { lines }) => void rows.push({ row: lines, cells: cells.map(tidyCell) }),
    });
    return rows;
  } catch (error) {
    if (error instanceof CsvError) refuseRow(Number(error.lines), 'A quote is not closed.');
    throw error;
  }
}

/** Spreadsheets keep leading zeros by writing '0123 or ="0123". */
const tidyCell = (cell: string): string => tidyCode(cell).replace(/^['="]{1,2}|"$/g, '');

/** Also as a spreadsheet formats it, such as 42,519,550 or 42519550.0. NaN if it is no number. */
function readNumber(cell: string): number {
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/.exec(cell) ?? [];
  return Number(digits?.replaceAll(',', ''));
}

const isNumber = (cell: string): boolean => readNumber(cell) >= 0;

/** `116/01 ~ 116/02` is 202702. */
function readPeriod(cell: string): string | null {
  const [, year, odd, even] =
    /^(\d{3})\/(\d\d?)\s*[~-]\s*\1\/(\d\d?)$/.exec(cell)?.map(Number) ?? [];
  if (!year || !odd || odd % 2 === 0 || even !== odd + 1) return null;
  return periodOfMonth(westernYear(year), even);
}

function readRange({ row, cells }: CsvRow, columns: number[], width: number): AllocationRow {
  const [taxId = '', type = '', , months = '', prefix = '', start = '', end] = columns.map(
    (column) => cells[column],
  );
  if (end === undefined) refuseRow(row, `Has ${cells.length} columns; the platform's file has 7.`);
  // Unquoted, 42,519,550 is three cells, and would pass for the range from 42 to 519.
  if (cells.slice(width).some(isNumber)) {
    refuseRow(row, 'Has numbers past the last column. Write numbers without commas.');
  }
  if (!isNumber(taxId)) {
    throw invalidField(`rows.${row}.sellerTaxId`, 'invalid_format', 'Must be 8 plain digits.');
  }
  return {
    row,
    sellerTaxId: String(readNumber(taxId)).padStart(8, '0'),
    invoiceType: readNumber(type),
    period: readPeriod(months) ?? refuseRow(row, 'Column 4 must be a period, as 116/01 ~ 116/02.'),
    prefix,
    startNo: readNumber(start),
    endNo: readNumber(end),
  };
}

// A title, the header or a note has at most one cell like these. A damaged range still has more,
// even when it was pasted whole into one cell.
const isRange = ({ cells }: CsvRow): boolean =>
  cells
    .flatMap((cell) => cell.split(','))
    .filter((cell) => isNumber(cell) || /^[A-Z]{2}$/.test(cell)).length > 1;

/** Where each column is: by the header if it can be read, or else in the platform's order. */
function findColumns(rows: CsvRow[]): number[] {
  const header = rows.find(({ cells }) => HEADER.every((name) => cells.includes(name)));
  const margin = Math.min(...rows.filter(isRange).map(({ cells }) => cells.findIndex(Boolean)));
  return HEADER.map((name, index) => header?.cells.indexOf(name) ?? margin + index);
}

/** The ranges in the platform's `invnoapply` file. */
export function readTrackCsv(file: Buffer): AllocationRow[] {
  const rows = readRows(file);
  if (rows.length > MAX_ROWS) {
    throw invalidField('rows', 'too_many', `Must be at most ${MAX_ROWS} rows.`);
  }
  const ranges = rows.filter(isRange);
  if (ranges.length === 0) {
    const message = "Holds no range. Send the platform's invnoapply file, saved as CSV.";
    throw invalidField('rows', 'required', message);
  }
  const columns = findColumns(rows);
  const titled = rows
    .filter((row) => !isRange(row))
    .map(({ cells }) => cells.findLastIndex(Boolean));
  const width = Math.max(...columns, ...titled) + 1;
  return ranges.map((range) => readRange(range, columns, width));
}
