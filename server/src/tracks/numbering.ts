import { invoiceNumber } from '@einvoice/core/invoice-number';
import { noNumbers, saleTime } from '@einvoice/core/issuing';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Knex } from 'knex';
import type { Clock } from '../context';
import { tracksOf, type TrackRow } from './queries';

/** The current period's tracks, locked until the transaction ends. */
export interface NumberBook {
  /** The next number and its time. Refuses when there is none. */
  draw(): { number: string; issuedAt: string };
  /** Stores how far the tracks were drawn. */
  save(): Promise<unknown>;
  tracks: TrackRow[];
}

export function lastSaleAt(tracks: TrackRow[]): Date | null {
  const latest = tracks
    .flatMap((track) => track.lastSaleAt ?? [])
    .sort()
    .at(-1);
  return latest ? new Date(latest) : null;
}

export async function lockNumbers(trx: Knex.Transaction, clock: Clock): Promise<NumberBook> {
  // Midnight may pass while we wait for the lock, so the next period's tracks are locked too.
  const expected = periodOf(clock());
  const locked = await tracksOf(trx, [expected, addPeriods(expected, 1)])
    .where({ state: 'active' })
    .forNoKeyUpdate()
    .options({ name: 'lock-numbers' });

  const now = clock();
  const period = periodOf(now);
  const tracks = locked.filter((track) => track.period === period);
  const drawn = new Set<TrackRow>();
  let issuedAt: string | undefined;

  return {
    tracks,
    draw() {
      const track = tracks.find(({ nextNo, endNo }) => nextNo <= endNo);
      if (!track) throw noNumbers(period);
      issuedAt ??= saleTime(now, lastSaleAt(tracks)).toISOString();
      drawn.add(track);
      return { number: invoiceNumber(track.prefix, track.nextNo++), issuedAt };
    },
    save: () =>
      Promise.all(
        [...drawn].map(({ id, nextNo }) =>
          trx('tracks')
            .where({ id })
            .update({ nextNo, lastSaleAt: issuedAt })
            .options({ name: 'save-numbers' }),
        ),
      ),
  };
}

/** Takes the numbering lock, so that no sale of the period is under way or can follow. */
export async function sealTracks(trx: Knex.Transaction, period: string): Promise<void> {
  await tracksOf(trx, [period]).forNoKeyUpdate();
  // Nobody has said which numbers of a waiting track are ours, so it goes on waiting.
  await trx('tracks')
    .where({ period })
    .whereIn('state', ['active', 'stopped'])
    .update({ state: 'sealed' });
}
