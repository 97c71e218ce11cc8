import { SellerTable, type NewRow } from '../table';

export type LostOrder = NewRow<'lostOrders'>;

/** Imported orders whose invoices were lost with a restored backup. */
export class LostOrders extends SellerTable<'lostOrders'> {
  protected readonly name = 'lostOrders';

  async add(orders: LostOrder[]): Promise<void> {
    if (orders.length > 0) await this.upsert(orders).ignore();
  }

  /** By order ID. Of an order's several invoices, it gives one that stands. */
  async among(orderIds: (string | null)[]): Promise<Map<string | null, LostOrder>> {
    const found = await this.rows().whereRaw('order_id = any (?)', [orderIds]).orderBy('stands');
    return new Map(found.map((order) => [order.orderId, order]));
  }
}
