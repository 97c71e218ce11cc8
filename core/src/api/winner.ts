import type { PageQuery } from './page';

/**
 * How a prize is collected. `proof`: with an original that the seller prints and posts.
 * `paper`: with the proof that the buyer already has. `carrier`: through the buyer's own carrier.
 * `paid`: it has gone to the buyer's account. `donated`: by the charity. `voided`: not at all.
 * `unknown`: this server did not issue the number.
 */
export type Claim = 'proof' | 'paper' | 'carrier' | 'paid' | 'donated' | 'voided' | 'unknown';

export interface PostalAddress {
  recipient: string;
  address: string;
  phone?: string | null;
}

export interface Winner {
  /** Null if this server did not issue the number. */
  invoiceId: string | null;
  number: string;
  period: string;
  prizeAmount: number;
  claim: Claim;
  /** The first and the last day on which the prize can be collected. */
  claimFrom: string;
  claimUntil: string;
  buyerEmail: string | null;
  memberId: string | null;
  orderId: string | null;
  /** Whether the seller has yet to tell the winner. */
  needsNotice: boolean;
  notifiedAt: string | null;
  /** Whether the seller has yet to print the original. */
  needsProof: boolean;
  /** It was issued for paper, and no print of it has been recorded. */
  awaitsPrint: boolean;
  printedAt: string | null;
  postTo: PostalAddress | null;
  /** Whether `postTo` has changed since the original and its slip were printed. */
  slipIsOutdated: boolean;
  postedAt: string | null;
  /** With an unknown number on the member carrier: the system that issued it must serve its winner. */
  owedElsewhere?: boolean;
}

/**
 * `post`: originals that are printed and not yet posted.
 * `unknown`: numbers that this server did not issue, which the list leaves out otherwise.
 */
export const WINNER_TASKS = ['notify', 'print', 'post', 'unknown'] as const;
export type WinnerTask = (typeof WINNER_TASKS)[number];

export interface WinnerQuery extends PageQuery {
  period?: string;
  task?: WinnerTask;
}

/** Where a period's lottery stands. */
export interface Draw {
  period: string;
  drawnOn: string;
  /** By when the winners must have been told. */
  noticeDueAt: string;
  /** When the first list came, or an administrator said that nobody has won. */
  listedAt: string | null;
  /**
   * Whether invoices on the member carrier may have won, and no list of those has come. Another list,
   * such as that of paper winners, sets `listedAt` and leaves this true.
   */
  awaitsList?: boolean;
  /** Unknown numbers count neither here nor in the amount. */
  winners: number;
  prizeAmount: number;
  tasks: Record<WinnerTask, number>;
}

export interface WinnerImport {
  periods: string[];
  added: number;
  /** Those of which an earlier list had said something else. */
  changed: number;
  /** Those of which it says nothing new. */
  repeated: number;
}
