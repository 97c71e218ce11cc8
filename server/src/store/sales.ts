import { FIND_RECORDS, keyBindings, type IdempotencyRecord } from './idempotency-records';
import { SellerTable, type NewRow, type Row } from './table';
import { toTrackRow, type TrackRow } from './tracks';

/** `version` is PostgreSQL's own, and changes with every update of the row. */
export type VersionedTrack = TrackRow & { version: string };

/** All that numbering depends on. */
export interface Ground {
  /** The tracks of the periods in question, in the order of use. */
  tracks: VersionedTrack[];
  /** The records of those of the sales' idempotency keys that have been used. */
  records: IdempotencyRecord[];
  /** Those of the sales' orders that have a live invoice. */
  invoicedOrders: string[];
}

export interface NumberedSales {
  periods: string[];
  keys: Pick<IdempotencyRecord, 'caller' | 'key'>[];
  orderIds: string[];
  drawn: Pick<TrackRow, 'id' | 'nextNo' | 'lastSaleAt'>[];
  invoices: NewRow<'invoices'>[];
  records: NewRow<'submissions'>[];
  messages: NewRow<'messages'>[];
  events: NewRow<'events'>[];
}

const SAVE = /* sql */ `
  with locked as (
    select *, xmin as version from tracks
    where seller_id = :sellerId and period = any (:periods)
    order by position for no key update
  ), recorded as (
    ${FIND_RECORDS}
  ), invoiced as (
    select order_id from unnest(:orderIds::text[]) as asked (id), lateral (
      select order_id from invoices
      where seller_id = :sellerId and order_id = asked.id and status = 'issued' limit 1
    ) as live
  ), unchanged as (
    select where array(select id from locked) = :trackIds and array(select version from locked) = :versions
      and (select count(*) from recorded) = :recordCount and array(table invoiced) = :invoicedOrders
  ), advanced as (
    update tracks set next_no = "nextNo", last_sale_at = "lastSaleAt"
    from json_to_recordset(:drawn) as drawn (id uuid, "nextNo" integer, "lastSaleAt" timestamptz)
    where tracks.id = drawn.id and exists (table unchanged)
    returning tracks.*, tracks.xmin as version
  ),
  new_invoices as (:invoices where exists (table unchanged)),
  new_records as (:records where exists (table unchanged)),
  new_messages as (:messages where exists (table unchanged)),
  new_events as (:events where exists (table unchanged))
  select tracks.*, exists (table unchanged) as saved,
    (select json_agg(recorded) from recorded) as records, array(table invoiced) as invoiced_orders
  from (select) as always left join (
    table advanced union all select * from locked where id not in (select id from advanced)
  ) as tracks on true order by position
` as const;

interface Answer extends Row<'tracks'> {
  version: string;
  saved: boolean;
  records: IdempotencyRecord[] | null;
  invoicedOrders: string[];
}

/** Issuing writes to five tables. It is one statement, since each further one would slow a rush. */
export class Sales extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /**
   * Takes the numbering lock, and stores the sales if the ground is still as they were numbered on.
   * Otherwise it stores nothing. Either way, it gives the ground as it is now.
   */
  async saveIfUnchanged(
    expected: Ground,
    sales: NumberedSales,
  ): Promise<Ground & { saved: boolean }> {
    const rows = await this.sql<Answer>(SAVE, {
      periods: sales.periods,
      ...keyBindings(sales.keys),
      orderIds: sales.orderIds,
      trackIds: expected.tracks.map(({ id }) => id),
      versions: expected.tracks.map(({ version }) => version),
      recordCount: expected.records.length,
      invoicedOrders: expected.invoicedOrders,
      drawn: JSON.stringify(sales.drawn, ['id', 'nextNo', 'lastSaleAt']),
      invoices: this.insertion('invoices', sales.invoices),
      records: this.insertion('submissions', sales.records),
      messages: this.insertion('messages', sales.messages),
      events: this.insertion('events', sales.events),
    });
    return {
      saved: rows[0]?.saved ?? false,
      records: rows[0]?.records ?? [],
      invoicedOrders: rows[0]?.invoicedOrders ?? [],
      tracks: rows
        .filter(({ id }) => id)
        .map(({ saved, records, invoicedOrders, version, ...track }) => ({
          ...toTrackRow(track),
          version,
        })),
    };
  }
}
