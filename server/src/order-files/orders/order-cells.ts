import type { RowError } from '@einvoice/core/api/order-file';
import { fault, type Fault } from '@einvoice/core/imports/row-errors';
import type { Field } from '../layouts/layout';
import { own } from '../layouts/own';
import type { Group } from './groups';
import type { Cell, KeptRow, RowReader } from './row-reader';

export type Place = Pick<Cell, 'row' | 'title' | 'text'>;

/** More would only repeat themselves. */
const MAX_ERRORS = 100;

/** One order's cells, and what has been found wrong with them. */
export class OrderCells {
  readonly errors: RowError[] = [];
  readonly rows: Group['rows'];
  readonly reader: RowReader;
  readonly #ofOrder = new Map<Field, Cell | undefined>();

  constructor(rows: Group['rows'], reader: RowReader) {
    this.rows = rows;
    this.reader = reader;
  }

  /** A cell gets only its first fault, since the others follow from it. */
  add({ row, title: field }: Place, found: Fault): void {
    if (this.errors.length >= MAX_ERRORS) return;
    if (!this.errors.some((error) => error.row === row && error.field === field))
      this.errors.push({ row, field, ...found });
  }

  /** Where a field is, or should have been. A column that is missing goes by its title in our template. */
  placeOf(field: Field, row?: KeptRow): Place {
    const title =
      this.reader.titleOf(field) ?? own.titles[field]?.[0] ?? this.reader.titleOf('orderId');
    const cell = row ? this.reader.cell(row, field) : this.everywhere(field)[0];
    return cell ?? { row: (row ?? this.rows[0]).number, title: String(title), text: '' };
  }

  /** A field's cells in all rows, unchecked. */
  everywhere(field: Field): Cell[] {
    return this.reader.has(field) ? this.rows.flatMap((row) => this.reader.cells(row, field)) : [];
  }

  /** Those that can be trusted. The others are faults. */
  sound(cells: Cell[]): Cell[] {
    for (const cell of cells) if (cell.flaw) this.add(cell, fault(cell.flaw, cell.text));
    return cells.filter(({ flaw }) => !flaw);
  }

  /** What one row says. */
  ofRow(row: KeptRow, field: Field): Cell | undefined {
    return this.agreed(this.reader.cells(row, field));
  }

  /** What holds for the whole order. It may stand on one row or on each. */
  ofOrder(field: Field): Cell | undefined {
    if (!this.reader.has(field)) return undefined;
    if (!this.#ofOrder.has(field)) this.#ofOrder.set(field, this.agreed(this.everywhere(field)));
    return this.#ofOrder.get(field);
  }

  agreed(cells: Cell[]): Cell | undefined {
    if (cells.length === 0) return undefined;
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
