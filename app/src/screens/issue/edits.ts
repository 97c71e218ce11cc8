import {
  CARRIER_TYPES,
  type CarrierType,
  type InvoiceRequest,
  type InvoiceType,
  type SoldItem,
} from '@einvoice/core/api/invoice';
import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { tidyCode } from '@einvoice/core/text';
import { blankLine, isBlank, isCarried, type Draft, type LineDraft } from './draft';

// Choices that move several fields at once. Each gives the fields to change.
export type Edit = Partial<Draft>;

// The form offers whatever the tax rules do not refuse.
const allows = (field: string, choices: Omit<InvoiceRequest, 'items'>, rules: SaleRules): boolean =>
  !previewSale({ ...choices, items: [] }, rules).errors.some(
    (error) => error.field === field && error.code === 'not_allowed',
  );

export const carriersFor = (type: InvoiceType, rules: SaleRules): CarrierType[] =>
  CARRIER_TYPES.filter((carrierType) => allows('carrierType', { type, carrierType }, rules));

export const mayAlsoDonate = (
  { type, carrierType }: Pick<Draft, 'type' | 'carrierType'>,
  rules: SaleRules,
): boolean =>
  isCarried(carrierType) && allows('donationCode', { type, carrierType, donationCode: '0' }, rules);

export const chooseType = (draft: Draft, type: InvoiceType, rules: SaleRules): Edit => ({
  type,
  ...chooseCarrier(
    { ...draft, type },
    carriersFor(type, rules).includes(draft.carrierType) ? draft.carrierType : 'none',
    rules,
  ),
});

export function chooseCarrier(draft: Draft, carrierType: CarrierType, rules: SaleRules): Edit {
  const donates = carrierType === 'donation' || mayAlsoDonate({ ...draft, carrierType }, rules);
  return donates ? { carrierType } : { carrierType, donationCode: '' };
}

/** The code's shape picks the carrier. Null for a code that this sale cannot take. */
export function takeCode(draft: Draft, scanned: string, rules: SaleRules): Edit | null {
  const kind = kindOfCode(scanned);
  const code = tidyCode(scanned);
  if (!kind || !carriersFor(draft.type, rules).includes(kind)) return null;
  if (kind !== 'donation') return { ...chooseCarrier(draft, kind, rules), carrierCode: code };
  return {
    carrierType: mayAlsoDonate(draft, rules) ? draft.carrierType : kind,
    donationCode: code,
  };
}

/** Puts an item on the line being named, or on a last line that has no name, or else adds it. */
export function takeItem(draft: Draft, offered: LineDraft, naming: number | undefined): Edit {
  const items = draft.items.map((line) => ({
    ...line,
    taxType: draft.taxType === 'mixed' ? line.taxType : draft.taxType,
  }));
  const last = items.at(-1);
  const target = items[naming ?? -1] ?? (last && lacksOnlyName(last, offered) ? last : undefined);
  const twin = items.find((line) => isOneMore(line, offered));

  if (target) {
    const { quantity, unitPrice } = target;
    Object.assign(target, offered, { quantity, unitPrice: unitPrice || offered.unitPrice });
  } else if (twin) twin.quantity = String(Number(twin.quantity) + 1);
  else items.push(offered);

  const uniform = items.every((line) => isBlank(line) || line.taxType === offered.taxType);
  return { items, taxType: uniform ? offered.taxType : 'mixed' };
}

export const quotesWithTax = ({ type, pricesIncludeTax }: Draft): boolean =>
  type === 'B2C' || pricesIncludeTax;

/** Leaves out a price that was quoted on the other basis, since it would be 5% wrong. */
export function offerOf(item: SoldItem, withTax: boolean): LineDraft {
  const { description, taxType } = item;
  const priceHolds = taxType !== 'taxable' || item.pricesIncludeTax === withTax;
  return { ...blankLine(), description, taxType, unitPrice: priceHolds ? item.unitPrice : '' };
}

const lacksOnlyName = ({ description, unitPrice }: LineDraft, offered: LineDraft): boolean =>
  description === '' && (!unitPrice || !offered.unitPrice || unitPrice === offered.unitPrice);

const isOneMore = (line: LineDraft, offered: LineDraft): boolean =>
  line.description === offered.description &&
  line.unitPrice === offered.unitPrice &&
  /^\d+$/.test(line.quantity);
