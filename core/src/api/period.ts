import type { MessageState } from './message';
import type { FileBelow } from './operation';
import type { NumberRange } from './track';

/** The sales side of form 401, by box number. */
export interface FilingFigures {
  /** Taxable sales before tax. */
  box5: number;
  /** Their tax. Consumer tax is worked out once, on the period's total. */
  box6: number;
  /** Zero-rated, not through customs. */
  box7: number;
  /** Zero-rated, through customs. */
  box15: number;
  /** Allowances on taxable sales, before tax. */
  box17: number;
  /** Their tax. */
  box18: number;
  /** Allowances on zero-rated sales. */
  box19: number;
  box21: number;
  box22: number;
  box23: number;
  box25: number;
  invoicesUsed: number;
  exemptSales: number;
  exemptAllowances: number;
  /** Any exempt sale moves the filer to form 403. */
  form: '401' | '403';
}

/** What has happened to a period since it was filed, or since the last acknowledgement. */
export interface FiledChanges {
  /** How many documents were voided or abandoned. A repair of the tallies counts as one. */
  count: number;
  /** The figures as they were. */
  before: FilingFigures;
}

/** By how much a period's figures have moved, after allowances. */
export interface FilingDifference {
  /** Taxable, zero-rated and exempt together, before tax. */
  salesAmount: number;
  taxAmount: number;
}

export interface Acknowledgement {
  /** The count of changes that was seen. If there have been more since, the alert stays. */
  count?: number | null;
}

/** Where the numbers of a track stand. The counts add up to its size. */
export interface NumberCounts {
  /** On the platform as issued. */
  issued: number;
  /** On the platform as voided. */
  voided: number;
  /** Issued or voided here, and not yet confirmed by the platform. */
  unconfirmed: number;
  /** Never drawn, withdrawn or abandoned. */
  blank: number;
  /** Used by another system, or lost with a restored backup. */
  elsewhere: number;
  /** The rest of a typed track that the platform never allocated. */
  unallocated: number;
  /** Drawn from the track, with no invoice and no record of another use. */
  missing: number;
}

export interface TrackStanding extends NumberRange, NumberCounts {
  prefix: string;
}

/** What one blank report (E0402) says. */
export interface BlankNumbers {
  period: string;
  prefix: string;
  ranges: NumberRange[];
}

/** What one share report (E0401) says: the parts of an allocated range that one seller holds. */
export interface Share extends NumberRange {
  period: string;
  prefix: string;
  /** A branch, or the head office itself. */
  sellerTaxId: string;
  parts: NumberRange[];
}

export interface ReportStanding {
  /** Its message's. */
  id: string;
  prefix: string;
  /** How many numbers it stands for. */
  count: number;
  state: MessageState;
}

export interface ShareStanding extends ReportStanding {
  sellerTaxId: string;
  sellerName: string;
}

export interface DailySales {
  date: string;
  count: number;
  totalAmount: number;
}

export interface PeriodReport {
  period: string;
  closedAt: string | null;
  /** Whether an administrator may close it now. */
  closable: boolean;
  /** When the server closes it by itself. */
  closesAt: string;
  blankReportDueAt: string;
  /** When an administrator marked it as filed. */
  filedAt: string | null;
  /** After this it counts as filed, marked or not. */
  filingDueAt: string;
  changedSinceFiling: FiledChanges | null;
  /** Live invoices. */
  sales: { count: number; totalAmount: number; voidedCount: number; days: DailySales[] };
  /** Live allowances given in this period. */
  allowances: { count: number; totalAmount: number };
  filing: FilingFigures;
  /** Only if a restored backup has lost invoices, voids or allowances that the figures should hold. */
  incomplete?: true;
  numbers: NumberCounts;
  tracks: TrackStanding[];
  /** Tracks that wait for their first free number, or to be imported again after a restore. */
  tracksInDoubt: number;
  blankReports: ReportStanding[];
  /** The E0401 for each share of the ranges that a head office has split. Left out if it has split none. */
  shareReports?: ShareStanding[];
  /** Closed, with every number confirmed by the platform as issued, voided, blank or a branch's. */
  accountedFor: boolean;
}

export type PeriodFile = FileBelow<'/periods/:period'>;
