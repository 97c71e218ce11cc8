import type { Sale } from '@einvoice/core/api/invoice';
import type { FieldError } from '@einvoice/core/api/problem';
import { fault, ruleFault, shorten } from '@einvoice/core/imports/row-errors';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import { previewSale } from '@einvoice/core/invoices/sale';
import { formatNumber } from '@einvoice/core/text';
import type { ReadOrder } from '../job';
import type { Field } from '../layouts/layout';
import { checkSums, netOf, partLines, readAmounts, type Amounts } from './amounts';
import { readBuyer } from './buyer';
import { priceField, readGoods, type Item } from './goods';
import type { Group } from './groups';
import { MAX_ROWS, OrderCells } from './order-cells';
import type { RowReader } from './row-reader';
import { readSkipReason } from './standing';
import { checkTaxScheme, readZeroRating } from './tax';
import type { Terms } from './terms';

/** Above the limit of an order ID, so that one which is cut is never taken for another. */
const SHOWN_ID_LENGTH = 120;

/** Whether these rows are known to be one order, and all of it. */
function checkRows(order: OrderCells, group: Group): void {
  const { strayRow, twinRow, copyRow, isRounded } = group;
  const { reader, id } = order;
  const place = id ?? order.placeOf('orderId');
  if (!order.ofOrder(reader.key)) order.add(order.placeOf(reader.key), fault('no_order_id'));
  else if (!order.ofOrder('orderId') && !id) order.add(place, fault('no_order_id'));
  if (isRounded) order.add(place, fault('too_many_digits', place.text));
  if (strayRow) order.add(place, fault('stray_row', strayRow));
  if (twinRow) order.add(place, fault('repeated_order', place.text, twinRow));
  // An order's total, where it has one, decides whether a line was really bought twice.
  if (copyRow && order.everywhere('total').length === 0)
    order.add({ ...place, row: copyRow }, fault('repeated_rows', group.rows[0].number));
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

/** Whether the cells are worth reading. In a shifted row, none is what its column says. */
function isLegible(order: OrderCells, { rows }: Group): boolean {
  const { key } = order.reader;
  if (rows.length > MAX_ROWS)
    order.add(order.placeOf(key), fault('too_many_lines', formatNumber(MAX_LINES)));
  for (const row of order.rows)
    if (row.isShifted) order.add(order.placeOf(key, row), fault('shifted'));
  return order.errors.length === 0;
}

/** With the amounts of an order that is not skipped. */
export function readOrder(
  group: Group,
  reader: RowReader,
  terms: Terms,
): { order: ReadOrder; amounts?: Amounts } {
  const cells = new OrderCells(group.rows, reader);
  const id = cells.id?.value ?? null;
  const order: ReadOrder = {
    row: group.rows[0].number,
    orderId: id && shorten(id, SHOWN_ID_LENGTH),
    sale: null,
    skipReason: null,
    errors: cells.errors,
  };
  if (!isLegible(cells, group)) return { order };
  order.skipReason = readSkipReason(cells);
  if (order.skipReason) return { order };

  checkRows(cells, group);
  const amounts = readAmounts(cells);
  const sale = readSale(cells, id, amounts, terms);
  if (cells.errors.length === 0) order.sale = sale;
  cells.errors.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { order, amounts };
}
