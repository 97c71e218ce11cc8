import type { InvoiceDocument, InvoiceSummary } from '../api/invoice';
import { periodOf } from '../period';
import { Refusal } from '../refusal';
import { later, MINUTE } from '../time';
import type { AcceptedSale } from './sale';

const CLOCK_TOLERANCE = 5 * MINUTE;

export const isClockBehind = (now: Date, lastSaleAt: Date | null): boolean =>
  lastSaleAt !== null && later(now, CLOCK_TOLERANCE) < lastSaleAt;

export function checkClock(now: Date, lastSaleAt: Date | null): void {
  if (isClockBehind(now, lastSaleAt)) {
    throw new Refusal(
      'clock_behind',
      "The server's clock is more than 5 minutes behind the last sale or closing. Set the clock right.",
    );
  }
}

/** A later number never has an earlier time, so a clock slightly behind takes the last sale's. */
export function saleTime(now: Date, lastSaleAt: Date | null): Date {
  checkClock(now, lastSaleAt);
  return lastSaleAt && lastSaleAt > now ? lastSaleAt : now;
}

export const noNumbers = (period: string): Refusal =>
  new Refusal(
    'no_numbers_available',
    `No numbers available for period ${period}. Add or start a track.`,
  );

/** What an invoice gets at the moment of issue. */
type Numbering = Pick<
  InvoiceDocument,
  'id' | 'number' | 'issuedAt' | 'issuedBy' | 'idempotencyKey' | 'randomCode'
>;

/** An invoice as it stands the moment that it gets its number. */
export const newInvoice = (
  { sale, warnings }: Omit<AcceptedSale, 'backdate'>,
  numbering: Numbering,
): InvoiceDocument => ({
  period: periodOf(numbering.issuedAt),
  version: 1,
  status: 'issued',
  transmission: 'pending',
  voidTransmission: null,
  rejectCode: null,
  rejectReason: null,
  voidReason: null,
  voidConsent: null,
  voidedAt: null,
  printed: false,
  deliveredByMail: false,
  warnings,
  ...numbering,
  ...sale,
});

/** Whether its buyer is still owed the paper proof. */
export const awaitsPrint = ({
  status,
  printProof,
  printed,
  deliveredByMail,
}: InvoiceSummary): boolean => status === 'issued' && printProof && !printed && !deliveredByMail;
