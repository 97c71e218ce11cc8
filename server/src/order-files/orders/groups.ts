import type { Field } from '../layouts/layout';
import { OrderCells } from './order-cells';
import { cellOf, type Cell, type KeptRow, type RowReader } from './row-reader';
import { tidyId } from './values';

/** The rows of one order. */
export interface Group {
  rows: [KeptRow, ...KeptRow[]];
  /** A row outside it that may be one of its lines. */
  strayRow?: number;
  /** The first row of another group with the same order number. */
  twinRow?: number;
  /** A row that repeats its first one, after other orders have come between. */
  copyRow?: number;
  /** Whether its number seems to have lost its last digits, so that it may be several orders. */
  isRounded?: boolean;
}

// prettier-ignore
const MARKS: Field[] = [
  'orderId', 'importNumber', 'total', 'buyerTaxId', 'buyerName', 'buyerEmail', 'carrierCode', 'donationCode', 'memberId',
];

/** Sorts rows into orders, in the order of their first rows. */
export class Groups {
  readonly #all: Group[] = [];
  readonly #byKey = new Map<string, Group>();
  readonly #reader: RowReader;
  /** Rows of which nobody knows the order, by the keys that they may have. */
  readonly #strays = new Map<string, number>();
  #above: Group | undefined;
  #strayAbove: KeptRow | undefined;

  constructor(reader: RowReader) {
    this.#reader = reader;
  }

  add(row: KeptRow): void {
    const key = this.#reader.keyOf(row);
    if (!key) return this.#addStray(row);
    let group = this.#byKey.get(key);
    if (group && group !== this.#above && row.lines === group.rows[0].lines)
      group.copyRow ??= row.number;
    if (group) group.rows.push(row);
    else this.#byKey.set(key, (group = this.#start(row)));
    if (this.#strayAbove) this.#suspect(group, this.#strayAbove);
    [this.#above, this.#strayAbove] = [group, undefined];
  }

  /** A comma before the order number has moved it to one of these cells. */
  addShifted(row: KeptRow, keys: string[]): void {
    for (const key of keys) this.#strays.set(tidyId(key), row.number);
  }

  /** Text does not say what has been a number. It shows when all long numbers end in zeros. */
  markRounded(): void {
    const long = [...this.#byKey.entries().filter(([key]) => /^\d{16,}$/.test(key))];
    if (long.every(([key]) => /^\d{15}0+$/.test(key)))
      for (const [, group] of long) group.isRounded = true;
  }

  finish(): Group[] {
    for (const [key, row] of this.#strays) {
      const group = this.#byKey.get(key);
      if (group) group.strayRow ??= row;
    }
    if (this.#reader.key !== 'orderId') this.#markTwins();
    return this.#all;
  }

  #start(row: KeptRow): Group {
    const group: Group = { rows: [row] };
    this.#all.push(group);
    return group;
  }

  /** Its cells that tell one order from another. */
  #marks(row: KeptRow): Cell[] {
    return this.#reader.open(row).cells.filter(({ field }) => MARKS.includes(field));
  }

  #addStray(row: KeptRow): void {
    const above = this.#above;
    // Some exports name an order only on its first row. Its total will show whether that is so.
    const isBare = !this.#strayAbove && this.#marks(row).length === 0;
    if (above && isBare && cellOf(this.#reader.open(above.rows[0]), 'total')) {
      above.rows.push(row);
      return;
    }
    if (above) this.#suspect(above, row);
    this.#start(row);
    this.#strayAbove = row;
  }

  /** A row may belong to the order above or below it, unless it is plainly another's. */
  #suspect(group: Group, stray: KeptRow): void {
    const theirs = this.#marks(stray).filter(({ flaw }) => !flaw);
    const differs = this.#marks(group.rows[0]).some((ours) =>
      theirs.some(({ field, value }) => field === ours.field && value !== ours.value),
    );
    if (!differs) group.strayRow ??= stray.number;
  }

  #markTwins(): void {
    const firsts = new Map<string, Group>();
    for (const group of this.#all) {
      const orderId = new OrderCells(group.rows, this.#reader).id?.value;
      const twin = orderId && firsts.get(orderId);
      if (twin) [group.twinRow, twin.twinRow] = [twin.rows[0].number, group.rows[0].number];
      else if (orderId) firsts.set(orderId, group);
    }
  }
}
