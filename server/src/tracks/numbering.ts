import { invoiceNumber } from '@einvoice/core/invoice-number';
import { checkClock, noNumbers, saleTime } from '@einvoice/core/invoices/issuing';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Knex } from 'knex';
import type { Clock } from '../context';
import { hasNumbers, nextFree, tracksOf, type TrackRow } from './queries';

/** The current period's active tracks, drawn on in memory. */
export interface NumberBook {
  /** The next number and its time. Refuses when there is none. */
  draw(): { number: string; issuedAt: string };
  /**
   * Takes the numbering lock and stores how far the tracks were drawn. It does nothing, and gives
   * no row, if they no longer stand as the book found them, or if `obstacles` gives a row.
   */
  save(db: Knex, obstacles: Knex.Raw): Knex.Raw;
  tracks: TrackRow[];
}

const SAVE = /* sql */ `
  update tracks set next_no = drawn.next_no, last_sale_at = :issuedAt
  from unnest(cast(:ids as uuid[]), cast(:nextNos as integer[])) as drawn (id, next_no)
  where tracks.id = drawn.id and not exists (:obstacles) and :found = array(
    select concat(id, next_no, strays, last_no) from tracks
    where period = :period and state = 'active' order by position for no key update
  )
  returning tracks.id
`;

export function lastSaleAt(tracks: TrackRow[]): Date | null {
  const latest = tracks
    .flatMap((track) => track.lastSaleAt ?? [])
    .sort()
    .at(-1);
  return latest ? new Date(latest) : null;
}

export function openBook(active: TrackRow[], now: Date): NumberBook {
  const period = periodOf(now);
  const tracks = active.filter((track) => track.period === period).map((track) => ({ ...track }));
  const found = tracks.map(
    ({ id, nextNo, strays, lastNo }) => id + nextNo + JSON.stringify(strays) + lastNo,
  );
  const drawn = new Map<string, number>();
  let issuedAt: string | null = null;

  return {
    tracks,
    draw() {
      // A clock that is far behind may point to an earlier period than the last sale's.
      if (!issuedAt) checkClock(now, lastSaleAt(active));
      const track = tracks.find(hasNumbers);
      if (!track) throw noNumbers(period);
      issuedAt ??= saleTime(now, lastSaleAt(tracks)).toISOString();
      track.nextNo = nextFree(track);
      const number = invoiceNumber(track.prefix, track.nextNo++);
      track.lastSaleAt = issuedAt;
      drawn.set(track.id, track.nextNo);
      return { number, issuedAt };
    },
    save(db, obstacles) {
      const ids = [...drawn.keys()];
      const nextNos = [...drawn.values()];
      return db.raw(SAVE, { ids, nextNos, issuedAt, period, found, obstacles });
    },
  };
}

/** A book whose tracks stay locked until the transaction ends. */
export async function lockNumbers(trx: Knex.Transaction, clock: Clock): Promise<NumberBook> {
  // Midnight may pass while we wait for the lock, so the next period's tracks are locked too.
  const expected = periodOf(clock());
  const locked = await tracksOf(trx, [expected, addPeriods(expected, 1)])
    .where({ state: 'active' })
    .forNoKeyUpdate()
    .options({ name: 'lock-numbers' });
  return openBook(locked, clock());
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
