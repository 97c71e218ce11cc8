import type { Field } from '../layouts/layout';
import type { KeptRow, RowReader } from './row-reader';
import { tidyId } from './values';

/** The rows of one order. */
export interface Group {
  rows: [KeptRow, ...KeptRow[]];
  /** A row outside it that may be one of its lines. */
  strayRow?: number;
  /** The first row of another group with the same order number. */
  twinRow?: number;
}

const BUYER: Field[] = [
  'buyerTaxId',
  'buyerName',
  'buyerEmail',
  'carrierCode',
  'donationCode',
  'memberId',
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
    const key = this.#reader.cell(row, this.#reader.key);
    if (!key || key.flaw === 'formula_failed') return this.#addStray(row);
    let group = this.#byKey.get(key.value);
    if (group) group.rows.push(row);
    else this.#byKey.set(key.value, (group = this.#start(row)));
    if (this.#strayAbove) this.#suspect(group, this.#strayAbove);
    [this.#above, this.#strayAbove] = [group, undefined];
  }

  /** A comma before the order number has moved it to one of these cells. */
  addShifted(row: KeptRow, keys: string[]): void {
    for (const key of keys) this.#strays.set(tidyId(key), row.number);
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

  #value(row: KeptRow, field: Field): string | undefined {
    return this.#reader.cell(row, field)?.value;
  }

  #addStray(row: KeptRow): void {
    const above = this.#above;
    // Some exports name an order only on its first row. Its total will show whether that is so.
    const isBare = [this.#reader.key, 'total' as const, ...BUYER].every(
      (field) => !this.#value(row, field),
    );
    if (above && isBare && !this.#strayAbove && this.#value(above.rows[0], 'total')) {
      above.rows.push(row);
      return;
    }
    if (above) this.#suspect(above, row);
    this.#start(row);
    this.#strayAbove = row;
  }

  /** A row may belong to the order above or below it, unless it is plainly another's. */
  #suspect(group: Group, stray: KeptRow): void {
    const differs = [...BUYER, 'total' as const].some((field) => {
      const [ours, theirs] = [this.#value(group.rows[0], field), this.#value(stray, field)];
      return ours && theirs && ours !== theirs;
    });
    if (!differs) group.strayRow ??= stray.number;
  }

  #markTwins(): void {
    const firsts = new Map<string, Group>();
    for (const group of this.#all) {
      const orderId = this.#reader.orderId(group.rows)?.value;
      const twin = orderId && firsts.get(orderId);
      if (twin) [group.twinRow, twin.twinRow] = [twin.rows[0].number, group.rows[0].number];
      else if (orderId) firsts.set(orderId, group);
    }
  }
}
