import type { Line, Sale } from '@einvoice/core/api/invoice';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { withoutCustomer } from './customer/filling';
import { blankValues, valuesOf, requestOf, type SaleValues } from './values';
import { isBlank, readLine, type LineValues } from './line-values';

// Each entry of a sale but its lines, with the fields that stay or go with it.
const ENTRIES: [keyof Sale, (keyof SaleValues)[]][] = [
  ['buyerTaxId', ['buyerTaxId', 'type', 'pricesIncludeTax']],
  ['buyerName', ['buyerName', 'consumerName']],
  ['buyerEmail', ['buyerEmail']],
  ['buyerAddress', ['buyerAddress']],
  ['carrierCode', ['carrierCode', 'carrierType']],
  ['memberId', ['memberId', 'carrierType']],
  ['donationCode', ['donationCode']],
  ['orderId', ['orderId']],
  ['remark', ['remark']],
  ['payment', ['payment']],
];

/** Takes out each line that was sold, or as many of its units as were. */
function unsoldLines(lines: LineValues[], sold: Line[]): LineValues[] {
  const unmatched = [...sold];
  return lines.flatMap((line) => {
    const now = readLine(line);
    const index = unmatched.findIndex(
      ({ description, unitPrice }) =>
        description === now?.description && unitPrice === now.unitPrice,
    );
    if (index < 0) return line;
    const added = Number(now?.quantity) - Number(unmatched.splice(index, 1)[0]?.quantity);
    if (added === 0) return [];
    return added > 0 && Number.isInteger(added) ? { ...line, quantity: String(added) } : line;
  });
}

/**
 * What remains of a form whose sale turns out to have been issued: only what was entered since.
 * The rest is the last customer's, and must not reach the next one's invoice.
 */
export function leftOver(values: SaleValues, issued: Sale, rules: SaleRules): SaleValues {
  const tidied = (values: SaleValues): Sale => previewSale(requestOf(values), rules).sale;
  // A customer's details may have arrived since, but nobody entered them.
  const now = tidied({ ...values, ...withoutCustomer(values) });
  const then = tidied(valuesOf(issued));
  const kept = ENTRIES.filter(
    ([entry]) => now[entry] && JSON.stringify(now[entry]) !== JSON.stringify(then[entry]),
  ).flatMap(([, fields]) => fields.map((field) => [field, values[field]] as const));

  const items = unsoldLines(values.items, issued.items);
  const { taxType, customsClearance, zeroTaxReason } = values;
  const left: SaleValues = {
    ...blankValues(),
    ...Object.fromEntries(kept),
    ...(values.type === 'B2B' && { consumerName: '' }),
    ...(!items.every(isBlank) && { items, taxType, customsClearance, zeroTaxReason }),
  };
  if (left.type !== values.type) left.buyerAddress = '';
  // An address that was entered since names another member, as a new member ID does.
  if (values.carrierType === 'member' && left.buyerEmail) return { ...left, carrierType: 'member' };
  const onlyDonated = left.donationCode && left.carrierType === 'none';
  return onlyDonated ? { ...left, carrierType: 'donation' } : left;
}
