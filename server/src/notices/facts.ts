import type { Allowance } from '@einvoice/core/api/allowance';
import type { Amounts, InvoiceSummary, Line } from '@einvoice/core/api/invoice';
import type { PostalAddress, Winner } from '@einvoice/core/api/winner';
import { carrierOf } from '@einvoice/core/invoices/carrier';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { rocPeriodLabel } from '@einvoice/core/period';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import { lineName, quantityWithUnit } from '../proofs/layout/wording';

// What a buyer is told, in the same words by mail and on their page.

export type Fact = [label: string, value: string];

/** Leaves out those that do not apply. */
export const facts = (all: Record<string, string | false | null | undefined>): Fact[] =>
  Object.entries(all).filter((fact): fact is Fact => Boolean(fact[1]));

export const money = (amount: number): string => `${formatNumber(amount)} 元`;

export const invoiceFacts = (invoice: InvoiceHeading): Fact[] =>
  facts({
    發票號碼: invoice.number,
    發票期別: rocPeriodLabel(invoice.period),
    開立日期: invoice.date,
    開立時間: !invoice.date && taiwanDateTime(invoice.issuedAt),
    隨機碼: !invoice.donationCode && invoice.randomCode,
    買方名稱: invoice.buyerTaxId && invoice.buyerName,
    買方統一編號: invoice.buyerTaxId,
    訂單編號: invoice.orderId,
  });

export const allowanceFacts = ({ number, issuedAt, reason }: Allowance): Fact[] =>
  facts({ 折讓證明單號碼: number, 折讓時間: taiwanDateTime(issuedAt), 折讓原因: reason });

export const voidFacts = ({ voidedAt, voidReason }: InvoiceSummary | Allowance): Fact[] =>
  facts({ 作廢時間: voidedAt && taiwanDateTime(voidedAt), 作廢原因: voidReason });

export const lineFact = (line: Line): Fact => [
  `${lineName(line)} × ${quantityWithUnit(line)}`,
  money(line.amount),
];

/** The last is the total. A consumer is not shown the tax apart (營業稅法 §32). */
export const totalFacts = ({ type }: InvoiceHeading, amounts: Amounts): Fact[] =>
  facts({
    未稅金額: type === 'B2B' && money(amounts.salesAmount),
    營業稅: type === 'B2B' && money(amounts.taxAmount),
    總計: money(amounts.totalAmount),
  });

const IF_NO_PAPER = '如果沒有收到，請與本店聯絡。';

export const donatedTo = (donationCode: string): string =>
  `這張發票已捐贈（捐贈碼 ${donationCode}），因此不顯示號碼末三碼。`;

/** Null for a business with no carrier. */
export function whereItIs(invoice: InvoiceSummary): string | null {
  const { donationCode, type } = invoice;
  if (donationCode) return donatedTo(donationCode);
  const carrier = carrierOf(invoice);
  if (carrier) return `這張發票已存入您的${carrier.name.zh}。`;
  return type === 'B2C' ? `兌獎請憑紙本電子發票證明聯。${IF_NO_PAPER}` : null;
}

type Prize = Pick<Winner, 'prizeAmount' | 'claim' | 'claimFrom' | 'claimUntil'>;

export const prizeFacts = ({ prizeAmount, claim, claimFrom, claimUntil }: Prize): Fact[] =>
  facts({
    中獎金額: money(prizeAmount),
    領獎期間: claim !== 'paid' && `${claimFrom} 至 ${claimUntil}`,
  });

/** For the prizes that are the buyer's. */
export const HOW_TO_CLAIM: Partial<Record<Winner['claim'], string>> = {
  proof:
    '領獎須憑電子發票證明聯正本，我們會列印後寄給您。收到後，請在領獎期間內帶著身分證件到兌獎據點領取。',
  paper: `請在領獎期間內，帶著紙本電子發票證明聯與身分證件到兌獎據點領取。${IF_NO_PAPER}`,
  carrier: '請在領獎期間內以「統一發票兌獎」App 領獎，或憑載具到超商多媒體機列印證明聯後領取。',
  paid: '獎金會由財政部匯入您設定的帳戶，不必另外領取。',
};

export const addressFacts = ({ recipient, address, phone }: PostalAddress): Fact[] =>
  facts({ 收件人: recipient, 收件地址: address, 聯絡電話: phone });
