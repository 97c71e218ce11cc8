import type { InvoiceWarning } from '@einvoice/core/api/invoice';
import { FIND_RECORDS, keyBindings, type IdempotencyRecord } from './idempotency-records';
import { USES } from './orders';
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
}

export interface NumberedSales {
  periods: string[];
  keys: Pick<IdempotencyRecord, 'caller' | 'key'>[];
  /** Orders that are believed to have no invoice and no draft. */
  freeOrders: string[];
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
  ), unchanged as (
    select where array(select id from locked) = :trackIds and array(select version from locked) = :versions
      and (select count(*) from recorded) = :recordCount and :areOrdersFree
  ), advanced as (
    update tracks set next_no = "nextNo", last_sale_at = "lastSaleAt"
    from json_to_recordset(:drawn) as drawn (id uuid, "nextNo" integer, "lastSaleAt" timestamptz)
    where tracks.id = drawn.id and exists (table unchanged)
    returning tracks.*, tracks.xmin as version
  ),
  new_invoices as (:invoices where exists (table unchanged) returning id, warnings),
  new_records as (:records where exists (table unchanged)),
  new_messages as (:messages where exists (table unchanged)),
  new_events as (:events where exists (table unchanged))
  select tracks.*, exists (table unchanged) as saved,
    (select json_agg(recorded) from recorded) as records,
    (select json_object_agg(id, warnings) from new_invoices where json_array_length(warnings) > 0) as warnings
  from (select) as always left join (
    table advanced union all select * from locked where id not in (select id from advanced)
  ) as tracks on true order by position
` as const;

/** By invoice id, as stored. A trigger adds the one for an order that already has an invoice. */
export type Warnings = Partial<Record<string, InvoiceWarning[]>>;

export type SaveOutcome = Ground & { saved: boolean; warnings: Warnings };

interface Answer extends Row<'tracks'> {
  version: string;
  saved: boolean;
  records: IdempotencyRecord[] | null;
  warnings: Warnings | null;
}

/** Issuing writes to five tables. It is one statement, since each further one would slow a rush. */
export class Sales extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /**
   * Takes the numbering lock, and stores the sales if the ground is still as they were numbered on.
   * Otherwise it stores nothing. Either way, it gives the ground as it is now.
   */
  async saveIfUnchanged(expected: Ground, sales: NumberedSales): Promise<SaveOutcome> {
    const orderIds = sales.freeOrders;
    const rows = await this.sql<Answer>(SAVE, {
      periods: sales.periods,
      ...keyBindings(sales.keys),
      trackIds: expected.tracks.map(({ id }) => id),
      versions: expected.tracks.map(({ version }) => version),
      recordCount: expected.records.length,
      // So that a till's sales do not pay for planning it.
      areOrdersFree: orderIds.length === 0 || this.sql(`not exists (${USES})`, { orderIds }),
      drawn: JSON.stringify(sales.drawn, ['id', 'nextNo', 'lastSaleAt']),
      invoices: this.insertion('invoices', sales.invoices),
      records: this.insertion('submissions', sales.records),
      messages: this.insertion('messages', sales.messages),
      events: this.insertion('events', sales.events),
    });
    return {
      saved: rows[0]?.saved ?? false,
      records: rows[0]?.records ?? [],
      warnings: rows[0]?.warnings ?? {},
      tracks: rows
        .filter(({ id }) => id)
        .map(({ saved, records, warnings, version, ...track }) => ({
          ...toTrackRow(track),
          version,
        })),
    };
  }
}
