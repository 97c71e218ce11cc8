import type { Amounts } from './invoice';
import type { MessageState } from './message';
import type { OutsideInvoiceHead } from './outside-invoice';
import type { PageQuery } from './page';
import type { DocumentStatus, TaxType } from './terms';

/** `return`: the units came back. `price_cut`: the buyer keeps them, and pays less. */
export const REFUND_KINDS = ['return', 'price_cut'] as const;
export type RefundKind = (typeof REFUND_KINDS)[number];

export interface AllowanceRequest {
  items: {
    /** The invoice line that is refunded. */
    seq: number;
    /** When left out, it is a return if `amount` pays for its units in full, or else a price cut. */
    kind?: RefundKind | null;
    /** How many of the line's units it concerns. When left out, all that have not been returned. */
    quantity?: number | string | null;
    /** The refund with tax, in whole dollars. */
    amount: number;
  }[];
  /** The buyer sees it. */
  reason?: string | null;
  /** How the buyer agreed, such as who said so on the telephone. */
  consent?: string | null;
}

export interface AllowanceLine {
  seq: number;
  description: string;
  /** Absent from allowances that version 0.1.0 gave. */
  kind?: RefundKind;
  quantity: string;
  /** The refund for each unit. As the invoice declares its prices: with tax for a consumer, before tax for a business. */
  unitPrice: string;
  /** The refund with tax. */
  amount: number;
  taxAmount: number;
  taxType: TaxType;
  unit: string | null;
}

/** A refund that has been checked and priced. The buyer gets `totalAmount` back. */
export interface Refund extends Amounts {
  items: AllowanceLine[];
}

export interface Allowance extends Refund {
  id: string;
  number: string;
  invoiceId: string;
  invoiceNumber: string;
  /** Only if another system issued the invoice. `invoiceId` is then found under `/v1/outside-invoices`. */
  outsideInvoice?: OutsideInvoiceHead | null;
  /** The period in which it was given, which may be later than the invoice's. */
  period: string;
  issuedAt: string;
  issuedBy: string;
  status: DocumentStatus;
  transmission: MessageState;
  voidTransmission: MessageState | null;
  reason: string | null;
  /** How the buyer agreed. */
  consent: string | null;
  voidReason: string | null;
  voidConsent: string | null;
  voidedAt: string | null;
}

export interface AllowanceQuery extends PageQuery {
  period?: string;
}
