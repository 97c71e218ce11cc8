import type { ImportChoices, OrderField } from '../api/order-file';

/** What no order can be made without. `unitPrice` stands for any of the three ways to give a price. */
export function missingFields(columns: ImportChoices['columns'] = {}): OrderField[] {
  const { orderId, unitPrice, amount, total } = columns;
  const needed = { orderId, unitPrice: [unitPrice, amount, total].find(Boolean) };
  return (['orderId', 'unitPrice'] as const).filter((field) => !needed[field]);
}
