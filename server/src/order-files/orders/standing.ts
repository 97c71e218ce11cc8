import type { SkipReason } from '@einvoice/core/api/import';
import { fault } from '@einvoice/core/imports/row-errors';
import { tidyMoney } from '../../spreadsheets/cells';
import type { OrderCells } from './order-cells';
import { cellOf, type Cell } from './row-reader';
import { BY_MARKETPLACE, NO, NO_REFUND, standingOf, YES } from './words';

const isByMarketplace = ({ title, value }: Cell): boolean =>
  BY_MARKETPLACE.test(value) || (BY_MARKETPLACE.test(title.toUpperCase()) && YES.test(value));

const isRefund = ({ value }: Cell): boolean =>
  Number(tidyMoney(value)) !== 0 && !NO.test(value) && !NO_REFUND.test(value);

function isAllReturned({ rows }: OrderCells): boolean {
  return rows.every((row) => {
    const returned = cellOf(row, 'returnedQuantity')?.value;
    return Number(returned) > 0 && returned === cellOf(row, 'quantity')?.value;
  });
}

function isWholeRefund({ title, value }: Cell, order: OrderCells): boolean {
  if (title.includes('全額')) return true;
  return Math.abs(Number(tidyMoney(value))) >= Number(order.everywhere('total')[0]?.value);
}

/** Rows may word it differently, but one cancelled line must not cancel the rest. */
function statusOf(order: OrderCells, field: 'status' | 'paymentStatus'): Cell | undefined {
  const cells = order.everywhere(field);
  order.agreed(cells.map((cell) => ({ ...cell, value: standingOf(cell.value) })));
  return cells[0];
}

/**
 * Why the file says that an order gets no invoice. Where it leaves that or the amount in doubt, as
 * after a partial return, the order is faulty, so that somebody looks at it.
 */
export function readSkipReason(order: OrderCells): SkipReason | null {
  if (order.everywhere('invoiceNumber').some(({ value }) => /\d{8}/.test(value)))
    return 'invoiced_elsewhere';
  const statuses = [statusOf(order, 'status'), statusOf(order, 'paymentStatus')];
  if (order.errors.length > 0) return null;
  const doubts: [Cell, 'returned' | 'unknown_status'][] = [];
  for (const cell of statuses.filter((each) => each !== undefined)) {
    const standing = standingOf(cell.value);
    if (standing === 'returned' || standing === 'unknown_status') doubts.push([cell, standing]);
    else if (standing !== 'sold') return standing;
  }
  if (order.everywhere('issuer').some(isByMarketplace)) return 'marketplace';

  const refunds = order.everywhere('refund').filter(isRefund);
  if (isAllReturned(order) || refunds.some((cell) => isWholeRefund(cell, order))) return 'refunded';
  const [returned] = [...refunds, ...order.everywhere('returnedQuantity').filter(isRefund)];
  const [cell, cause] = doubts[0] ?? [returned, 'returned'];
  if (cell) order.add(cell, fault(cell.flaw ?? cause, cell.text));
  return null;
}
