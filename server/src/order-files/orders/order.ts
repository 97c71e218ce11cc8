import type { Sale } from '@einvoice/core/api/invoice';
import type { FieldError } from '@einvoice/core/api/problem';
import { fault, ruleFault, shorten } from '@einvoice/core/imports/row-errors';
import { previewSale } from '@einvoice/core/invoices/sale';
import type { ReadOrder } from '../job';
import type { Field } from '../layouts/layout';
import { checkSums, netOf, partLines, readAmounts, type Amounts } from './amounts';
import { readBuyer } from './buyer';
import { priceField, readGoods, type Item } from './goods';
import type { Group } from './groups';
import { OrderCells } from './order-cells';
import type { RowReader } from './row-reader';
import { readSkipReason } from './standing';
import { checkTaxScheme, readZeroRating } from './tax';
import type { Terms } from './terms';

/** Above the limit of an order ID, so that one which is cut is never taken for another. */
const SHOWN_ID_LENGTH = 120;

/** Whether these rows are known to be one order, and all of it. */
function checkRows(order: OrderCells, { rows, strayRow, twinRow }: Group): void {
  const { reader } = order;
  const id = reader.orderId(rows);
  const place = id ?? order.placeOf(reader.cell(rows[0], reader.key) ? 'orderId' : reader.key);
  order.ofOrder('orderId');
  if (!order.ofOrder(reader.key)) order.add(order.placeOf(reader.key), fault('no_order_id'));
  else if (!id) order.add(place, fault('no_order_id'));
  if (strayRow) order.add(place, fault('stray_row', strayRow));
  if (twinRow) order.add(place, fault('repeated_order', place.text, twinRow));
  if (!reader.has('head')) return;
  const [head, second] = order.everywhere('head');
  if (!head) order.add(place, fault('no_head', place.text));
  else if (second)
    order.add({ ...place, row: second.row }, fault('repeated_order', place.text, head.row));
}

/** Takes what core has said of a sale back to the cell that it came from. */
function addRuleError(order: OrderCells, goods: Item[], error: FieldError): void {
  const [field = '', index, ofLine] = error.field.split('.');
  const name = ofLine ?? field;
  const isPrice = name === 'unitPrice' || name === 'items';
  const sources: Field[] =
    name === 'carrierType'
      ? ['carrierType', 'carrierCode', 'donationCode', 'isDonated', 'wish']
      : [];
  const source = sources.find((each) => order.everywhere(each).length > 0) ?? (name as Field);
  const place = order.placeOf(
    isPrice ? priceField(order.reader) : source,
    goods[Number(index)]?.row,
  );
  order.add(place, ruleFault({ ...error, field: name }, name === 'items' ? '' : place.text));
}

function readSale(order: OrderCells, orderId: string | null, amounts: Amounts, terms: Terms): Sale {
  const total = order.ofOrder('total');
  if (!total && terms.layout.statesInvoice) order.add(order.placeOf('total'), fault('no_total'));
  const goods = readGoods(order, total ? Number(total.value) - netOf(amounts) : null);
  const remarks = new Set(order.sound(order.everywhere('remark')).map(({ value }) => value));
  const buyer = readBuyer(order, terms);
  checkTaxScheme(order, terms);
  const { sale, errors } = previewSale(
    {
      orderId,
      items: [...goods, ...partLines(order, goods, amounts, terms)],
      pricesIncludeTax: !(buyer.type === 'B2B' && terms.layout.netForBusiness),
      remark: [...remarks].join('；'),
      ...buyer,
      ...readZeroRating(order, terms, goods),
    },
    terms.rules,
  );
  for (const error of errors) addRuleError(order, goods, error);
  if (order.errors.length === 0) checkSums(order, sale, goods.length, amounts);
  return sale;
}

/** With the amounts of an order that is not skipped. */
export function readOrder(
  group: Group,
  reader: RowReader,
  terms: Terms,
): { order: ReadOrder; amounts?: Amounts } {
  const { rows } = group;
  const cells = new OrderCells(rows, reader);
  const id = reader.orderId(rows)?.value;
  const orderId = id ? shorten(id, SHOWN_ID_LENGTH) : null;
  const order: ReadOrder = {
    row: rows[0].number,
    orderId,
    sale: null,
    skipReason: null,
    errors: cells.errors,
  };

  // Nothing in a shifted row is what its column says, so its other faults would mislead.
  for (const row of rows)
    if (row.isShifted) cells.add(cells.placeOf(reader.key, row), fault('shifted'));
  if (cells.errors.length > 0) return { order };

  const skipReason = readSkipReason(cells);
  if (skipReason) return { order: { ...order, skipReason } };

  checkRows(cells, group);
  const amounts = readAmounts(cells);
  const sale = readSale(cells, id ?? null, amounts, terms);
  if (cells.errors.length === 0) order.sale = sale;
  cells.errors.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { order, amounts };
}
