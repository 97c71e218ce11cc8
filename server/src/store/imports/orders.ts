import type { ImportOrderQuery } from '@einvoice/core/api/import';
import type { Page } from '@einvoice/core/api/page';
import { eachItem, readPage } from '../paging';
import { SellerTable, type NewRow, type Row } from '../table';

export type OrderRow = Row<'importOrders'>;

/** What has become of an order. */
export type OrderOutcome = Pick<
  OrderRow,
  'state' | 'skipReason' | 'errors' | 'invoiceId' | 'invoiceNumber'
>;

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

export class ImportOrders extends SellerTable<'importOrders'> {
  protected readonly name = 'importOrders';

  /** In the file's order. */
  page(importId: string, { state, ...paging }: ImportOrderQuery): Promise<Page<OrderRow>> {
    const orders = this.rows().where({ importId, ...(state && { state }) });
    return readPage(orders, { ...paging, oldestFirst: true });
  }

  each(importId: string): AsyncIterable<OrderRow> {
    return eachItem((cursor) => this.page(importId, { cursor, limit: 500 }));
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
