import { periodOf } from '@einvoice/core/period';
import { tidyCode } from '@einvoice/core/text';
import { dayStart } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { TrackRow } from '../../tracks/queries';
import type { Days } from '../tallies';
import { searchNumbers, type Fragment } from './number-search';

// A common text fills its page from the newest invoices. The indexes are quick for a rarer one.
const NEWEST = 1000;

interface SearchTerm {
  text: string;
  /** Null if the text cannot be part of a number. */
  fragment: Fragment | null;
}

type Found = { position: number }[];

function readTerm(q: string): SearchTerm {
  const code = tidyCode(q).replace(/(?<=^[A-Z]{2})[- ]/, '');
  const [isPart, letters = '', digits = ''] = /^([A-Z]{0,2})(\d{0,8})$/.exec(code) ?? [];
  return { text: q.trim(), fragment: isPart ? { letters, digits } : null };
}

const codeOf = ({ fragment }: SearchTerm): string | null =>
  fragment && fragment.letters + fragment.digits;

const matching = (db: Knex, term: SearchTerm): Knex.Raw =>
  db.raw(
    `(strpos(number, :code) > 0 or strpos(buyer_tax_id, :code) > 0
      or strpos(lower(order_id), lower(:text)) > 0)`,
    { code: codeOf(term), text: term.text },
  );

/** Null if the newest invoices do not fill the page, and there are more. */
async function searchNewest(
  db: Knex,
  filtered: Knex.QueryBuilder,
  term: SearchTerm,
  limit: number,
): Promise<Found | null> {
  // Two digits end one number in every hundred, so reading that far fills the page.
  const depth = /^\d\d$/.test(term.text) ? 100 * limit : NEWEST;
  const newest = filtered
    .clone()
    .select('position', 'number', 'buyerTaxId', 'orderId')
    .select(db.raw('row_number() over (order by position desc rows current row) as place'));
  const rows: { position: number; place: number }[] = await db.raw(
    'select position, place from ? as newest where ? or place = ? limit ?',
    [newest.orderBy('position', 'desc').limit(depth), matching(db, term), depth, limit],
  );
  return rows.at(-1)?.place === depth ? null : rows;
}

// It repeats the index invoices_by_text. "offset 0" keeps the filters from leading to another.
const NEWEST_BY_TEXT = /* sql */ `
  generate_series((select max(position) / 50000 from invoices), 0, -1) as block,
  lateral (
    select * from (
      select * from invoices where (buyer_tax_id is not null or order_id is not null)
        and trigrams(position / 50000, coalesce(buyer_tax_id, '') || coalesce(lower(order_id), ''))
          @@ trigrams_holding(block, lower(?))
      offset 0
    ) as held order by position desc offset 0
  ) as invoices
`;

const tracksUsedIn = (db: Knex, [from, to]: Days): Promise<TrackRow[]> =>
  db('tracks')
    .whereBetween('period', [periodOf(dayStart(from)), periodOf(dayStart(to))])
    .whereRaw('next_no > first_no');

/** Gives `page`, a query with filters and a limit, each index's matches, newest first. */
async function searchIndexes(
  db: Knex,
  page: Knex.QueryBuilder,
  term: SearchTerm,
  days: Days,
): Promise<Found> {
  const { text, fragment } = term;
  const spellings = new Set([text, fragment && !fragment.letters ? fragment.digits : text]);
  const found: Found[] = await Promise.all([
    fragment ? searchNumbers(db, page, await tracksUsedIn(db, days), fragment) : [],
    ...[...spellings].map((spelling) =>
      page
        .clone()
        .fromRaw(db.raw(NEWEST_BY_TEXT, [spelling]))
        .where(matching(db, term)),
    ),
  ]);
  return found.flat();
}

/** The positions of the newest `filtered` invoices with `q` in their number, tax ID or order ID. */
export async function search(
  db: Knex,
  filtered: Knex.QueryBuilder,
  { q, days, limit }: { q: string; days: Days; limit: number },
): Promise<number[]> {
  const term = readTerm(q);
  const found =
    (await searchNewest(db, filtered, term, limit)) ??
    (await searchIndexes(db, filtered.clone().select('position').limit(limit), term, days));
  const positions = new Set(found.map(({ position }) => position));
  return [...positions].sort((a, b) => b - a).slice(0, limit);
}
