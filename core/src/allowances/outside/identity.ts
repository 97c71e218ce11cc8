import type { InvoiceSummary } from '../../api/invoice';
import type { OutsideSale } from '../../api/outside-invoice';
import type { NumberRange, Track } from '../../api/track';
import { splitNumber } from '../../invoice-number';
import { refuseObstacle } from '../../invoices/voiding';
import { contains } from '../../tracks/track';

/**
 * Takes days or periods. A number comes round again only in another year, so within one it is the same
 * invoice, however its date was typed.
 */
export const isSameYear = (one: string, other: string): boolean =>
  one.slice(0, 4) === other.slice(0, 4);

interface OwnTrack extends Pick<Track, 'period' | 'prefix' | 'nextNo' | 'lastNo'> {
  /** The numbers that results show another system to have used. */
  foreign?: NumberRange[];
}

/** Refuses a number that we have issued, or have yet to draw or to report as blank. */
export function refuseOwnNumber(
  { number, date }: OutsideSale,
  invoices: Pick<InvoiceSummary, 'id' | 'number' | 'period'>[],
  tracks: OwnTrack[],
): void {
  const own = invoices.find((each) => each.number === number && isSameYear(each.period, date));
  if (own) {
    const extras = { invoiceId: own.id, invoiceNumber: number };
    refuseObstacle('allowance_not_allowed', 'own_invoice', extras);
  }
  const { prefix, serial } = splitNumber(number);
  const asked = { startNo: serial, endNo: serial };
  const hasItUnused = (track: OwnTrack): boolean =>
    track.prefix === prefix &&
    isSameYear(track.period, date) &&
    contains({ startNo: track.nextNo, endNo: track.lastNo }, asked) &&
    !track.foreign?.some((range) => contains(range, asked));
  if (tracks.some(hasItUnused)) refuseObstacle('allowance_not_allowed', 'own_number');
}

/**
 * What the platform knows it by, and all that decides how much is left of it. Idempotency records
 * keep a hash of this, so its order is frozen.
 */
// prettier-ignore
export const termsOf = (sale: OutsideSale): unknown[] => [
  sale.number, sale.date, sale.buyerTaxId, sale.pricesIncludeTax, sale.customsClearance, sale.totalAmount,
  sale.items.map((line) => [
    line.description, line.quantity, line.unitPrice, line.amount, line.taxType, line.refundedAmount,
  ]),
];

/** For an invoice that has a live allowance. Without one, a mistyped entry is simply replaced. */
export function refuseOtherTerms(entered: OutsideSale, now: OutsideSale): void {
  if (JSON.stringify(termsOf(entered)) !== JSON.stringify(termsOf(now))) {
    refuseObstacle('allowance_not_allowed', 'entered_differently');
  }
}
