import type { RowError } from '@einvoice/core/api/order-file';
import { fault, type Fault } from '@einvoice/core/imports/row-errors';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import type { Field } from '../layouts/layout';
import { own } from '../layouts/own';
import { cellOf, type Cell, type KeptRow, type OrderRow, type RowReader } from './row-reader';

export type Place = Pick<Cell, 'row' | 'title' | 'text'>;

/** An invoice's lines, and a row of its own. An order with more is faulty, and is read no further. */
export const MAX_ROWS = MAX_LINES + 1;

/** More would only repeat themselves. */
const MAX_ERRORS = 100;

/** One order's cells, and what has been found wrong with them. */
export class OrderCells {
  readonly errors: RowError[] = [];
  readonly rows: [OrderRow, ...OrderRow[]];
  readonly reader: RowReader;
  readonly #byField = new Map<Field, Cell[]>();

  constructor(kept: [KeptRow, ...KeptRow[]], reader: RowReader) {
    this.rows = [reader.open(kept[0]), ...kept.slice(1, MAX_ROWS).map((row) => reader.open(row))];
    this.reader = reader;
    for (const { cells } of this.rows) {
      for (const cell of cells) {
        const others = this.#byField.get(cell.field);
        if (others) others.push(cell);
        else this.#byField.set(cell.field, [cell]);
      }
    }
  }

  /** An import number stands in for it, but not a mere count, which the next file will have too. */
  get id(): Cell | undefined {
    return (
      this.everywhere('orderId')[0] ??
      this.everywhere('importNumber').find(({ value }) => !/^\d{1,6}$/.test(value))
    );
  }

  /** A cell gets only its first fault, since the others follow from it. */
  add({ row, title: field }: Place, found: Fault): void {
    if (this.errors.length >= MAX_ERRORS) return;
    if (!this.errors.some((error) => error.row === row && error.field === field))
      this.errors.push({ row, field, ...found });
  }

  /** Where a field is, or should have been. A column that is missing goes by its title in our template. */
  placeOf(field: Field, row?: OrderRow): Place {
    const title =
      this.reader.columnOf(field)?.title ??
      own.titles[field]?.[0] ??
      this.reader.columnOf('orderId')?.title;
    const cell = row ? cellOf(row, field) : this.everywhere(field)[0];
    return cell ?? { row: (row ?? this.rows[0]).number, title: String(title), text: '' };
  }

  /** A field's cells in all rows, unchecked. */
  everywhere(field: Field): Cell[] {
    return this.#byField.get(field) ?? [];
  }

  /** Those that can be trusted. The others are faults. */
  sound(cells: Cell[]): Cell[] {
    for (const cell of cells) if (cell.flaw) this.add(cell, fault(cell.flaw, cell.text));
    return cells.filter(({ flaw }) => !flaw);
  }

  /** What one row says. */
  ofRow({ cells }: OrderRow, field: Field): Cell | undefined {
    return this.agreed(cells.filter((cell) => cell.field === field));
  }

  /** What holds for the whole order. It may stand on one row or on each. */
  ofOrder(field: Field): Cell | undefined {
    return this.agreed(this.everywhere(field));
  }

  agreed(cells: Cell[]): Cell | undefined {
    if (cells.length < 2 && !cells[0]?.flaw) return cells[0];
    const [first, ...others] = this.sound(cells);
    for (const cell of others) {
      if (!first || cell.value === first.value) continue;
      this.add(
        cell,
        fault(
          cell.row === first.row ? 'two_columns' : 'rows_differ',
          cell.text,
          first.text,
          first.row,
        ),
      );
    }
    return first;
  }

  /** What a cell's code stands for. */
  choice<Meaning>(cell: Cell | undefined, meanings: Record<string, Meaning>): Meaning | undefined {
    if (!cell) return undefined;
    if (Object.hasOwn(meanings, cell.value)) return meanings[cell.value];
    this.refuse(cell, Object.keys(meanings));
    return undefined;
  }

  refuse(cell: Cell, choices: readonly string[]): void {
    this.add(cell, fault('unknown_choice', cell.text, choices.join(', ')));
  }
}
