import type { Sale } from './invoice';
import type { ImportChoices, OrderFile, RowError } from './order-file';
import type { PageQuery } from './page';
import type { Setback } from './problem';

export type ImportState = 'reading' | 'needs_input' | 'previewed' | 'issuing' | 'done' | 'failed';

export const ORDER_STATES = ['ready', 'skipped', 'differing', 'faulty', 'issued'] as const;

/** `differing`: it is skipped for its live invoice, but the file and that invoice disagree. */
export type OrderState = (typeof ORDER_STATES)[number];

/**
 * `invoiced` and `held`: it has a live invoice or a draft here. `lost`: it was imported before, and a
 * restored backup lacks its invoice. `stopped`: the import was stopped before its turn. The others are
 * what the file says of it.
 */
export type SkipReason =
  | 'invoiced'
  | 'held'
  | 'lost'
  | 'stopped'
  | 'cancelled'
  | 'unpaid'
  | 'refunded'
  | 'marketplace'
  | 'invoiced_elsewhere';

export interface ImportOptions {
  /** The file's name, to know it by in the list. */
  name?: string;
}

export interface ImportInput extends ImportChoices {
  /** Opens a protected workbook. It is not kept. */
  password?: string;
}

/** The preview as it was shown. If somebody has changed it since, the confirmation is refused. */
export interface ImportConfirmation {
  ready?: number;
  totalAmount?: number;
}

/** An import as lists give it. Its counts are of orders. */
export interface ImportSummary {
  id: string;
  name: string | null;
  state: ImportState;
  createdAt: string;
  createdBy: string;
  /** The name of the key that confirmed it, which its invoices bear. */
  confirmedBy: string | null;
  stopped: boolean;
  ready: number;
  skipped: number;
  /** How many of the skipped ones differ from the invoice that they have. */
  differing: number;
  faulty: number;
  issued: number;
  /** That of the orders which are ready or have been issued. */
  totalAmount: number;
  /** How many orders of the preview were ready only because their invoice had been voided. */
  voidedBefore: number;
  /** Why issuing cannot go on just now. The server keeps trying, unless it is `maybe_issued`. */
  failure: Setback | null;
}

/** A file of orders, on its way to invoices. */
export interface Import extends ImportSummary {
  /** Null until it has been read. */
  file: OrderFile | null;
  /** The first 1,000. The faulty orders and the result have them all. */
  errors: RowError[];
  /** Whether it is done, and one of the invoices that it issued has yet to be printed. */
  awaitsPrint: boolean;
}

export interface ImportOrder {
  /** Its first row, as a spreadsheet numbers it. */
  row: number;
  orderId: string | null;
  state: OrderState;
  skipReason: SkipReason | null;
  /** Its faults, or how it differs from its invoice. */
  errors: RowError[];
  /** What its invoice will say, with only the first 20 lines. */
  sale: Sale | null;
  lineCount: number;
  /** The invoice that it got, or that it had already. */
  invoiceId: string | null;
  invoiceNumber: string | null;
  /** An earlier invoice for this order, which has been voided. */
  voidedNumber: string | null;
}

/** In the file's order. */
export interface ImportOrderQuery extends PageQuery {
  state?: OrderState;
}
