import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@einvoice/core/api/page';
import { tidyCode } from '@einvoice/core/text';
import { DAY, dayStart, later } from '@einvoice/core/time';
import type { Days } from '../invoice-tallies';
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
  /** The days, and two positions between which all their invoices lie. */
  span?: { days: Days; positions: [number, number] };
}

/** What is searched for, with its patterns for `like`. */
interface Term {
  /** Null if the text cannot be part of a number or a tax ID. */
  fragment: Fragment | null;
  inCode: string | null;
  inText: string;
  code: string;
  text: string;
}

type Found = { position: number }[];

// A common text fills its page from the newest invoices. The indexes are quick for a rarer one.
const NEWEST = 1000;

const MATCHES_TEXT = 'buyer_tax_id like :inCode or order_id ilike :inText';

// As in the index invoices_by_character.
const CHARACTERS =
  "string_to_array(lower(coalesce(buyer_tax_id, '') || coalesce(order_id, '')), null)";
const HAS_ITS_CHARACTERS = `(${CHARACTERS} @> string_to_array(lower(:text), null)
  or ${CHARACTERS} @> string_to_array(lower(:code), null))`;

const hasTrigram = ({ text }: Term): boolean => /[a-z\d]{3}/i.test(text);

const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

function readTerm(q: string): Term {
  const code = tidyCode(q).replace(/(?<=^[A-Z]{2})[- ]/, '');
  const [isPart, letters = '', digits = ''] = /^([A-Z]{0,2})(\d{0,8})$/.exec(code) ?? [];
  return {
    fragment: isPart ? { letters, digits } : null,
    inCode: isPart ? containing(code) : null,
    inText: containing(q.trim()),
    code,
    text: q.trim(),
  };
}

/** The lists of invoices. */
export class InvoiceSearch extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  private filtered({ values, ids, span }: InvoiceFilter): Query<InvoiceRow> {
    const all = ids ? this.rows().whereIn('id', ids) : this.rows();
    const invoices = values.reduce((query, each) => query.where(each), all);
    if (!span) return invoices;
    return invoices
      .whereBetween('position', span.positions)
      .where('issuedAt', '>=', dayStart(span.days[0]))
      .where('issuedAt', '<', later(dayStart(span.days[1]), DAY));
  }

  page(filter: InvoiceFilter, paging: PageQuery): Promise<Page<InvoiceHead>> {
    return readPage(this.filtered(filter).select(...HEAD_COLUMNS), paging);
  }

  /** Those with `q` in their number, tax ID or order ID. `tracks` are all that they may be from. */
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
       ) as newest where number like :inCode or ${MATCHES_TEXT} or place = :depth limit :limit`,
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
         select position from :invoices as filtered where seller_id = :sellerId and (${MATCHES_TEXT})
       ) select position from matches order by position desc limit :limit`,
      { ...term, invoices: likely, limit },
    );
  }
}
