import type { InvoiceSummary } from '../api/invoice';
import type { OutsideInvoiceHead } from '../api/outside-invoice';
import { periodOfDate } from '../period';
import { dayStart } from '../time';

/** What an allowance's XML, paper and mail say of its invoice, whichever system issued that. */
// prettier-ignore
export interface InvoiceHeading extends Pick<
  InvoiceSummary,
  | 'number' | 'period' | 'issuedAt' | 'type' | 'orderId' | 'payment' | 'donationCode'
  | 'buyerTaxId' | 'buyerName' | 'buyerEmail' | 'buyerAddress'
> {
  randomCode: string | null;
  /** Only where the time is not known. `issuedAt` is then the start of this day. */
  date?: string;
}

export const outsideHeading = (invoice: OutsideInvoiceHead): InvoiceHeading => ({
  ...invoice,
  period: periodOfDate(invoice.date),
  issuedAt: dayStart(invoice.date).toISOString(),
  randomCode: null,
  donationCode: null,
});
