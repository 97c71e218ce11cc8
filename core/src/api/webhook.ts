import type { StatusEvent } from './event';

export interface WebhookEvent extends StatusEvent {
  sellerTaxId: string;
  invoiceNumber: string;
  orderId: string | null;
  /** Only there if another system issued the invoice. `invoiceId` is then found under `/v1/outside-invoices`. */
  isOutsideInvoice?: boolean;
}

/** What the server posts to `WEBHOOK_URL`, for each step in an invoice's history but mail that was sent or deferred. */
export interface WebhookPayload {
  /** The event's `subject` and `to`, such as `invoice.voided` or `F0401.uploaded`. */
  type: string;
  timestamp: string;
  data: WebhookEvent;
}
