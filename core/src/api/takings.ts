import type { Payment } from './invoice';

export interface TakingsQuery {
  /** Today when left out. */
  date?: string;
}

export interface TakingsSlipQuery extends TakingsQuery {
  /** One till. All of them when left out. */
  issuedBy?: string;
  paperWidth?: 58 | 80;
}

export interface TakingsPrintRequest {
  /** Today when left out. */
  date?: string | null;
  /** One till. All of them when left out. */
  issuedBy?: string | null;
  /** A name from the server's `PRINTERS`. */
  printer: string;
}

export interface TakingsFigures {
  /** The day's live invoices. */
  count: number;
  totalAmount: number;
  /** The day's invoices that have been voided, whenever that was. They are not in the total. */
  voidedCount: number;
  voidedAmount: number;
  /** The live allowances given that day, with tax. */
  refundedCount: number;
  refundedAmount: number;
  /** Voided allowances that were given or voided that day. They are not in the net. */
  voidedRefundCount: number;
  voidedRefundAmount: number;
  /** The total less the allowances. */
  netAmount: number;
  /** Earlier days' invoices that were voided that day. They come off their own days, not this net. */
  earlierVoidedCount: number;
  earlierVoidedAmount: number;
}

/** An allowance or a void counts under its invoice's method. */
export interface PaymentTakings extends TakingsFigures {
  /** Null for the sales that name none. */
  payment: Payment | null;
}

/** The figures of one till, or of them all. */
export interface DayClose extends TakingsFigures {
  /** In the order of issue, voided ones included. */
  firstNumber: string | null;
  lastNumber: string | null;
  payments: PaymentTakings[];
}

/** An allowance, or an earlier day's void, counts for the till that made it. */
export interface TillTakings extends DayClose {
  issuedBy: string;
}

/** One day's sales, for closing the drawer. */
export interface Takings extends DayClose {
  date: string;
  tills: TillTakings[];
}

export interface TillQuery {
  /** The current one when left out. */
  period?: string;
}

/** The name of a key that has issued invoices. */
export interface Till {
  name: string;
}
