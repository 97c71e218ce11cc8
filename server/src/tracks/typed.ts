import type { Track, TrackRequest } from '@einvoice/core/api/track';
import { acceptTrack, contains } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import { takeLock } from '../db/locks';
import { transact } from '../db/transact';
import { insertTrack, overlapping, type NewTrack } from './adding';
import { completeTrack, lastRecovered } from './recovered';

export function addTrack({ db, clock }: Context, request: TrackRequest): Promise<Track> {
  const track: NewTrack = { ...acceptTrack(request, clock()), source: 'typed', state: 'active' };
  return transact(db, async (trx) => {
    await takeLock(trx, 'track import');
    const known = await overlapping(trx, track).where({ deleted: false });
    const booklet = lastRecovered(known);
    const fits = known.every((part) => part.source === 'recovered' && contains(track, part));
    return booklet && fits
      ? completeTrack(trx, booklet, track, clock())
      : insertTrack(trx, track, clock());
  });
}
