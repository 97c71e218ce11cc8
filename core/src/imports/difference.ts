import type { ImportOrder } from '../api/import';
import type { Sale } from '../api/invoice';
import type { RowError } from '../api/order-file';
import { formatNumber } from '../text';
import { fault, type Fault } from './row-errors';
import { TEMPLATE_TITLES } from './template';

const BUYER = ['buyerTaxId', 'buyerName', 'buyerEmail', 'carrierCode', 'donationCode'] as const;

interface Content extends Pick<Sale, 'totalAmount' | (typeof BUYER)[number]> {
  /** That of its first line. */
  description: string | undefined;
}

/** As much of a live invoice as tells whether an order in a file is the sale that it was issued for. */
export interface InvoiceOutline extends Content {
  refundedAmount: number;
  isImported: boolean;
  /** What it said when it was issued, if it has been corrected since. */
  firstVersion?: Content | null;
  /** The buyer's addresses that the staff have replaced. */
  formerEmails?: string[];
}

/** With the `skipReason` that the file gives it. */
type FiledOrder = Pick<ImportOrder, 'row' | 'sale' | 'skipReason' | 'errors'>;

export const isCalledOff = ({ skipReason, errors }: FiledOrder): boolean =>
  skipReason === 'cancelled' ||
  skipReason === 'refunded' ||
  errors.some(({ cause }) => cause === 'returned');

function compare(order: FiledOrder, invoice: InvoiceOutline): Fault | null {
  const { sale } = order;
  const { totalAmount, refundedAmount, formerEmails = [] } = invoice;
  if (!sale)
    return isCalledOff(order) && refundedAmount === 0
      ? fault('called_off', formatNumber(totalAmount))
      : null;
  if (![totalAmount, totalAmount - refundedAmount].includes(sale.totalAmount))
    return fault('other_total', formatNumber(sale.totalAmount), formatNumber(totalAmount));
  // A cashier or a web shop may have worded the same sale in another way.
  if (!invoice.isImported) return null;
  const hasGoods =
    refundedAmount > 0 || sale.items.some(({ description }) => description === invoice.description);
  const hasFormerEmail = formerEmails.some((email) => email === sale.buyerEmail);
  const buyer = hasFormerEmail ? { ...invoice, buyerEmail: sale.buyerEmail } : invoice;
  const hasBuyer = BUYER.every((field) => !sale[field] || sale[field] === buyer[field]);
  return hasGoods && hasBuyer ? null : fault('other_content');
}

/**
 * An order that has an invoice gets no other. If its number has been used twice, or it has changed
 * since, skipping it in silence would leave a sale without the right invoice.
 *
 * A mistake that was corrected here is still in the shop's next export. So a file may also agree with
 * the invoice's first version: voiding the invoice and importing again would bring the mistake back.
 */
export function differencesOf(order: FiledOrder, invoice: InvoiceOutline): RowError[] {
  const found = compare(order, { ...invoice, ...invoice.firstVersion }) && compare(order, invoice);
  return found ? [{ row: order.row, field: TEMPLATE_TITLES.orderId, ...found }] : [];
}
