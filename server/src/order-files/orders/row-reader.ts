import type { Cause } from '@einvoice/core/imports/faults';
import { tidyCell } from '../../spreadsheets/cells';
import type { Row } from '../../spreadsheets/sheet';
import type { Column } from '../columns';
import type { Field } from '../layouts/layout';
import { FIGURES, flawOf, valueOf } from './values';

export interface KeptRow extends Omit<Row, 'cells'> {
  /** The cells that are read, one to a line. One string takes far less memory than a list of them. */
  lines: string;
  isShifted: boolean;
}

/** A cell that is not empty. */
export interface Cell {
  row: number;
  title: string;
  /** As the file has it. */
  text: string;
  value: string;
  flaw?: Cause;
}

/** Finds a row's cells by their fields. */
export class RowReader {
  /** The field that ties an order's rows together. */
  readonly key: 'orderId' | 'importNumber';
  /** The place of the last column that holds numbers. */
  readonly lastFigure: number;
  readonly #columns: Column[];
  readonly #byField: Map<Field, (Column & { line: number })[]>;
  #opened: { row?: KeptRow; texts: string[] } = { texts: [] };

  constructor(columns: Column[]) {
    this.#columns = columns;
    this.#byField = Map.groupBy(
      columns.map((column, line) => ({ ...column, line })),
      ({ field }) => field,
    );
    this.key = this.has('importNumber') ? 'importNumber' : 'orderId';
    this.lastFigure = Math.max(...columns.map(({ field, at }) => (FIGURES.has(field) ? at : 0)));
  }

  has(field: Field): boolean {
    return this.#byField.has(field);
  }

  placeOf(field: Field): number | undefined {
    return this.#byField.get(field)?.[0]?.at;
  }

  titleOf(field: Field): string | undefined {
    return this.#byField.get(field)?.[0]?.title;
  }

  /** Null if none of the cells that are read has anything. */
  keep({ number, cells, flaws }: Row, isShifted: boolean): KeptRow | null {
    const lines = this.#columns.map(({ at }) => (cells[at] ? tidyCell(cells[at]) : '')).join('\n');
    const isFlawed = flaws && this.#columns.some(({ at }) => flaws[at]);
    return lines.trim() ? { number, lines, isShifted, flaws: isFlawed ? flaws : undefined } : null;
  }

  cells(row: KeptRow, field: Field): Cell[] {
    const cells: Cell[] = [];
    for (const { title, at, line } of this.#byField.get(field) ?? []) {
      if (this.#opened.row !== row) this.#opened = { row, texts: row.lines.split('\n') };
      const text = this.#opened.texts[line];
      const value = text && valueOf(field, text);
      if (value)
        cells.push({
          row: row.number,
          title,
          text,
          value,
          flaw: flawOf(field, value, row.flaws?.[at]),
        });
    }
    return cells;
  }

  cell(row: KeptRow, field: Field): Cell | undefined {
    return this.cells(row, field)[0];
  }

  /** An import number stands in for it, but not a mere count, which the next file will have too. */
  orderId(rows: [KeptRow, ...KeptRow[]]): Cell | undefined {
    const named = rows.find((row) => this.cell(row, 'orderId'));
    if (named) return this.cell(named, 'orderId');
    const other = this.cell(rows[0], 'importNumber');
    return other && !/^\d{1,6}$/.test(other.value) ? other : undefined;
  }
}
