import type { Track, TrackPart, TrackRetirement } from '@einvoice/core/api/track';
import { Refusal } from '@einvoice/core/refusal';
import { spareBooklets } from '@einvoice/core/tracks/booklets';
import { checkUnsealed, deleting, isUsed, starting, stopping } from '@einvoice/core/tracks/changes';
import type { Context } from '../context';
import type { Transaction } from '../store/store';
import type { TrackChanges, TrackRow } from '../store/tracks';
import { reaches, readMarks } from './marks';
import { toTrack } from './replies';

/** A range cannot be called mistyped while a branch may go on selling from it. */
async function refuseIfShared(trx: Transaction, track: TrackRow): Promise<void> {
  if (!track.headTaxId) return;
  const range = { ...track, ...track.allotment };
  const held = await trx.allSellers.tracks.assignedFrom(track.headTaxId, range);
  if (held.some((each) => spareBooklets(each) > 0)) {
    throw new Refusal(
      'track_shared',
      'Branches hold booklets of this range. Take those back first.',
    );
  }
}

function changeTrack(
  { store, clock }: Context,
  id: string,
  change: (track: TrackRow, trx: Transaction) => TrackChanges | Promise<TrackChanges>,
): Promise<Track> {
  return store.transaction(async (trx) => {
    const track = await trx.tracks.lock(id);
    checkUnsealed(track);
    const changes = await change(track, trx);
    if (changes.allocated === false) await refuseIfShared(trx, track);
    const leavesNothing = changes.deleted && !changes.allocated;
    if (leavesNothing) await trx.tracks.remove(id);
    else await trx.tracks.update(track, changes);
    return toTrack({ ...track, ...changes }, clock());
  });
}

/** One past the highest number of the track that STATE_DIR shows to have been given out. */
async function firstUnmarked(context: Context, track: TrackRow): Promise<number> {
  const marks = (await readMarks(context)).filter((mark) => reaches(mark, track));
  return Math.max(track.startNo, ...marks.map(({ highestNo }) => highestNo + 1));
}

/** The numbers that a used track passes are never drawn, nor reported as blank, unless it goes back. */
async function recordMove(trx: Transaction, track: TrackRow, freeNo: number): Promise<void> {
  const { id: trackId, nextNo } = track;
  if (freeNo > nextNo) await trx.lostNumbers.add([{ trackId, startNo: nextNo, endNo: freeNo - 1 }]);
  else await trx.lostNumbers.regainFrom(trackId, freeNo);
}

/** Says which of the track's undrawn numbers are this server's, and lets it draw them. */
export const startTrack = (
  context: Context,
  id: string,
  part: Partial<TrackPart>,
): Promise<Track> =>
  changeTrack(context, id, async (track, trx) => {
    const changes = starting(track, part, await firstUnmarked(context, track));
    if (isUsed(track)) await recordMove(trx, track, changes.nextNo);
    return changes;
  });

export const stopTrack = (
  context: Context,
  id: string,
  retirement: TrackRetirement,
): Promise<Track> => changeTrack(context, id, (track) => stopping(track, retirement));

export const deleteTrack = (
  context: Context,
  id: string,
  retirement: TrackRetirement,
): Promise<Track> => changeTrack(context, id, (track) => deleting(track, retirement));
