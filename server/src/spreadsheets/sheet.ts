import type { Cause } from '@einvoice/core/imports/faults';
import { fault } from '@einvoice/core/imports/row-errors';
import { invalidInput, type Refusal } from '@einvoice/core/refusal';

/** The size of a sheet in Excel. */
export const LAST_ROW = 2 ** 20;
export const LAST_COLUMN = 2 ** 14;

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** By column, what only a workbook can tell of a cell. */
  flaws?: Partial<Record<number, Cause>>;
}

export interface Sheet {
  /** Null in a text file. */
  name: string | null;
  /** Those that are not empty, from the top each time. */
  rows(): AsyncIterable<Row>;
}

export const isFilled = (cell: string): boolean => /[^,;\s]/.test(cell);

export const badFile = (cause: Cause, ...values: (string | number)[]): Refusal =>
  invalidInput([{ field: 'file', ...fault(cause, ...values) }]);
