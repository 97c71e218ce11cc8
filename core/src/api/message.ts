import type { PageQuery } from './page';

/** Issue, void, annulment, allowance, allowance void, blank-number report and share report. */
export const MESSAGE_TYPES = [
  'F0401',
  'F0501',
  'F0701',
  'G0401',
  'G0501',
  'E0402',
  'E0401',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/**
 * `pending`: Turnkey has not collected it. `taken`: collected, no verdict yet.
 * `withdrawn`: taken back before Turnkey collected it. `abandoned`: given up by an administrator.
 */
export const MESSAGE_STATES = [
  'pending',
  'taken',
  'uploaded',
  'failed',
  'withdrawn',
  'abandoned',
] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

/** One message to the platform. */
export interface Message {
  id: string;
  type: MessageType;
  state: MessageState;
  /** The invoice or allowance number; for a report, the period and prefix (`202702AB`). */
  reference: string;
  /** With E0401: the tax ID of the seller whose share it reports. */
  shareOf?: string;
  invoiceId: string | null;
  allowanceId: string | null;
  createdAt: string;
  updatedAt: string;
  /** The legal deadline for reaching the platform. */
  dueAt: string;
  /** Whether it is held back until an earlier message is uploaded. */
  waiting: boolean;
  /** While it is `taken`: when its verdict should have arrived. */
  verdictDueAt: string | null;
  rejectCode: string | null;
  rejectReason: string | null;
  /** What to do about a known `rejectCode`, in English. */
  advice?: string;
  /** The reason that a void or an annulment gives. */
  reason: string | null;
  /** How an administrator may settle it now. */
  settlements: Settlement['as'][];
  /** Who settled it by hand, and their note. */
  settledBy: string | null;
  note: string | null;
}

export interface MessageQuery extends PageQuery {
  state?: MessageState;
  /** `others`: every type but F0401, as in the summary. */
  type?: MessageType | 'others';
  invoiceId?: string;
  /** Puts those that have waited longest on the first page. */
  oldestFirst?: boolean;
}

export interface Settlement {
  as: 'uploaded' | 'abandoned';
  note: string;
}

export interface ResendRequest {
  /** A new reason, for a void or an annulment. */
  reason?: string;
}

export interface ResendReport {
  resent: number;
  /** Duplicate-number errors, which need a look on the platform first. */
  skipped: number;
}

export interface StateCounts {
  pending: number;
  taken: number;
  /** In the current period only. */
  uploaded: number;
  failed: number;
}

/** The top-level counts are of invoices. */
export interface TransmissionSummary extends StateCounts {
  /** Voids, annulments, allowances and reports. */
  others: StateCounts;
}

export interface DayCounts {
  sent: number;
  accepted: number;
  failed: number;
}

/** One sending day by our records, against the platform's SummaryResult. */
export interface ReconciledDay extends DayCounts {
  date: string;
  platform: DayCounts | null;
  /**
   * `matches`: the counts agree, and all that was sent has a verdict.
   * `awaiting` until the summary is due, the next night; `missing` after that.
   */
  result: 'matches' | 'differs' | 'awaiting' | 'missing';
}
