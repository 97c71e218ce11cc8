import type { AllowanceLine, RefundKind } from '@einvoice/core/api/allowance';
import type { InvoiceSummary, Line, Sale } from '@einvoice/core/api/invoice';
import { hyphenated } from '@einvoice/core/invoice-number';
import { hideIfDonated } from '@einvoice/core/invoices/donation';
import { formatNumber } from '@einvoice/core/text';

export const TAX_TYPE_NAMES: Record<Sale['taxType'], string> = {
  taxable: '應稅',
  zero: '零稅率',
  exempt: '免稅',
  mixed: '混合稅率',
};

const REFUND_KIND_NAMES: Record<RefundKind, string> = { return: '退貨', price_cut: '折價' };

/** A line's name, and for a refund whether it came back. */
export const lineName = ({
  description,
  kind,
}: Pick<AllowanceLine, 'description' | 'kind'>): string =>
  kind ? `${description}（${REFUND_KIND_NAMES[kind]}）` : description;

/** A unit that begins with a digit is bracketed, or two of `6入` would read as 26. */
export const quantityWithUnit = ({ quantity, unit }: Pick<Line, 'quantity' | 'unit'>): string =>
  formatNumber(quantity) + (unit ?? '').replace(/^\s*\p{Nd}.*/su, '（$&）');

export const shownNumber = (invoice: Pick<InvoiceSummary, 'number' | 'donationCode'>): string =>
  hideIfDonated(invoice, hyphenated(invoice.number));

export const shownRandomCode = ({ donationCode, randomCode }: InvoiceSummary): string =>
  donationCode ? '****' : randomCode;

export const TITLES = { original: '電子發票證明聯', reprint: '電子發票證明聯補印' };

/** The code under which a business buyer files the invoice. */
export const BUYER_FORMAT = 25;

const DIGITS = '零壹貳參肆伍陸柒捌玖';
const UNITS = [
  [1e8, '億'],
  [1e4, '萬'],
  [1000, '仟'],
  [100, '佰'],
  [10, '拾'],
] as const;

/** A whole number in the capital numerals (中文大寫) that cannot be altered with a pen. */
export function capitalNumerals(amount: number): string {
  const [unit, name] = UNITS.find(([value]) => amount >= value) ?? [];
  if (!unit) return DIGITS.charAt(amount);
  const head = capitalNumerals(Math.floor(amount / unit)) + name;
  const rest = amount % unit;
  if (rest === 0) return head;
  return head + (rest < unit / 10 ? '零' : '') + capitalNumerals(rest);
}
