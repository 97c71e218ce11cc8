import type { Track } from '@einvoice/core/api/track';
import { merge, subtract } from '@einvoice/core/tracks/ranges';
import { overlaps, within } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import { allOf, insertTrack, reclaimDeleted, type NewTrack } from './adding';
import { skipThrough } from './lost-numbers';
import { lockTrack, toTrack, tracksOf, updateTrack, type TrackRow } from './queries';
import { straysIn } from './strays';

// Turnkey's files name numbers, not tracks. So of a track that its backup lacks, a restore brings
// back only the booklets that were sold from. They are `recovered` until the track is added again.

export const recoveredBooklets = (db: Knex): Promise<TrackRow[]> =>
  db('tracks').where({ source: 'recovered' }).orderBy('position');

export const lastRecovered = (tracks: TrackRow[]): TrackRow | undefined =>
  tracks
    .filter(({ source }) => source === 'recovered')
    .sort((a, b) => a.startNo - b.startNo)
    .at(-1);

/** Lets the track's last recovered booklet run on to its end. All before that booklet is used up. */
export async function completeTrack(
  trx: Knex.Transaction,
  { id }: TrackRow,
  track: NewTrack,
  now: Date,
): Promise<Track> {
  const { period, prefix, source } = track;
  const strays = await straysIn(trx, track);
  const locked = await tracksOf(trx, [period]).where({ deleted: false }).forNoKeyUpdate();
  const known = locked.filter((other) => overlaps(other, track));
  const booklet = await lockTrack(trx, id);

  for (const gap of subtract([track], known).map((range) => ({ period, prefix, ...range }))) {
    if (gap.endNo < booklet.startNo) {
      await insertTrack(trx, { ...allOf(gap), source, state: 'active' }, now);
    } else if (gap.startNo === booklet.endNo + 1) {
      await reclaimDeleted(trx, gap);
      const lastNo = booklet.lastNo < booklet.endNo ? booklet.lastNo : gap.endNo;
      await updateTrack(trx, id, {
        endNo: gap.endNo,
        lastNo: Math.max(Math.min(lastNo, track.lastNo), booklet.nextNo - 1),
        strays: merge([...booklet.strays, ...within(strays, gap)]),
        // Its period then closes again, and reports the new numbers.
        state: booklet.state === 'sealed' ? 'stopped' : booklet.state,
      });
    }
  }
  for (const part of known) {
    if (part.source === 'recovered') await updateTrack(trx, part.id, { source });
  }
  await skipThrough(trx, { ...track, highestNo: Math.max(booklet.startNo, track.firstNo) - 1 });
  return toTrack(await lockTrack(trx, id), now);
}
