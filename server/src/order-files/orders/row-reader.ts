import type { Cause } from '@einvoice/core/imports/faults';
import { tidyCell } from '../../spreadsheets/cells';
import type { Row } from '../../spreadsheets/sheet';
import type { Column } from '../columns';
import type { Field } from '../layouts/layout';
import { FIGURES, flawOf, valueOf } from './values';

/** A row while it waits for the rest of the file. */
export interface KeptRow extends Omit<Row, 'cells'> {
  /** The cells that are read, one to a line. One string takes far less memory than a list of them. */
  lines: string;
  isShifted: boolean;
}

export interface Cell {
  row: number;
  field: Field;
  title: string;
  /** As the file has it. */
  text: string;
  value: string;
  flaw?: Cause;
}

export interface OrderRow extends Pick<KeptRow, 'number' | 'isShifted'> {
  /** Those that are not empty. */
  cells: Cell[];
}

export const cellOf = ({ cells }: OrderRow, field: Field): Cell | undefined =>
  cells.find((cell) => cell.field === field);

/** Knows which of a row's cells holds what. */
export class RowReader {
  /** The field that ties an order's rows together. */
  readonly key: 'orderId' | 'importNumber';
  /** The place of the last column that holds numbers. */
  readonly lastFigure: number;
  readonly #columns: Column[];
  readonly #byField: Map<Field, Column[]>;
  readonly #keyLine: number;

  constructor(columns: Column[]) {
    this.#columns = columns;
    this.#byField = Map.groupBy(columns, ({ field }) => field);
    this.key = this.has('importNumber') ? 'importNumber' : 'orderId';
    this.#keyLine = columns.findIndex(({ field }) => field === this.key);
    this.lastFigure = Math.max(...columns.map(({ field, at }) => (FIGURES.has(field) ? at : 0)));
  }

  has(field: Field): boolean {
    return this.#byField.has(field);
  }

  columnOf(field: Field): Column | undefined {
    return this.#byField.get(field)?.[0];
  }

  /** Null if none of the cells that are read has anything. */
  keep({ number, cells, flaws }: Row, isShifted: boolean): KeptRow | null {
    const lines = this.#columns.map(({ at }) => (cells[at] ? tidyCell(cells[at]) : '')).join('\n');
    const isFlawed = flaws && this.#columns.some(({ at }) => flaws[at]);
    return lines.trim() ? { number, lines, isShifted, flaws: isFlawed ? flaws : undefined } : null;
  }

  /** Empty if the row does not say which order it belongs to. */
  keyOf({ lines }: KeptRow): string {
    const key = valueOf(this.key, lines.split('\n', this.#keyLine + 1).pop() ?? '');
    return flawOf(this.key, key) === 'formula_failed' ? '' : key;
  }

  open({ number: row, lines, flaws, isShifted }: KeptRow): OrderRow {
    const texts = lines.split('\n');
    const cells: Cell[] = [];
    this.#columns.forEach(({ field, title, at }, line) => {
      const text = texts[line];
      const value = text && valueOf(field, text);
      if (value)
        cells.push({ row, field, title, text, value, flaw: flawOf(field, value, flaws?.[at]) });
    });
    return { number: row, cells, isShifted };
  }
}
