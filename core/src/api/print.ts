import type { FileBelow } from './operation';
import type { PrinterFault } from './problem';

export interface PrintRequest {
  /** A name from the server's `PRINTERS`. Without one, the caller fetches the proof and prints it. */
  printer?: string | null;
  /** Adds a consumer's transaction detail as a second slip. A business buyer always gets it. */
  detail?: boolean | null;
}

export interface Print {
  id: string;
  copy: 'original' | 'reprint';
  /** Made for a winner who is owed a proof. Such prints have an original of their own. */
  forPrize: boolean;
  batchId: string | null;
  printer: string | null;
  /** `recorded`: the caller prints. `unknown`: paper may or may not have come out. */
  state: 'recorded' | 'sent' | 'unknown' | 'cancelled';
  /** The name of the key that recorded it. */
  printedBy: string | null;
  createdAt: string;
}

export interface PrintCancellation {
  /** An administrator's word that no paper exists, for another key's print or one over an hour old. */
  confirm?: boolean | null;
}

/** How many a batch could take. Counting stops at 1,000. */
export interface WaitingPrints {
  /** Issued for paper, in any period, and neither printed nor delivered by mail. */
  invoices: number;
  /** Those who need a proof and have given an address. */
  winners: number;
  /** The invoice with which the next batch of `invoices` begins. */
  oldestInvoice?: { number: string; issuedAt: string };
}

export type BatchKind = 'invoices' | 'winners';

export interface PrintBatchRequest {
  /** `invoices` when left out. A batch takes the oldest 100, or fewer if they are very long. */
  of?: BatchKind | null;
  /** A name from the server's `PRINTERS`. Without one, the caller fetches the PDF and prints it. */
  printer?: string | null;
}

/** The originals of many invoices, printed as one job. */
export interface PrintBatch extends Pick<Print, 'id' | 'printer' | 'printedBy' | 'createdAt'> {
  /**
   * `unknown`: the printer stopped at the last of `numbers`, which may or may not have come out.
   * `printing`: a repeat found the first request still at work, so ask again.
   */
  state: Print['state'] | 'printing';
  /** Those that count as printed, in the order of printing. All others still wait. */
  numbers: string[];
  /** Why the printer stopped, when that is known. */
  printerFault?: PrinterFault;
}

export interface PrintBatchCancellation extends PrintCancellation {
  /** The first invoice number that did not come out. When left out, none did. */
  from?: string | null;
}

export interface PaperQuery {
  print?: string;
  paperWidth?: 58 | 80;
}

export interface DrawerRequest {
  /** The printer that the cash drawer is plugged into: a name from the server's `PRINTERS`. */
  printer: string;
}

/** `a4.pdf` is for business buyers. */
export type InvoiceFile = FileBelow<'/invoices/:id'>;

/** `a4.pdf` is for business buyers. */
export type AllowanceFile = FileBelow<'/allowances/:id'>;
