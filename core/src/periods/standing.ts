import type { InvoiceSummary } from '../api/invoice';
import type { NumberCounts, TrackStanding } from '../api/period';
import type { NumberRange, Track } from '../api/track';
import { total } from '../money';
import { rangesLabelled, type LabelledRange } from '../tracks/labels';
import { countNumbers } from '../tracks/ranges';
import { isDropped } from '../transmission/message';

export type Transmitted = Pick<InvoiceSummary, 'status' | 'transmission' | 'voidTransmission'>;

/** Where an invoice's number stands on the platform. */
export function standingOf(invoice: Transmitted): keyof NumberCounts {
  const { status, transmission, voidTransmission } = invoice;
  if (isDropped(transmission)) return 'blank';
  const latest = status === 'voided' ? voidTransmission : transmission;
  return latest === 'uploaded' ? status : 'unconfirmed';
}

/** The labels say how many numbers have invoices, and the groups of invoices how far those have got. */
export function trackStanding(
  { prefix, startNo, endNo }: NumberRange & Pick<Track, 'prefix'>,
  ranges: LabelledRange[],
  invoices: (Transmitted & { count: number })[],
): TrackStanding {
  const labelled = (label: LabelledRange['label']): number =>
    countNumbers(rangesLabelled(ranges, label));
  const standing = (as: keyof NumberCounts): number =>
    total(
      invoices.filter((group) => standingOf(group) === as),
      'count',
    );
  return {
    prefix,
    startNo,
    endNo,
    issued: standing('issued'),
    voided: standing('voided'),
    unconfirmed: Math.max(
      standing('unconfirmed'),
      // An invoice that no group counts is not known to be on the platform.
      labelled('invoiced') - standing('issued') - standing('voided'),
    ),
    blank: labelled('blank'),
    elsewhere: labelled('elsewhere'),
    unallocated: labelled('unallocated'),
    missing: labelled('missing'),
  };
}

export const addCounts = (counts: NumberCounts[]): NumberCounts => ({
  issued: total(counts, 'issued'),
  voided: total(counts, 'voided'),
  unconfirmed: total(counts, 'unconfirmed'),
  blank: total(counts, 'blank'),
  elsewhere: total(counts, 'elsewhere'),
  unallocated: total(counts, 'unallocated'),
  missing: total(counts, 'missing'),
});
