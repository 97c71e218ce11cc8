import assert from 'node:assert';
import type { NumberedSales, VersionedTrack, Warnings } from './sales';
import { SharedTable } from './table';

/** One seller's sales, numbered on these tracks in the belief that all their keys are new. */
export interface SellersSales {
  sellerId: number;
  tracks: VersionedTrack[];
  sales: NumberedSales;
}

export interface JointOutcome {
  /** The sellers of whom nothing was stored. */
  passedOver: number[];
  /** By id, of the tracks that were drawn on. */
  versions: Partial<Record<string, string>> | null;
  warnings: Warnings | null;
}

// A track that another has locked counts as changed, so that nobody waits for another seller's lock.
const SAVE = /* sql */ `
  with expected as (
    select * from json_to_recordset(:tracks) as expected (id uuid, "sellerId" integer, version xid)
  ), locked as materialized (
    select id, xmin as version from tracks where id = any (:trackIds) for no key update skip locked
  ), changed as (
    select "sellerId" from expected left join locked using (id)
    where locked.version is distinct from expected.version
    union all
    select seller_id from tracks
    where seller_id = any (:sellerIds) and period = any (:periods) and id <> all (:trackIds)
    union all
    select "sellerId" from json_to_recordset(:keys) as asked ("sellerId" integer, caller text, key text)
    where (
      select true from submissions
      where seller_id = "sellerId" and caller = asked.caller and key = asked.key limit 1
    )
  ), advanced as (
    update tracks set next_no = "nextNo", last_sale_at = "lastSaleAt"
    from json_to_recordset(:drawn) as drawn (id uuid, "nextNo" integer, "lastSaleAt" timestamptz)
    where tracks.id = drawn.id and seller_id not in (table changed)
    returning tracks.id, tracks.xmin as version
  ),
  new_invoices as (:invoices where seller_id not in (table changed) returning id, warnings),
  new_records as (:records where seller_id not in (table changed)),
  new_messages as (:messages where seller_id not in (table changed)),
  new_events as (:events where seller_id not in (table changed))
  select array(table changed) as passed_over,
    (select json_object_agg(id, version) from advanced) as versions,
    (select json_object_agg(id, warnings) from new_invoices where json_array_length(warnings) > 0) as warnings
`;

/** When many sellers sell at once, each has too few sales to fill a commit, so they share one. */
export class JointSales extends SharedTable<'invoices'> {
  protected readonly name = 'invoices';

  /** Stores the sales of each seller whose tracks and keys are as it believed. No seller may come twice. */
  async saveUnchanged(parts: SellersSales[]): Promise<JointOutcome> {
    const owned = <Item>(itemsOf: (sales: NumberedSales) => Item[]): Item[] =>
      parts.flatMap(({ sellerId, sales }) => itemsOf(sales).map((item) => ({ ...item, sellerId })));
    const tracks = parts.flatMap((part) => part.tracks);
    const [outcome] = await this.sql<JointOutcome>(SAVE, {
      sellerIds: parts.map(({ sellerId }) => sellerId),
      periods: [...new Set(parts.flatMap(({ sales }) => sales.periods))],
      trackIds: tracks.map(({ id }) => id),
      tracks: JSON.stringify(tracks, ['id', 'sellerId', 'version']),
      keys: JSON.stringify(
        owned(({ keys }) => keys),
        ['sellerId', 'caller', 'key'],
      ),
      drawn: JSON.stringify(
        owned(({ drawn }) => drawn),
        ['id', 'nextNo', 'lastSaleAt'],
      ),
      invoices: this.insertion(
        'invoices',
        owned(({ invoices }) => invoices),
      ),
      records: this.insertion(
        'submissions',
        owned(({ records }) => records),
      ),
      messages: this.insertion(
        'messages',
        owned(({ messages }) => messages),
      ),
      events: this.insertion(
        'events',
        owned(({ events }) => events),
      ),
    });
    return outcome ?? assert.fail();
  }
}
