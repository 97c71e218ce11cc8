import type { LineRequest, Sale } from '@einvoice/core/api/invoice';
import { AMOUNT_PARTS, type AmountPart } from '@einvoice/core/api/order-file';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import { FieldErrors } from '@einvoice/core/field-errors';
import { fault } from '@einvoice/core/imports/row-errors';
import { readLines } from '@einvoice/core/invoices/lines';
import { subtotal } from '@einvoice/core/invoices/pricing';
import { spread, sum, total } from '@einvoice/core/money';
import type { Field } from '../layouts/layout';
import type { OrderCells } from './order-cells';
import type { Terms } from './terms';
import { NEW_TAIWAN_DOLLAR } from './words';

/** In whole dollars. A discount is above zero too. */
export type Amounts = Record<AmountPart, number>;

const PARTS: Record<AmountPart, { description: string; sign: 1 | -1 }> = {
  shipping: { description: '運費', sign: 1 },
  surcharge: { description: '附加費', sign: 1 },
  discount: { description: '折扣', sign: -1 },
  marketplaceDiscount: { description: '平台折抵', sign: -1 },
  credit: { description: '購物金及點數折抵', sign: -1 },
};

/** One for each of a field's columns. An order's amounts count once, however many rows repeat them. */
function figuresOf(order: OrderCells, field: Field): number[] {
  if (order.everywhere(field).every(({ value }) => value === '0')) return [];
  const columns = Map.groupBy(order.everywhere(field), ({ title }) => title).values();
  return [...columns].map((cells) => Number(order.agreed(cells)?.value ?? 0));
}

export function readAmounts(order: OrderCells): Amounts {
  const currency = order.ofOrder('currency');
  if (currency && !NEW_TAIWAN_DOLLAR.test(currency.value)) order.refuse(currency, ['TWD']);
  const amounts = {} as Amounts;
  for (const part of AMOUNT_PARTS) {
    const figures = figuresOf(order, part);
    // Exports write a discount with either sign.
    amounts[part] = Math.round(sum(PARTS[part].sign < 0 ? figures.map(Math.abs) : figures));
  }
  return amounts;
}

/** What these parts add to the goods. */
export const netOf = (amounts: Amounts, parts: readonly AmountPart[] = AMOUNT_PARTS): number =>
  sum(parts.map((part) => PARTS[part].sign * amounts[part]));

/**
 * The lines that follow the goods. They are taxed as the goods are. Where those differ, a discount
 * is shared among them, and a charge is taxable.
 */
export function partLines(
  order: OrderCells,
  goods: LineRequest[],
  amounts: Amounts,
  { layout, parts }: Terms,
): LineRequest[] {
  if (!layout.statesInvoice && !parts.some((part) => amounts[part])) return [];
  const priced = readLines({ type: 'B2C', items: goods }, new FieldErrors());
  const types = TAX_TYPES.filter((taxType) => subtotal(priced, taxType) > 0);

  function linesOf(part: AmountPart, amount: number): LineRequest[] {
    const { description, sign } = PARTS[part];
    const shares =
      sign < 0
        ? spread(
            amount,
            types.map((taxType) => subtotal(priced, taxType)),
          )
        : [amount];
    return (shares.length > 0 ? shares : [amount]).flatMap((share, at) =>
      share ? { description, quantity: 1, unitPrice: sign * share, taxType: types[at] } : [],
    );
  }
  if (!layout.statesInvoice) return parts.flatMap((part) => linesOf(part, amounts[part]));
  const stated = order.ofOrder('total');
  return stated
    ? linesOf('shipping', Math.round(Number(stated.value)) - total(priced, 'amount'))
    : [];
}

/** What the amounts may come to, if each may be added, taken off or left out. */
const possibleSums = (amounts: number[]): number[] =>
  amounts
    .slice(0, 4)
    .reduce((sums, amount) => sums.flatMap((each) => [each, each + amount, each - amount]), [0]);

/** Holds the sums that the file states against its lines, whichever parts go on the invoice. */
export function checkSums(
  order: OrderCells,
  sale: Sale,
  goodsCount: number,
  amounts: Amounts,
): void {
  function check(field: Field, expected: number, leeway = [0]): void {
    const stated = order.ofOrder(field);
    if (stated && !leeway.some((more) => Math.abs(expected + more - Number(stated.value)) < 1)) {
      order.add(stated, fault('sum_mismatch', stated.text, expected));
    }
  }
  const goods = sale.totalAmount - total(sale.items.slice(goodsCount), 'amount');
  check('subtotal', goods);
  if (order.errors.length === 0)
    check('total', goods + netOf(amounts), possibleSums(figuresOf(order, 'unsureAmount')));
}
