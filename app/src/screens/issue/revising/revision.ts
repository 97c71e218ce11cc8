import type { InvoiceRequest, Sale } from '@einvoice/core/api/invoice';

/** A change to a sale that the server already has: an invoice's correction, or a draft's edit. */
export interface Revision {
  /** As the server has it now. */
  current: Sale;
  title: string;
  /** Stands above the form, and says that this is no new sale. */
  explanation: string;
  /** Why it cannot be changed, which may come about while the form is open. */
  obstacle: string | null;
  confirmLabel: string;
  /** What saving sets off. */
  consequence: string;
  needsReason: boolean;
  save: (change: Change, key: string) => Promise<void>;
  savedText: string;
}

export interface Change {
  request: InvoiceRequest;
  reason: string;
}
