import {
  ZERO_TAX_REASONS,
  type InvoiceRequest,
  type LineRequest,
} from '@einvoice/core/api/invoice';
import type { TaxType } from '@einvoice/core/api/terms';
import { TAX_TYPE_NAMES } from '@einvoice/core/products/spreadsheet';
import { taxTypeNamed } from '../../spreadsheets/cells';
import type { OrderCells } from './order-cells';
import type { Cell } from './row-reader';
import type { Terms } from './terms';

const CUSTOMS_WORDS = { 非經海關: false, 經海關: true, 非經海關出口: false, 經海關出口: true };
const MIG_CUSTOMS_MARKS = { 1: false, 2: true };
const REASONS = Object.fromEntries(ZERO_TAX_REASONS.map((reason) => [reason, reason]));

export function readTaxType(order: OrderCells, cell: Cell | undefined): TaxType {
  const taxType = cell && taxTypeNamed(cell.value);
  if (cell && !taxType) order.refuse(cell, Object.values(TAX_TYPE_NAMES));
  return taxType ?? 'taxable';
}

export function checkTaxScheme(order: OrderCells, { layout: { generalTax = [] } }: Terms): void {
  const cell = order.ofOrder('taxScheme');
  if (cell && !generalTax.includes(cell.value)) order.refuse(cell, generalTax);
}

/** Templates fill these columns on any row, so they count only where a line is zero-rated. */
export function readZeroRating(
  order: OrderCells,
  { layout, zeroTaxReason }: Terms,
  items: LineRequest[],
): Pick<InvoiceRequest, 'customsClearance' | 'zeroTaxReason'> {
  if (!items.some(({ taxType }) => taxType === 'zero')) return {};
  const marks = { ...CUSTOMS_WORDS, ...(layout.customsMarks ?? MIG_CUSTOMS_MARKS) };
  return {
    customsClearance: order.choice<boolean>(order.ofOrder('customsClearance'), marks),
    zeroTaxReason: order.choice(order.ofOrder('zeroTaxReason'), REASONS) ?? zeroTaxReason,
  };
}
