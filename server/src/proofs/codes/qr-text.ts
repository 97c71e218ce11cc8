import { createCipheriv } from 'node:crypto';
import type { InvoiceDocument, Line } from '@einvoice/core/api/invoice';
import { declaredAmounts } from '@einvoice/core/invoices/pricing';
import { rocYear, taiwanDate } from '@einvoice/core/time';

// Fixed by the authority's barcode specification.
const IV = Buffer.from('Dt8lyToo17X/XkXaQvihuA==', 'base64');
const NO_BUYER = '00000000';
const UNUSED_SELLER_AREA = '**********';
const UTF_8 = 1;
const RIGHT_START = '**';

/** What a QR code of version 6 holds, the smallest that the authority allows. */
export const SMALLEST_QR_BYTES = 134;

function verification({ number, randomCode }: InvoiceDocument, aesKey: string): string {
  const cipher = createCipheriv('aes-128-cbc', Buffer.from(aesKey, 'hex'), IV);
  return Buffer.concat([cipher.update(number + randomCode), cipher.final()]).toString('base64');
}

const hex = (amount: number): string => amount.toString(16).padStart(8, '0');

/** The 77 characters that open the left code. */
export function qrHead(invoice: InvoiceDocument, sellerTaxId: string, aesKey: string): string {
  const date = taiwanDate(invoice.issuedAt);
  const { salesAmount, totalAmount } = declaredAmounts(invoice);
  return [
    invoice.number,
    rocYear(date) + date.slice(5).replace('-', ''),
    invoice.randomCode,
    hex(salesAmount),
    hex(totalAmount),
    invoice.buyerTaxId ?? NO_BUYER,
    sellerTaxId,
    verification(invoice, aesKey),
  ].join('');
}

const itemText = ({ description, quantity, unitPrice }: Line): string =>
  `${description.replaceAll(':', '：')}:${quantity}:${unitPrice}:`;

interface QrTexts {
  left: string;
  right: string;
  holdsEveryLine: boolean;
}

/** Fills two codes of `capacity` bytes each with whole lines, in order, leaving out what won't fit. */
export function qrTexts(head: string, lines: Line[], capacity: number): QrTexts {
  const opening = (count: number): string =>
    `${head}:${UNUSED_SELLER_AREA}:${count}:${lines.length}:${UTF_8}:`;
  const fits = (text: string): boolean => Buffer.byteLength(text) <= capacity;

  let left = '';
  let right = '';
  let count = 0;
  for (const item of lines.values().map(itemText)) {
    if (right === '' && fits(opening(lines.length) + left + item)) left += item;
    else if (fits(RIGHT_START + right + item)) right += item;
    else continue;
    count += 1;
  }

  // The colon after the last field goes. One at the seam stays, so that the halves join.
  left = opening(count) + left;
  return {
    left: right === '' ? left.slice(0, -1) : left,
    right: RIGHT_START + right.slice(0, -1),
    holdsEveryLine: count === lines.length,
  };
}
