import type { FileBelow } from './operation';

export interface PrintRequest {
  /** A name from the server's `PRINTERS`. Without one, the caller fetches the proof and prints it. */
  printer?: string | null;
  /** Adds a consumer's transaction detail as a second slip. A business buyer always gets it. */
  detail?: boolean | null;
}

export interface Print {
  id: string;
  copy: 'original' | 'reprint';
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

export interface PrintBatchRequest {
  /** `invoices`, the default: those that wait for paper. `winners`: those that need a proof. */
  of?: 'invoices' | 'winners' | null;
  /** A name from the server's `PRINTERS`. Without one, the caller fetches the PDF and prints it. */
  printer?: string | null;
}

/** The originals of many invoices, printed as one job. */
export interface PrintBatch extends Omit<Print, 'copy'> {
  /** In the order of printing. */
  numbers: string[];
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
