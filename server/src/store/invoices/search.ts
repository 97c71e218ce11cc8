import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@einvoice/core/api/page';
import { tidyNumber } from '@einvoice/core/invoice-number';
import { tidyCode } from '@einvoice/core/text';
import { issuedOn } from '../days';
import type { Days } from '../invoice-tallies';
import { containing, inName } from '../like';
import { readPage } from '../paging';
import type { Query } from '../query';
import { SellerTable } from '../table';
import type { TrackRow } from '../tracks';
import { HEAD_COLUMNS, type InvoiceHead, type InvoiceRow } from './columns';
import {
  INVOICES_OF_SERIES,
  PAGE_OF_EACH_SERIES,
  seriesHolding,
  type Fragment,
} from './number-search';

export interface InvoiceFilter {
  /** All of these must hold. */
  values: Partial<InvoiceRow>[];
  ids?: string[];
  periods?: string[];
  mailRefused?: boolean;
  /** The least and the greatest total. */
  amounts?: [number, number];
  /** The positions of all that can match, if those are few. */
  among?: number[];
  /** The days, and two positions between which all their invoices lie. */
  span?: { days: Days; positions: [number, number] };
}

/** What is searched for, with its patterns for `like`. */
interface Term {
  /** Null if the text cannot be part of a number or a tax ID. */
  fragment: Fragment | null;
  inCode: string | null;
  inText: string;
  inName: string;
  inTidied: string;
  code: string;
  text: string;
}

type Found = { position: number }[];

// A common text fills its page from the newest invoices. The indexes are quick for a rarer one.
const NEWEST = 1000;

/** Whether pg_trgm can look it up. It pads a word that follows a sign, so `/A` will do. */
const hasTrigram = ({ inTidied }: Term): boolean => /[A-Z\d]{3}|[/@.+][A-Z\d]/.test(inTidied);

const MATCHES_SHORT =
  'buyer_tax_id like :inCode or order_id ilike :inText or searchable(buyer_name) like searchable(:inName)';
const MATCHES_LONG = `${MATCHES_SHORT} or buyer_email ilike :inTidied or carrier_code like :inTidied`;

/** A letter or two are in most e-mail addresses and carrier codes, so those are then left out. */
const matchesText = (term: Term): string => (hasTrigram(term) ? MATCHES_LONG : MATCHES_SHORT);

// As in the index invoices_by_character.
const CHARACTERS = `string_to_array(
  searchable(coalesce(buyer_tax_id, '') || coalesce(order_id, '') || coalesce(buyer_name, '')), null)`;
const HAS_ITS_CHARACTERS = `(${CHARACTERS} @> string_to_array(searchable(:text), null)
  or ${CHARACTERS} @> string_to_array(searchable(:code), null))`;

const IN_RANGE_IF_FEW = /* sql */ `
  select coalesce(json_agg(position), '[]') as positions from (
    select position from invoices where seller_id = :sellerId and total_amount between :least and :most
    order by total_amount limit 5000
  ) as in_range having count(*) < 5000
`;

const INVOICES_AMONG =
  'invoices join (select unnest(?::bigint[]) as position order by 1 desc) as few using (position)';

// As an array, or the planner may walk through all the invoices in the hope of an early match.
const MAIL_REFUSED = 'id = any (array(select invoice_id from mail_refusals))';

function readTerm(q: string): Term {
  const code = tidyNumber(q);
  const [isPart, letters = '', digits = ''] = /^([A-Z]{0,2})(\d{0,8})$/.exec(code) ?? [];
  return {
    fragment: isPart ? { letters, digits } : null,
    inCode: isPart ? containing(code) : null,
    inText: containing(q.trim()),
    inName: inName(q.trim()),
    inTidied: containing(tidyCode(q)),
    code,
    text: q.trim(),
  };
}

