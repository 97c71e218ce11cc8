import { invoiceNumber } from '@einvoice/core/invoice-number';
import { checkClock, noNumbers, saleTime } from '@einvoice/core/invoices/issuing';
import { sum } from '@einvoice/core/money';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { trackLevel } from '@einvoice/core/tracks/track';
import type { Clock, Context } from '../context';
import type { Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';

/** The current period's active tracks, locked and drawn on in memory. */
export interface NumberBook {
  /** The next number and its time. Refuses when there is none. */
  draw(): { number: string; issuedAt: string };
  /** Stores how far the tracks were drawn. */
  save(): Promise<unknown>;
  tracks: TrackRow[];
}

/** The number that it draws next, which is past its last if it has none. */
export function nextFree({ nextNo, lastNo, foreign }: TrackRow): number {
  const taken = foreign.find(({ startNo, endNo }) => startNo <= nextNo && nextNo <= endNo);
  return taken ? Math.min(taken.endNo, lastNo) + 1 : nextNo;
}

export const hasNumbers = (track: TrackRow): boolean => nextFree(track) <= track.lastNo;

export async function numbersLeft({ store, clock }: Context, period: string): Promise<number> {
  const active = (await store.tracks.of([period])).filter(({ state }) => state === 'active');
  return sum(active.map((track) => trackLevel(track, clock()).remaining));
}

function lastSaleAt(tracks: TrackRow[]): Date | null {
  const latest = tracks
    .flatMap((track) => track.lastSaleAt ?? [])
    .sort()
    .at(-1);
  return latest ? new Date(latest) : null;
}

/** Takes the numbering lock, which is held until the transaction ends. */
export async function lockNumbers(trx: Transaction, clock: Clock): Promise<NumberBook> {
  // Midnight may pass while we wait for the lock, so the next period's tracks are locked too.
  const expected = periodOf(clock());
  const locked = await trx.tracks.lockPeriods([expected, addPeriods(expected, 1)], {
    state: 'active',
  });
  const now = clock();
  const period = periodOf(now);
  const tracks = locked.filter((track) => track.period === period);
  const drawn = new Set<TrackRow>();
  let issuedAt: string | null = null;

  return {
    tracks,
    draw() {
      // A clock that is far behind may point to an earlier period than the last sale's.
      if (!issuedAt) checkClock(now, lastSaleAt(locked));
      const track = tracks.find(hasNumbers);
      if (!track) throw noNumbers(period);
      issuedAt ??= saleTime(now, lastSaleAt(tracks)).toISOString();
      track.nextNo = nextFree(track);
      const number = invoiceNumber(track.prefix, track.nextNo++);
      track.lastSaleAt = issuedAt;
      drawn.add(track);
      return { number, issuedAt };
    },
    save: () => Promise.all([...drawn].map((track) => trx.tracks.saveDrawn(track))),
  };
}
