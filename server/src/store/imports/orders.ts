import type { ImportOrderQuery } from '@einvoice/core/api/import';
import { DEFAULT_PAGE_SIZE, type Page } from '@einvoice/core/api/page';
import { eachItem, toPage } from '../paging';
import { SellerTable, type NewRow, type Row } from '../table';

export type OrderRow = Row<'importOrders'>;

/** What has become of an order. */
export type OrderOutcome = Pick<
  OrderRow,
  'state' | 'skipReason' | 'errors' | 'invoiceId' | 'invoiceNumber'
>;

// The planner takes a new import for a few rows, and would sort them all for each page. Asking for
// whatever follows in the index, and filtering afterwards, keeps it from that.
const PAGE = /* sql */ `
  select * from (
    select * from import_orders where (import_id, position) > (:importId, :cursor::bigint)
    order by import_id, position limit :limit
  ) as following where import_id = :importId and seller_id = :sellerId order by position
`;

const PAGE_IN_STATE = /* sql */ `
  select * from (
    select * from import_orders where (import_id, state, position) > (:importId, :state, :cursor::bigint)
    order by import_id, state, position limit :limit
  ) as following where import_id = :importId and state = :state and seller_id = :sellerId order by position
`;

const SETTLE = /* sql */ `
  update import_orders set state = outcome.state, skip_reason = "skipReason", errors = outcome.errors,
    invoice_id = "invoiceId", invoice_number = "invoiceNumber"
  from json_to_recordset(:outcomes) as outcome (
    position integer, state text, "skipReason" text, errors json, "invoiceId" uuid, "invoiceNumber" text
  )
  where import_id = :importId and seller_id = :sellerId
    and import_orders.position = outcome.position and import_orders.position = any (:positions)
    and import_orders.state = 'ready'
  returning import_orders.position
`;

const AWAITING_PRINT = /* sql */ `
  select invoices.id from import_orders join invoices on invoices.id = invoice_id
  where import_id = :importId and import_orders.state = 'issued' and invoices.seller_id = :sellerId
    and print_proof and not printed and not delivered_by_mail and status = 'issued'
  limit 1
`;

export class ImportOrders extends SellerTable<'importOrders'> {
  protected readonly name = 'importOrders';

  /** In the file's order. */
  async page(importId: string, query: ImportOrderQuery): Promise<Page<OrderRow>> {
    const { state, cursor = 0, limit = DEFAULT_PAGE_SIZE } = query;
    const bindings = { importId, state, cursor, limit: limit + 1 };
    return toPage(await this.sql<OrderRow>(state ? PAGE_IN_STATE : PAGE, bindings), query);
  }

  each(importId: string): AsyncIterable<OrderRow> {
    return eachItem((cursor) => this.page(importId, { cursor, limit: 500 }));
  }

  async anyAwaitsPrint(importId: string): Promise<boolean> {
    return (await this.sql(AWAITING_PRINT, { importId })).length > 0;
  }

  add(orders: NewRow<'importOrders'>[]): Promise<void> {
    return this.insert(orders);
  }

  /** Stores the outcomes of those that were still ready, and gives those. */
  async settle(importId: string, orders: OrderRow[]): Promise<OrderRow[]> {
    const changed = await this.sql<Pick<OrderRow, 'position'>>(SETTLE, {
      importId,
      positions: orders.map(({ position }) => position),
      outcomes: JSON.stringify(orders.map(({ sale, ...outcome }) => outcome)),
    });
    const positions = new Set(changed.map(({ position }) => position));
    return orders.filter(({ position }) => positions.has(position));
  }

  async clear(importId: string): Promise<void> {
    await this.rows().where({ importId }).delete();
  }
}
