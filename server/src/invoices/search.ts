import { invoiceNumber } from '@einvoice/core/invoice-number';
import { tidyCode } from '@einvoice/core/text';
import type { Knex } from 'knex';
import type { TrackRow } from '../tracks/queries';

// Three digits are in one number of every few hundred, so reading newest first soon fills a page.
const COMMON_DIGITS = 3;

interface Run {
  period: string;
  first: string;
  last: string;
}

/**
 * The runs of a track's used numbers that hold the fragment. Numbers are consecutive, so these
 * can be worked out, which spares every sale the upkeep of a text index.
 */
function* runsHolding(track: TrackRow, letters: string, digits: string): Generator<Run> {
  if (!(digits ? track.prefix.endsWith(letters) : track.prefix.includes(letters))) return;
  const spareDigits = 8 - digits.length;
  for (let after = letters ? spareDigits : 0; after <= spareDigits; after += 1) {
    const length = 10 ** after;
    const step = 10 ** (after + digits.length);
    const base = track.firstNo - (track.firstNo % step);
    for (let start = base + Number(digits) * length; start < track.nextNo; start += step) {
      const first = invoiceNumber(track.prefix, Math.max(start, track.firstNo));
      const last = invoiceNumber(track.prefix, Math.min(start + length, track.nextNo) - 1);
      if (first <= last) yield { period: track.period, first, last };
    }
  }
}

async function byNumber(
  db: Knex,
  newest: Knex.QueryBuilder,
  letters: string,
  digits: string,
): Promise<Knex.QueryBuilder> {
  if (!letters && digits.length <= COMMON_DIGITS) return newest.whereLike('number', `%${digits}%`);
  const tracks: TrackRow[] = await db('tracks').whereRaw('next_no > first_no');
  const runs = tracks.flatMap((track) => [...runsHolding(track, letters, digits)]);
  const newestOfRun = newest
    .whereRaw('period = run.period and number between run.first and run.last')
    .clearOrder()
    .orderBy('number', 'desc');
  return db
    .select('found.position')
    .from(
      db.raw('json_to_recordset(?) as run (period text, first text, last text), lateral ? found', [
        JSON.stringify(runs),
        newestOfRun,
      ]),
    );
}

/** The positions of the newest `filtered` invoices with `q` in their number, tax ID or order ID. */
export async function search(
  db: Knex,
  filtered: Knex.QueryBuilder,
  q: string,
  limit: number,
): Promise<number[]> {
  const newest = (): Knex.QueryBuilder =>
    filtered.clone().select('position').orderBy('position', 'desc').limit(limit);
  const code = tidyCode(q).replace(/(?<=^[A-Z]{2})[- ]/, '');
  const [fragment, letters = '', digits = ''] = /^([A-Z]{0,2})(\d{0,8})$/.exec(code) ?? [];

  const found: { position: number }[][] = await Promise.all([
    newest().whereILike('orderId', `%${q.trim().replace(/[\\%_]/g, '\\$&')}%`),
    fragment ? byNumber(db, newest(), letters, digits) : [],
    digits && !letters
      ? newest().where({ type: 'B2B' }).whereLike('buyerTaxId', `%${digits}%`)
      : [],
  ]);
  const positions = new Set(found.flat().map(({ position }) => position));
  return [...positions].sort((a, b) => b - a).slice(0, limit);
}
