import type { Track, TrackRequest } from '@einvoice/core/api/track';
import { acceptTrack, contains } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import { insertTrack, type NewTrack } from './adding';
import { completeTrack, lastRecovered } from './recovered';

export function addTrack({ store, clock }: Context, request: TrackRequest): Promise<Track> {
  const track: NewTrack = { ...acceptTrack(request, clock()), source: 'typed', state: 'active' };
  return store.transaction(async (trx) => {
    await trx.lock('tracks');
    const known = await trx.tracks.overlapping(track, { deleted: false });
    const booklet = lastRecovered(known);
    const fits = known.every((part) => part.source === 'recovered' && contains(track, part));
    return booklet && fits
      ? completeTrack(trx, booklet, track, clock())
      : insertTrack(trx, track, clock());
  });
}
