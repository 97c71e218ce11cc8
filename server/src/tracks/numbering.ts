import { invoiceNumber } from '@einvoice/core/invoice-number';
import { backdatedTime } from '@einvoice/core/invoices/backdating';
import { checkClock, noNumbers, saleTime } from '@einvoice/core/invoices/issuing';
import { sum } from '@einvoice/core/money';
import { periodOf } from '@einvoice/core/period';
import { trackLevel } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { TrackRow } from '../store/tracks';

/** Active tracks, drawn on in memory. */
export interface NumberBook {
  /** The next number and its time. Refuses when there is none, or it cannot bear that earlier date. */
  draw(backdate: string | null): { number: string; issuedAt: string };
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

/** From all the tracks of the current period and the next. */
export function openBook(all: TrackRow[], now: Date): NumberBook {
  const period = periodOf(now);
  const isActive = ({ state }: TrackRow): boolean => state === 'active';
  const current = all.filter((track) => track.period === period).map((track) => ({ ...track }));
  const usable = current.filter(isActive);
  const drawn = new Set<TrackRow>();
  let time: Date | null = null;

  return {
    drawn,
    draw(backdate) {
      // A clock that is far behind may point to an earlier period than the last sale's.
      if (!time) checkClock(now, lastSaleAt(all.filter(isActive)));
      const track = usable.find(hasNumbers);
      if (!track) throw noNumbers(period);
      time ??= saleTime(now, lastSaleAt(usable));
      const issuedAt = (
        backdate ? backdatedTime(backdate, time, lastSaleAt(current)) : time
      ).toISOString();
      track.nextNo = nextFree(track);
      const number = invoiceNumber(track.prefix, track.nextNo++);
      track.lastSaleAt = issuedAt;
      drawn.add(track);
      return { number, issuedAt };
    },
  };
}
