import type { Allowance } from '@einvoice/core/api/allowance';
import type { Amounts, InvoiceDocument, Line } from '@einvoice/core/api/invoice';
import type { DocumentStatus, Seller } from '@einvoice/core/api/terms';
import { hideIfDonated } from '@einvoice/core/invoices/donation';
import { rocPeriodLabel } from '@einvoice/core/period';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import { lineName } from '../proofs/layout/wording';
import { paragraphs, type MailText, type Paragraph } from './mail-text';

/** An invoice, or one of its allowances, has been issued or voided. */
export interface News {
  invoice: InvoiceDocument;
  allowance: Allowance | null;
  became: DocumentStatus;
}

const CARRIER_NAMES: Record<string, string> = { mobile: '手機條碼', citizen: '自然人憑證' };

const money = (amount: number): string => `${formatNumber(amount)} 元`;

const itemLine = ({ quantity, unit, amount, ...line }: Line): string =>
  `${lineName(line)} × ${formatNumber(quantity)}${unit ?? ''}：${money(amount)}`;

const totals = ({ type }: InvoiceDocument, amounts: Amounts): Paragraph => [
  type === 'B2B' && `未稅金額：${money(amounts.salesAmount)}`,
  type === 'B2B' && `營業稅：${money(amounts.taxAmount)}`,
  `總計：${money(amounts.totalAmount)}`,
];

const invoiceFacts = (invoice: InvoiceDocument): Paragraph => [
  `發票號碼：${invoice.number}`,
  `發票期別：${rocPeriodLabel(invoice.period)}`,
  `開立時間：${taiwanDateTime(invoice.issuedAt)}`,
  !invoice.donationCode && `隨機碼：${invoice.randomCode}`,
  invoice.buyerTaxId && `買方統一編號：${invoice.buyerTaxId}`,
  invoice.orderId && `訂單編號：${invoice.orderId}`,
];

const allowanceFacts = ({ number, issuedAt }: Allowance): Paragraph => [
  `折讓證明單號碼：${number}`,
  `折讓時間：${taiwanDateTime(issuedAt)}`,
];

function whereItIs({ donationCode, carrierType, type }: InvoiceDocument): string {
  if (donationCode) return `這張發票已捐贈（捐贈碼 ${donationCode}），因此不顯示號碼末三碼。`;
  if (type === 'B2B') return '電子發票證明聯請見附件。';
  const carrier = CARRIER_NAMES[carrierType];
  return carrier ? `這張發票已存入您的${carrier}載具。` : '兌獎請憑紙本電子發票證明聯。';
}

export function buyerText(seller: Seller, { invoice, allowance, became }: News): MailText {
  const document = allowance ?? invoice;
  const name = allowance ? '電子發票折讓證明單' : '電子發票';
  const verb = became === 'issued' ? '開立' : '作廢';
  // A donor is always told, since it explains the hidden digits.
  const saysWhere = invoice.donationCode !== null || (!allowance && !invoice.voidedAt);
  const text = paragraphs(
    ['您好：'],
    [`${seller.name}已${verb}下列${name}。`],
    invoiceFacts(invoice),
    allowance ? allowanceFacts(allowance) : [],
    // Also in a notice of issue that left late, and may arrive after that of the void.
    document.voidedAt
      ? [`作廢時間：${taiwanDateTime(document.voidedAt)}`, `作廢原因：${document.voidReason}`]
      : [],
    document.items.map(itemLine),
    totals(invoice, document),
    [saysWhere && whereItIs(invoice), '本通知不得用於兌獎。'],
    [seller.name, `統一編號：${seller.taxId}`, seller.address],
  );
  const subject = `${seller.name} ${name}${verb}通知 ${invoice.number}`;
  return { subject: hideIfDonated(invoice, subject), text: hideIfDonated(invoice, text) };
}
