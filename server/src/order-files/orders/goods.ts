import type { LineRequest } from '@einvoice/core/api/invoice';
import { fault, shorten } from '@einvoice/core/imports/row-errors';
import { GOODS, MAX_DESCRIPTION_LENGTH } from '@einvoice/core/invoices/lines';
import { unitPriceOf } from '@einvoice/core/money';
import type { Field } from '../layouts/layout';
import type { OrderCells } from './order-cells';
import type { Cell, OrderRow, RowReader } from './row-reader';
import { readTaxType } from './tax';

export interface Item extends LineRequest {
  row: OrderRow;
}

const LINE: Field[] = ['description', 'quantity', 'unitPrice', 'amount'];

/** The column from which a line gets its price. */
export const priceField = (reader: RowReader): Field =>
  (['unitPrice', 'amount'] as const).find((field) => reader.has(field)) ?? 'total';

/** With a quantity that is no good, any price does, since the quantity has its own fault. */
const priceOf = (amount: number, quantity: string): string =>
  unitPriceOf(amount, Number(quantity) > 0 ? quantity : '1');

function readItem(order: OrderCells, row: OrderRow, orderTaxType?: Cell): Item {
  const { reader } = order;
  const read = (field: Field, without: string): string =>
    reader.has(field) ? (order.ofRow(row, field)?.value ?? '') : without;
  const [name, quantity, price] = [
    read('description', GOODS),
    read('quantity', '1'),
    read('unitPrice', ''),
  ];
  const variants = order
    .sound(row.cells.filter(({ field }) => field === 'variant'))
    .map(({ value }) => value);
  const item: Item = {
    row,
    description: name && [name, ...variants].join(' '),
    quantity,
    unitPrice: price,
    unit: read('unit', ''),
    taxType: readTaxType(order, order.ofRow(row, 'taxType') ?? orderTaxType),
    amount: null,
  };

  const stated = order.ofRow(row, 'amount');
  if (!stated) return item;
  const amount = Number(stated.value);
  const product = Number((Number(quantity) * Number(price)).toFixed(7));
  if (!price) item.unitPrice = priceOf(amount, quantity);
  if (price && quantity && Math.abs(product - amount) >= 1)
    order.add(stated, fault('line_mismatch', stated.text, product));
  else if (Number.isInteger(amount)) item.amount = amount;
  return item;
}

/** Without prices, nobody can say how the amount divides, so all the goods share one line. */
function asOneLine(
  order: OrderCells,
  [first, ...others]: [Item, ...Item[]],
  amount: number | null,
): Item {
  // One line has one tax type, so the rows must agree on it.
  order.ofOrder('taxType');
  const names = [first, ...others].map(({ description, quantity }) =>
    Number(quantity) > 1 ? `${description}×${quantity}` : description,
  );
  const description = order.reader.has('description')
    ? shorten(names.filter(Boolean).join('、'), MAX_DESCRIPTION_LENGTH)
    : GOODS;
  const line = others.length > 0 ? { ...first, description, quantity: '1', unit: null } : first;
  return { ...line, unitPrice: amount === null ? '' : priceOf(amount, String(line.quantity)) };
}

/** `fromTotal` is what the order's total leaves for its goods. */
export function readGoods(order: OrderCells, fromTotal: number | null): Item[] {
  const { rows, reader } = order;
  // A row may speak only of the order. If all do, the first is told what it lacks.
  const [first = rows[0], ...others] = rows.filter((row) =>
    row.cells.some(({ field }) => LINE.includes(field)),
  );
  const taxType = order.ofOrder('orderTaxType');
  const items: [Item, ...Item[]] = [
    readItem(order, first, taxType),
    ...others.map((row) => readItem(order, row, taxType)),
  ];
  return priceField(reader) === 'total' ? [asOneLine(order, items, fromTotal)] : items;
}
