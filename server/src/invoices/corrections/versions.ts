import type { InvoiceVersion, Sale } from '@einvoice/core/api/invoice';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { v7 as uuid } from 'uuid';
import type { SaleExtras } from '../../db/column-types';
import type { VersionRow } from '../../store/invoices/versions';
import type { Transaction } from '../../store/store';
import { extrasAfter } from '../extras';
import { randomCode } from '../issuing/random-code';
import { toSaleHead } from '../replies';

/** If any of these changes, whoever has the invoice's link may not be its buyer any more. */
// prettier-ignore
const BUYER_FIELDS: (keyof Sale)[] = [
  'buyerTaxId', 'buyerName', 'buyerEmail', 'carrierCode', 'memberId', 'donationCode', 'orderId',
];

type Replacement = Pick<VersionRow, 'invoiceId' | 'replacedAt' | 'replacedBy' | 'reason'>;

/** Gives a locked invoice new content, and keeps the old as a version. Triggers move the tallies. */
export async function replaceContent(
  trx: Transaction,
  replacement: Replacement,
  { sale, warnings }: AcceptedSale,
  extras?: SaleExtras | null,
): Promise<void> {
  const old = await trx.invoices.get(replacement.invoiceId);
  await trx.invoiceVersions.add({
    ...replacement,
    id: uuid(),
    version: old.version,
    randomCode: old.randomCode,
    sale: toSaleHead(old),
    items: old.items,
  });
  if (old.buyerTaxId) await trx.customers.forget(old.buyerTaxId, old.id);
  // The corrected invoice is mailed afresh.
  await trx.mailRefusals.clear(old.id);
  const hasNewBuyer = BUYER_FIELDS.some((field) => sale[field] !== old[field]);
  await trx.invoices.correct({
    ...sale,
    id: old.id,
    warnings,
    extras: extras ?? extrasAfter(old, sale),
    version: old.version + 1,
    randomCode: randomCode(old.randomCode),
    linkVersion: old.linkVersion + Number(hasNewBuyer),
  });
}

export const toVersion = (row: VersionRow): InvoiceVersion => ({
  version: row.version,
  randomCode: row.randomCode,
  replacedAt: row.replacedAt,
  replacedBy: row.replacedBy,
  reason: row.reason,
  ...toSaleHead(row.sale),
  items: row.items,
});
