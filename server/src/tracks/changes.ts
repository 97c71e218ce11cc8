import type { Track, TrackPart, TrackRetirement } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { Refusal } from '@einvoice/core/refusal';
import { spareBooklets } from '@einvoice/core/tracks/booklets';
import { nextBeforeSkips, skipsAt } from '@einvoice/core/tracks/skips';
import { checkPart } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { Transaction } from '../store/store';
import type { TrackChanges, TrackRow } from '../store/tracks';
import { reaches, readMarks } from './marks';
import { toTrack } from './replies';

const isUsed = ({ firstNo, nextNo }: TrackRow): boolean => nextNo > firstNo;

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
    if (track.state === 'sealed') throw new Refusal('period_closed', 'Its period is closed.');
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
    const { firstNo = track.nextNo, lastNo = track.lastNo } = part;
    // A last number that is given alone is the one at fault if it lies below the next number.
    const startNo = part.firstNo === undefined ? track.nextNo : track.startNo;
    checkPart({ ...track, startNo }, { firstNo, lastNo });
    const lowestNo = Math.max(
      isUsed(track) ? nextBeforeSkips(track) : track.startNo,
      await firstUnmarked(context, track),
    );
    if (firstNo < lowestNo) {
      const lowest = invoiceNumber(track.prefix, lowestNo);
      throw new Refusal('track_in_use', `The numbers before ${lowest} have been used.`);
    }
    if (isUsed(track)) await recordMove(trx, track, firstNo);
    return {
      firstNo: isUsed(track) ? track.firstNo : firstNo,
      nextNo: firstNo,
      lastNo,
      skips: skipsAt(track, firstNo, lowestNo),
      state: 'active',
      allocated: true,
    };
  });

function retire(track: TrackRow, allocated: boolean): TrackChanges {
  // Its rest is reported as blank, which must leave out what another system has used.
  if (track.state === 'waiting') {
    throw new Refusal('track_waiting', "Give the track's first free number before you retire it.");
  }
  // An imported track came from the platform, whatever the administrator says.
  return { state: 'stopped', allocated: allocated || track.source !== 'typed' };
}

export const stopTrack = (
  context: Context,
  id: string,
  { allocated = true }: TrackRetirement,
): Promise<Track> => changeTrack(context, id, (track) => retire(track, allocated));

/** A typed track that is deleted unused is taken for a typing mistake, unless `allocated` is set. */
export const deleteTrack = (
  context: Context,
  id: string,
  { allocated = false }: TrackRetirement,
): Promise<Track> =>
  changeTrack(context, id, (track) => {
    if (isUsed(track)) {
      throw new Refusal(
        'track_in_use',
        'Numbers of this track have been used. It can only be stopped.',
      );
    }
    return { ...retire(track, allocated), deleted: true };
  });
