import type { NumberRange } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import { demand } from './fault';
import {
  periodOn,
  type BlankEntry,
  type InvoiceEntry,
  type Ledger,
  type NumberEntry,
} from './ledger';
import type { Allowance, Cancellation, Issue, Message, RefundLine } from './messages';
import type { BlankReport } from './reports';
import { checkHolder, storeShare } from './share-rules';
import { compactDate } from './time';

export const BOOKLET = 50;

const REPEATED = ['E0201', '訊息重複'] as const;
const NUMBER_TAKEN = ['E1003', 'B2C 發票重覆開立'] as const;
const DATED_AHEAD = ['E1002', '發票開立日期不得過早'] as const;
const BAD_BLANK_REPORT = 'E0613';
/** Made up. The real code for a message out of order is not known, and some are even accepted. */
const DOES_NOT_FIT = 'E9999';

/** Stores a message, or throws the platform's fault and changes nothing. */
export function store(ledger: Ledger, message: Message, now: Date): void {
  const lastDay = compactDate(taiwanDate(later(now, 3 * DAY)));
  if ('cancelDate' in message) {
    demand(message.cancelDate >= message.date, DOES_NOT_FIT, 'It is dated before its document');
    demand(message.cancelDate <= lastDay, ...DATED_AHEAD);
  }
  switch (message.type) {
    case 'F0401':
      return issue(ledger, message, lastDay);
    case 'F0501':
      return cancelInvoice(ledger, message, 'voided');
    case 'F0701':
      return cancelInvoice(ledger, message, 'annulled');
    case 'G0401':
      return allow(ledger, message);
    case 'G0501':
      return cancelAllowance(ledger, message);
    case 'E0402':
      checkHolder(ledger, message);
      return reportBlank(ledger, message);
    case 'E0401':
      return storeShare(ledger, message);
  }
}

const numbersOn = (ledger: Ledger, date: string): Map<string, NumberEntry> =>
  ledger.numbers(periodOn(date));

function storedInvoice(ledger: Ledger, number: string, date: string): InvoiceEntry {
  const entry = numbersOn(ledger, date).get(number);
  demand(entry && entry.state !== 'blank', DOES_NOT_FIT, `${number} was never issued`);
  demand(entry.date === date, DOES_NOT_FIT, `${number} has another date`);
  return entry;
}

function issue(ledger: Ledger, message: Issue, lastDay: string): void {
  const { type, reference, amounts, ...invoice } = message;
  const { date, checksum } = invoice;
  demand(date <= lastDay, ...DATED_AHEAD);
  const numbers = numbersOn(ledger, date);
  const earlier = numbers.get(reference);
  if (earlier) {
    demand(earlier.state !== 'blank', DOES_NOT_FIT, `${reference} was reported blank`);
    const [code, reason] = earlier.checksum === checksum ? REPEATED : NUMBER_TAKEN;
    demand(earlier.state === 'annulled', code, reason);
  }
  numbers.set(reference, { state: 'issued', refunded: 0, ...invoice, ...amounts });
}

function cancelInvoice(ledger: Ledger, message: Cancellation, state: 'voided' | 'annulled'): void {
  const invoice = storedInvoice(ledger, message.reference, message.date);
  demand(invoice.state !== state, ...REPEATED);
  demand(invoice.state !== 'annulled', DOES_NOT_FIT, 'The invoice is annulled');
  demand(invoice.buyerId === message.buyerId, DOES_NOT_FIT, 'The invoice has another buyer');
  demand(invoice.refunded === 0, DOES_NOT_FIT, 'The invoice has a live allowance');
  invoice.state = state;
}

function refundsByInvoice(ledger: Ledger, lines: RefundLine[]): Map<InvoiceEntry, number> {
  const refunds = new Map<InvoiceEntry, number>();
  for (const line of lines) {
    const invoice = storedInvoice(ledger, line.invoiceNumber, line.invoiceDate);
    refunds.set(invoice, (refunds.get(invoice) ?? 0) + line.refund);
  }
  return refunds;
}

function allow(ledger: Ledger, { type, reference, sellerId, ...allowance }: Allowance): void {
  demand(!ledger.allowances.has(reference), ...REPEATED);
  const refunds = refundsByInvoice(ledger, allowance.lines);
  for (const [{ state, buyerId, totalAmount, refunded }, refund] of refunds) {
    demand(state === 'issued', DOES_NOT_FIT, `The invoice is ${state}`);
    demand(buyerId === allowance.buyerId, DOES_NOT_FIT, 'The invoice has another buyer');
    demand(refunded + refund <= totalAmount, DOES_NOT_FIT, 'Allowances exceed the invoice');
  }
  for (const [invoice, refund] of refunds) invoice.refunded += refund;
  ledger.allowances.set(reference, { state: 'issued', ...allowance });
}

function cancelAllowance(ledger: Ledger, { reference, date, buyerId }: Cancellation): void {
  const allowance = ledger.allowances.get(reference);
  demand(allowance, DOES_NOT_FIT, `${reference} was never issued`);
  demand(allowance.state === 'issued', ...REPEATED);
  demand(allowance.date === date, DOES_NOT_FIT, 'The allowance has another date');
  demand(allowance.buyerId === buyerId, DOES_NOT_FIT, 'The allowance has another buyer');
  const refunds = refundsByInvoice(ledger, allowance.lines);
  for (const [invoice, refund] of refunds) invoice.refunded -= refund;
  allowance.state = 'voided';
}

export const numbersIn = (prefix: string, { startNo, endNo }: NumberRange): string[] =>
  Array.from({ length: endNo - startNo + 1 }, (_, step) => invoiceNumber(prefix, startNo + step));

const inOneBooklet = ({ startNo, endNo }: NumberRange): boolean =>
  startNo <= endNo && Math.floor(startNo / BOOKLET) === Math.floor(endNo / BOOKLET);

function reportBlank(ledger: Ledger, { period, prefix, ranges, branchId }: BlankReport): void {
  demand(ranges.every(inOneBooklet), BAD_BLANK_REPORT, 'A range crosses booklets');
  const numbers = ledger.numbers(period);
  const reported = ranges.flatMap((range) => numbersIn(prefix, range));
  demand(new Set(reported).size === reported.length, BAD_BLANK_REPORT, 'Ranges overlap');

  // A new range replaces the whole of each stored range that it overlaps.
  const replaced = new Set<BlankEntry>();
  for (const number of reported) {
    const entry = numbers.get(number);
    if (!entry) continue;
    demand(entry.state === 'blank', BAD_BLANK_REPORT, `${number} is ${entry.state}`);
    replaced.add(entry);
  }
  for (const range of replaced) {
    for (const number of numbersIn(prefix, range)) numbers.delete(number);
  }
  for (const range of ranges) {
    const entry: BlankEntry = { state: 'blank', branchId, ...range };
    for (const number of numbersIn(prefix, range)) numbers.set(number, entry);
  }
}
