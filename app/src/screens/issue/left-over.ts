import type { Sale } from '@einvoice/core/api/invoice';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { blankDraft, draftOf, requestOf, type Draft } from './draft';

// Each entry of a sale, with the fields that stay or go with it.
const ENTRIES: [keyof Sale, (keyof Draft)[]][] = [
  ['items', ['items', 'taxType', 'customsClearance', 'zeroTaxReason']],
  ['buyerTaxId', ['buyerTaxId', 'type', 'pricesIncludeTax']],
  ['buyerName', ['buyerName']],
  ['buyerEmail', ['buyerEmail']],
  ['carrierCode', ['carrierCode', 'carrierType']],
  ['donationCode', ['donationCode']],
  ['remark', ['remark']],
];

/**
 * What remains of a form whose sale turns out to have been issued: only what was entered since.
 * The rest is the last customer's, and must not reach the next one's invoice.
 */
export function leftOver(draft: Draft, issued: Sale, rules: SaleRules): Draft {
  const tidied = (values: Draft): Sale => previewSale(requestOf(values), rules).sale;
  const now = tidied(draft);
  const then = tidied(draftOf(issued));
  const kept = ENTRIES.filter(
    ([entry]) => now[entry] && JSON.stringify(now[entry]) !== JSON.stringify(then[entry]),
  ).flatMap(([, fields]) => fields.map((field) => [field, draft[field]]));

  const left: Draft = { ...blankDraft(), ...Object.fromEntries(kept) };
  const onlyDonated = left.donationCode && left.carrierType === 'none';
  return onlyDonated ? { ...left, carrierType: 'donation' } : left;
}