/** The lists of invoices. */
export class InvoiceSearch extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  private filtered(filter: InvoiceFilter): Query<InvoiceRow> {
    const { values, ids, periods, mailRefused, amounts, among, span } = filter;
    let invoices = values.reduce((query, each) => query.where(each), this.rows());
    if (ids) invoices = invoices.whereIn('id', ids);
    if (periods) invoices = invoices.whereIn('period', periods);
    if (mailRefused) invoices = invoices.whereRaw(MAIL_REFUSED);
    if (amounts) invoices = invoices.whereBetween('totalAmount', amounts);
    if (among) invoices = invoices.fromRaw(INVOICES_AMONG, [among]);
    if (!span) return invoices;
    return issuedOn(invoices.whereBetween('position', span.positions), span.days);
  }

  /** A common range of totals fills its page from the newest invoices. A rare one would read them all. */
  async positionsIfFew([least, most]: [number, number]): Promise<number[] | undefined> {
    return (await this.sql<{ positions: number[] }>(IN_RANGE_IF_FEW, { least, most }))[0]
      ?.positions;
  }

  page(filter: InvoiceFilter, paging: PageQuery): Promise<Page<InvoiceHead>> {
    return readPage(this.filtered(filter).select(...HEAD_COLUMNS), paging);
  }

  /** Those with `q` in their number or one of their texts. `tracks` are all that they may be from. */
  async pageHolding(
    q: string,
    filter: InvoiceFilter,
    tracks: TrackRow[],
    paging: PageQuery,
  ): Promise<Page<InvoiceHead>> {
    const { cursor = Number.MAX_SAFE_INTEGER, limit = DEFAULT_PAGE_SIZE } = paging;
    const invoices = this.filtered(filter).where('position', '<', Number(cursor));
    const term = readTerm(q);
    const found =
      (await this.amongNewest(invoices, term, limit + 1)) ??
      (
        await Promise.all([
          this.byNumber(invoices, term, tracks, limit + 1),
          this.byText(invoices, term, limit + 1),
        ])
      ).flat();
    const positions = [...new Set(found.map(({ position }) => position))].sort((a, b) => b - a);
    const newest = this.rows().whereIn('position', positions.slice(0, limit + 1));
    return readPage(newest.select(...HEAD_COLUMNS), paging);
  }

  /** Null if the newest invoices do not fill the page, and there are more. */
  private async amongNewest(
    invoices: Query<InvoiceRow>,
    term: Term,
    limit: number,
  ): Promise<Found | null> {
    // Two digits end one number in every hundred, so reading that far fills the page.
    const depth = /^\d\d$/.test(term.code) ? 100 * limit : NEWEST;
    const rows = await this.sql<{ position: number; place: number }>(
      `select position, place from (
         select *, row_number() over (order by position desc rows current row) as place
         from :invoices as filtered where seller_id = :sellerId order by position desc limit :depth
       ) as newest where number like :inCode or ${matchesText(term)} or place = :depth limit :limit`,
      { ...term, invoices, depth, limit },
    );
    return rows.at(-1)?.place === depth ? null : rows;
  }

  private async byNumber(
    invoices: Query<InvoiceRow>,
    { fragment }: Term,
    tracks: TrackRow[],
    limit: number,
  ): Promise<Found> {
    const series = fragment ? tracks.flatMap((track) => [...seriesHolding(track, fragment)]) : [];
    if (series.length === 0) return [];
    const page = invoices.clone().fromRaw(INVOICES_OF_SERIES).limit(limit);
    return this.sql(PAGE_OF_EACH_SERIES, { series: JSON.stringify(series), page });
  }

  /** Materialized, or the planner may walk through all the invoices in the hope of an early match. */
  private byText(invoices: Query<InvoiceRow>, term: Term, limit: number): Promise<Found> {
    const likely = hasTrigram(term)
      ? invoices
      : invoices.clone().whereRaw(HAS_ITS_CHARACTERS, { ...term });
    return this.sql(
      `with matches as materialized (
         select position from :invoices as filtered where seller_id = :sellerId and (${matchesText(term)})
       ) select position from matches order by position desc limit :limit`,
      { ...term, invoices: likely, limit },
    );
  }
}
