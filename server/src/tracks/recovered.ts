import type { Track } from '@einvoice/core/api/track';
import { merge, subtract } from '@einvoice/core/tracks/ranges';
import { overlaps, within } from '@einvoice/core/tracks/track';
import type { Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { allOf, insertTrack, reclaimDeleted, type NewTrack } from './adding';
import { foreignIn } from './foreign-numbers';
import { skipThrough } from './lost-numbers';
import { toTrack } from './replies';

// Turnkey's files name numbers, not tracks. So of a track that its backup lacks, a restore brings
// back only the booklets that were sold from. They are `recovered` until the track is added again.

export const lastRecovered = (tracks: TrackRow[]): TrackRow | undefined =>
  tracks
    .filter(({ source }) => source === 'recovered')
    .sort((a, b) => a.startNo - b.startNo)
    .at(-1);

/** Lets the track's last recovered booklet run on to its end. All before that booklet is used up. */
export async function completeTrack(
  trx: Transaction,
  { id }: TrackRow,
  track: NewTrack,
  now: Date,
): Promise<Track> {
  const { period, prefix, source } = track;
  const foreign = await foreignIn(trx, track);
  const locked = await trx.tracks.lockPeriods([period]);
  const known = locked.filter((other) => !other.deleted && overlaps(other, track));
  const booklet = await trx.tracks.lock(id);

  for (const gap of subtract([track], known).map((range) => ({ period, prefix, ...range }))) {
    if (gap.endNo < booklet.startNo) {
      await insertTrack(trx, { ...allOf(gap), source, state: 'active' }, now);
    } else if (gap.startNo === booklet.endNo + 1) {
      await reclaimDeleted(trx, gap);
      const lastNo = booklet.lastNo < booklet.endNo ? booklet.lastNo : gap.endNo;
      await trx.tracks.update(booklet, {
        endNo: gap.endNo,
        lastNo: Math.max(Math.min(lastNo, track.lastNo), booklet.nextNo - 1),
        foreign: merge([...booklet.foreign, ...within(foreign, gap)]),
        // Its period then closes again, and reports the new numbers.
        state: booklet.state === 'sealed' ? 'stopped' : booklet.state,
      });
    }
  }
  for (const part of known) {
    if (part.source === 'recovered') await trx.tracks.update(part, { source });
  }
  await skipThrough(trx, { ...track, highestNo: Math.max(booklet.startNo, track.firstNo) - 1 });
  return toTrack(await trx.tracks.lock(id), now);
}
