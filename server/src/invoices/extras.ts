import type { Sale } from '@einvoice/core/api/invoice';
import type { SaleExtras } from '../db/column-types';

type Order = Pick<Sale, 'orderId' | 'items'>;

/**
 * What ECPay's interface was told about an order outlasts a change through our own API, which has
 * no fields for it. A remark follows its line by name, since lines may be added or taken off.
 */
export function extrasAfter(
  before: Order & { extras: SaleExtras | null },
  after: Order,
): SaleExtras | null {
  const { extras } = before;
  if (!extras || before.orderId !== after.orderId) return null;
  if (!extras.remarks) return extras;
  const lines = before.items.map(({ description }, at) => ({ description, at }));
  const byName = Map.groupBy(lines, ({ description }) => description);
  const remarks = after.items.map(({ description }) => {
    const former = byName.get(description)?.shift();
    return (former && extras.remarks?.[former.at]) ?? '';
  });
  return { ...extras, remarks };
}
