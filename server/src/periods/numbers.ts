import {
  labelTrack,
  rangesLabelled,
  type LabelledRange,
  type NumberRecords,
} from '@einvoice/core/tracks/labels';
import { countNumbers, merge } from '@einvoice/core/tracks/ranges';
import { allocationOf, overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { Tables } from '../store/store';
import type { TrackRow } from '../store/tracks';

// Each function here asks several questions, so call it in a snapshot or under the numbering lock.

export interface TrackNumbers {
  track: TrackRow;
  ranges: LabelledRange[];
}

type Exceptions = Required<Omit<NumberRecords, 'invoices'>>;

/** All the records but the invoices themselves, which are many. */
async function readExceptions(store: Tables, period: string): Promise<Map<TrackRow, Exceptions>> {
  const tracks = await store.tracks.of([period]);
  const dropped = await store.invoices.droppedIn(period);
  const lost = await store.lostNumbers.in(period);
  const allDropped = dropped.map(({ number, isDuplicate }) => ({
    ...allocationOf(period, number),
    isDuplicate,
  }));
  const exceptions = new Map<TrackRow, Exceptions>();
  for (const track of tracks) {
    const itsDropped = allDropped.filter((range) => overlaps(track, range));
    const declared = lost.filter(({ trackId }) => trackId === track.id);
    const accepted = await store.foreignNumbers.in(track, { acceptedOnly: true });
    exceptions.set(track, {
      dropped: itsDropped,
      declaredUsed: declared.filter(({ blank }) => !blank),
      declaredBlank: declared.filter(({ blank }) => blank),
      acceptedFromOthers: [...accepted, ...itsDropped.filter(({ isDuplicate }) => isDuplicate)],
      sentByOthers: track.foreign,
    });
  }
  return exceptions;
}

/** Labels each of the period's tracks from the invoices themselves. */
export async function labelPeriod(store: Tables, period: string): Promise<TrackNumbers[]> {
  const exceptions = await readExceptions(store, period);
  const numbers = Map.groupBy(await store.invoices.numbersIn(period), ({ prefix }) => prefix);
  return [...exceptions].map(([track, records]) => ({
    track,
    ranges: labelTrack(track, { ...records, invoices: numbers.get(track.prefix) ?? [] }),
  }));
}

/**
 * The same for a screen. Each number that nothing else explains should have an invoice, and if the
 * tallies count just that many, they are believed. Only otherwise are the invoices read.
 */
export async function labelPeriodQuickly(store: Tables, period: string): Promise<TrackNumbers[]> {
  const counts = await store.invoiceTallies.countsByTrack([period]);
  const labelled: TrackNumbers[] = [];
  for (const [track, records] of await readExceptions(store, period)) {
    // Another system may also have used a number that we drew, so that explains nothing here.
    const bare = labelTrack(track, { ...records, invoices: [], acceptedFromOthers: [] });
    const unexplained = rangesLabelled(bare, 'missing');
    const invoices = [...unexplained, ...records.dropped];
    if ((counts.get(track.id) ?? 0) !== countNumbers(invoices)) return labelPeriod(store, period);
    labelled.push({ track, ranges: labelTrack(track, { ...records, invoices }) });
  }
  return labelled;
}

export const missingNumbers = (tracks: TrackNumbers[]): (Allocation & { trackId: string })[] =>
  tracks.flatMap(({ track: { id, period, prefix }, ranges }) =>
    merge(rangesLabelled(ranges, 'missing')).map((range) => ({
      trackId: id,
      period,
      prefix,
      ...range,
    })),
  );
