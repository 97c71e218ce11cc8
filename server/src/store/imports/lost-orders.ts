import { SellerTable, type NewRow } from '../table';

export type InvoicedOrder = NewRow<'lostOrders'>;

/** Imported orders whose invoices were lost with a restored backup. The platform still has those. */
export class LostOrders extends SellerTable<'lostOrders'> {
  protected readonly name = 'lostOrders';

  async add(orders: InvoicedOrder[]): Promise<void> {
    if (orders.length > 0) await this.upsert(orders, ['sellerId', 'orderId']).ignore();
  }

  /** The invoices' numbers, by order ID. */
  async numbersOf(orderIds: (string | null)[]): Promise<Map<string | null, string>> {
    const found = await this.rows().whereRaw('order_id = any (?)', [orderIds]);
    return new Map(found.map(({ orderId, invoiceNumber }) => [orderId, invoiceNumber]));
  }
}
