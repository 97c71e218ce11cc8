import type { InvoiceSummary } from '../api/invoice';
import type { NumberCounts, TrackStanding } from '../api/period';
import type { NumberRange, Track } from '../api/track';
import { total } from '../money';
import { countNumbers } from '../tracks/ranges';
import { outsidePart } from '../tracks/track';
import { isDropped } from '../transmission/message';

export type Transmitted = Pick<InvoiceSummary, 'status' | 'transmission' | 'voidTransmission'>;

/** Where an invoice's number stands on the platform. */
export function standingOf(invoice: Transmitted): keyof NumberCounts {
  const { status, transmission, voidTransmission } = invoice;
  if (isDropped(transmission)) return 'blank';
  const latest = status === 'voided' ? voidTransmission : transmission;
  return latest === 'uploaded' ? status : 'unconfirmed';
}

export function trackStanding(
  track: Pick<Track, 'prefix' | 'startNo' | 'endNo' | 'firstNo' | 'lastNo' | 'nextNo'> & {
    allocated: boolean;
  },
  invoices: (Transmitted & { count: number })[],
  lost: NumberRange[],
  usedByOthers: NumberRange[] = [],
  passedBlank: NumberRange[] = [],
): TrackStanding {
  const { prefix, startNo, endNo, lastNo, nextNo, allocated } = track;
  const counts = addCounts([]);
  counts.elsewhere = outsidePart(track) + countNumbers(lost);
  counts[allocated ? 'blank' : 'unallocated'] = lastNo - nextNo + 1 + countNumbers(passedBlank);
  for (const group of invoices) counts[standingOf(group)] += group.count;
  counts.blank -= countNumbers(usedByOthers);
  counts.elsewhere += countNumbers(usedByOthers);
  return { prefix, startNo, endNo, ...counts };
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
