import type { Track, TrackRetirement } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { Refusal } from '@einvoice/core/refusal';
import { checkFirstNo } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { lockTrack, toTrack, type TrackRow } from './queries';

type Changes = Partial<TrackRow>;

const isUsed = ({ firstNo, nextNo }: TrackRow): boolean => nextNo > firstNo;

function changeTrack(
  { db, clock }: Context,
  id: string,
  change: (track: TrackRow, trx: Knex.Transaction) => Changes | Promise<Changes>,
): Promise<Track> {
  return transact(db, async (trx) => {
    const track = await lockTrack(trx, id);
    if (track.state === 'sealed') throw new Refusal('period_closed', 'Its period is closed.');
    const changes = await change(track, trx);
    const leavesNothing = changes.deleted && !changes.allocated;
    const row = trx('tracks').where({ id });
    if (leavesNothing) await row.delete();
    else await row.update(changes);
    return toTrack({ ...track, ...changes }, clock());
  });
}

/** A used track can only move forward. The numbers passed are never drawn, nor reported as blank. */
async function skipAhead(trx: Knex.Transaction, track: TrackRow, freeNo: number): Promise<Changes> {
  if (freeNo < track.nextNo) {
    const next = invoiceNumber(track.prefix, track.nextNo);
    throw new Refusal('track_in_use', `The numbers before ${next} have been used.`);
  }
  if (freeNo > track.nextNo) {
    await trx('lostNumbers').insert({
      trackId: track.id,
      startNo: track.nextNo,
      endNo: freeNo - 1,
    });
  }
  return { nextNo: freeNo };
}

/** Says that the track's undrawn numbers before `firstNo` were used elsewhere. */
export const startTrack = (context: Context, id: string, firstNo: number): Promise<Track> =>
  changeTrack(context, id, (track, trx) => {
    checkFirstNo(track, firstNo);
    if (isUsed(track)) return skipAhead(trx, track, firstNo);
    return { firstNo, nextNo: firstNo, state: 'active', allocated: true };
  });

function retire(track: TrackRow, allocated: boolean): Changes {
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
