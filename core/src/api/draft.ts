import type { InvoiceRequest, InvoiceWarning, Line, Sale } from './invoice';
import type { PageQuery } from './page';
import type { Setback } from './problem';

export const DRAFT_STATES = ['held', 'issued', 'dropped'] as const;
export type DraftState = (typeof DRAFT_STATES)[number];

export interface DraftSchedule {
  /**
   * When the server issues it: a time with its offset, or a day in Taiwan. A time that has passed
   * means at once. Without one, the draft waits for a call.
   */
  issueAt?: string | null;
}

export interface DraftRequest extends Omit<InvoiceRequest, 'issuedAt'>, DraftSchedule {}

/** A draft as lists give it. */
export interface DraftSummary extends Omit<Sale, 'items'> {
  id: string;
  state: DraftState;
  /** That of its first line. */
  description: string;
  issueAt: string | null;
  createdAt: string;
  /** The name of the key that made it. */
  createdBy: string;
  /** When it was issued or dropped. */
  closedAt: string | null;
  invoiceId: string | null;
  invoiceNumber: string | null;
  warnings: InvoiceWarning[];
  /** Why it could not be issued when it was due. The server keeps trying. */
  failure: Setback | null;
}

/** A sale that has been checked and priced, and is held without a number. */
export interface Draft extends DraftSummary {
  items: Line[];
}

export interface DraftQuery extends PageQuery {
  state?: DraftState;
  orderId?: string;
  /** Only those that could not be issued when they were due. */
  failed?: boolean;
}
