import {
  CARRIER_TYPES,
  type CarrierType,
  type InvoiceRequest,
  type InvoiceType,
} from '@einvoice/core/api/invoice';
import { carrierOf, kindOfCode } from '@einvoice/core/invoices/carrier';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { tidyCode } from '@einvoice/core/text';
import type { SaleValues, Edit } from './values';

// The form offers whatever the tax rules do not refuse.
const allows = (field: string, choices: Omit<InvoiceRequest, 'items'>, rules: SaleRules): boolean =>
  !previewSale({ ...choices, items: [] }, rules).errors.some(
    (error) => error.field === field && error.code === 'not_allowed',
  );

export const carriersFor = (
  { type, card }: Pick<SaleValues, 'type' | 'card'>,
  rules: SaleRules,
): CarrierType[] =>
  CARRIER_TYPES.filter((carrierType) => carrierType !== 'card' || card).filter((carrierType) =>
    allows('carrierType', { type, carrierType }, rules),
  );

export const mayAlsoDonate = (
  { type, carrierType }: Pick<SaleValues, 'type' | 'carrierType'>,
  rules: SaleRules,
): boolean =>
  carrierOf({ carrierType }) !== null &&
  allows('donationCode', { type, carrierType, donationCode: '0' }, rules);

/** Choosing a business by mistake, and then a consumer again, loses no code. */
export function chooseType(values: SaleValues, type: InvoiceType, rules: SaleRules): Edit {
  const { carrierType, donationCode } = values;
  if (type === 'B2C') return { type, ...values.setAside, setAside: null };
  const allowed = carriersFor({ ...values, type }, rules).includes(carrierType)
    ? carrierType
    : 'none';
  return {
    type,
    ...chooseCarrier({ ...values, type }, allowed, rules),
    setAside: { carrierType, donationCode },
  };
}

export function chooseCarrier(
  values: SaleValues,
  carrierType: CarrierType,
  rules: SaleRules,
): Edit {
  const donates = carrierType === 'donation' || mayAlsoDonate({ ...values, carrierType }, rules);
  return { carrierType, setAside: null, ...(!donates && { donationCode: '' }) };
}

/** The code's shape picks the carrier. Null for a code that this sale cannot take. */
export function takeCode(values: SaleValues, scanned: string, rules: SaleRules): Edit | null {
  const kind = kindOfCode(scanned);
  const code = tidyCode(scanned);
  if (!kind || !carriersFor(values, rules).includes(kind)) return null;
  if (kind !== 'donation') return { ...chooseCarrier(values, kind, rules), carrierCode: code };
  return {
    carrierType: mayAlsoDonate(values, rules) ? values.carrierType : kind,
    donationCode: code,
  };
}
