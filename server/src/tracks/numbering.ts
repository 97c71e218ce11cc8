import { invoiceNumber } from '@einvoice/core/invoice-number';
import { checkClock, noNumbers, saleTime } from '@einvoice/core/invoices/issuing';
import { sum } from '@einvoice/core/money';
import { periodOf } from '@einvoice/core/period';
import { trackLevel } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { TrackRow } from '../store/tracks';

/** Active tracks, drawn on in memory. */
export interface NumberBook {
  /** The next number and its time. Refuses when there is none. */
  draw(): { number: string; issuedAt: string };
  /** The tracks that have been drawn on, as they stand now. */
  drawn: Set<TrackRow>;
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

export function openBook(active: TrackRow[], now: Date): NumberBook {
  const period = periodOf(now);
  const tracks = active.filter((track) => track.period === period).map((track) => ({ ...track }));
  const drawn = new Set<TrackRow>();
  let issuedAt: string | null = null;

  return {
    drawn,
    draw() {
      // A clock that is far behind may point to an earlier period than the last sale's.
      if (!issuedAt) checkClock(now, lastSaleAt(active));
      const track = tracks.find(hasNumbers);
      if (!track) throw noNumbers(period);
      issuedAt ??= saleTime(now, lastSaleAt(tracks)).toISOString();
      track.nextNo = nextFree(track);
      const number = invoiceNumber(track.prefix, track.nextNo++);
      track.lastSaleAt = issuedAt;
      drawn.add(track);
      return { number, issuedAt };
    },
  };
}
