import type { Allowance, AllowanceRequest } from './allowance';
import type { StatusEvent } from './event';
import type { Amounts, InvoiceRequest, Line, LineRequest, Sale } from './invoice';
import type { PageQuery } from './page';

// An outside invoice is one that another system issued. It is entered only to be refunded.

// prettier-ignore
type Particular =
  | 'type' | 'buyerTaxId' | 'buyerName' | 'buyerEmail' | 'buyerAddress'
  | 'pricesIncludeTax' | 'customsClearance' | 'orderId' | 'payment';

export interface OutsideLineRequest extends LineRequest {
  /** What the other system's allowances have refunded of it, with tax. */
  refundedAmount?: number | null;
}

export interface OutsideInvoiceRequest extends Pick<InvoiceRequest, Particular> {
  number: string;
  /** `YYYY-MM-DD`, as on the invoice. */
  date: string;
  /** All of its lines, discounts included. Each one's `seq` is its place here, from 1. */
  items: OutsideLineRequest[];
  /** As on the invoice. The lines must come to it. */
  totalAmount: number;
}

export interface OutsideAllowanceRequest extends AllowanceRequest {
  invoice: OutsideInvoiceRequest;
}

/** What an allowance keeps of it. */
export interface OutsideInvoiceHead extends Pick<Sale, Particular | 'totalAmount'> {
  number: string;
  date: string;
}

export interface OutsideLine extends Line {
  /** By the other system, with tax. */
  refundedAmount: number;
}

/** A request that has been tidied, checked and priced. */
export interface OutsideSale extends OutsideInvoiceHead, Amounts {
  items: OutsideLine[];
}

export interface OutsideInvoiceSummary {
  id: string;
  number: string;
  date: string;
}

/** As it was entered for its latest allowance. */
export interface OutsideInvoice extends OutsideInvoiceSummary, OutsideSale {
  /** Oldest first. */
  events: StatusEvent[];
  /** Oldest first, voided ones included. */
  allowances: Allowance[];
}

export interface OutsideInvoiceQuery extends PageQuery {
  number?: string;
}
