import type { Track, TrackImport } from '@einvoice/core/api/track';
import { subtract } from '@einvoice/core/tracks/ranges';
import { contains, type Allocation } from '@einvoice/core/tracks/track';
import type { Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { allOf, insertTrack, type NewTrack } from './adding';
import { completeTrack, lastRecovered } from './recovered';
import { toTrack } from './replies';
import { allotmentOf } from './shares/moving';

/** A typed track that the platform lists was really allocated, so its rest must be reported. */
const confirm = async (
  trx: Transaction,
  track: TrackRow,
  source: Track['source'],
): Promise<TrackRow> =>
  track.source === 'typed' ? trx.tracks.update(track, { source, allocated: true }) : track;

/** The tracks in a range's way. A typed one that sticks out loses any end that is not ours. */
export async function tracksIn(trx: Transaction, range: Allocation): Promise<TrackRow[]> {
  for (const track of await trx.tracks.overlapping(range, { deleted: false })) {
    if (contains(range, track) || track.source !== 'typed') continue;
    const ownEnd = track.allocated ? track.lastNo : track.nextNo - 1;
    if (track.startNo <= ownEnd && ownEnd < track.endNo) {
      await trx.tracks.update(track, { endNo: ownEnd, lastNo: ownEnd });
    }
  }
  return trx.tracks.overlapping(range, { deleted: false });
}

/** An E0401 must name the range as allocated, so each track that is only a part of it remembers it. */
async function noteAllotment(
  trx: Transaction,
  range: NewTrack,
  assigned: TrackRow[],
): Promise<void> {
  const { startNo, endNo, source } = range;
  const own = (await trx.tracks.overlapping(range)).filter((track) => track.source !== 'assigned');
  for (const track of [...own, ...assigned]) {
    if (!track.allotment && contains(track, range)) continue;
    await trx
      .ofSeller(track.sellerId)
      .tracks.update(track, { allotment: { startNo, endNo, source } });
  }
}

/** Adds what is missing of a range, given the seller's tracks in it and those that its branches hold. */
export async function fillRange(
  trx: Transaction,
  range: NewTrack,
  known: TrackRow[],
  assigned: TrackRow[],
  now: Date,
): Promise<Pick<TrackImport, 'added' | 'unchanged'>> {
  const booklet = lastRecovered(known);
  const added = booklet ? [await completeTrack(trx, booklet, range, now)] : [];
  const parts = booklet ? await trx.tracks.overlapping(range, { deleted: false }) : known;
  const unchanged: Track[] = [];
  for (const part of parts.filter(({ id }) => id !== booklet?.id)) {
    unchanged.push(toTrack(await confirm(trx, part, range.source), now));
  }
  // Where somebody has added only a part of the range, the rest may be another system's.
  const isPartly =
    parts.length > 0 || assigned.some((track) => !contains(allotmentOf(track), range));
  const state = isPartly ? 'waiting' : range.state;
  for (const gap of subtract([range], [...parts, ...assigned])) {
    added.push(await insertTrack(trx, allOf({ ...range, ...gap, state }), now));
  }
  await noteAllotment(trx, range, assigned);
  return { added, unchanged };
}
