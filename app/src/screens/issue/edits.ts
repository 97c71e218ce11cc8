import {
  CARRIER_TYPES,
  type CarrierType,
  type InvoiceRequest,
  type InvoiceType,
} from '@einvoice/core/api/invoice';
import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { tidyCode } from '@einvoice/core/text';
import { isCarried, type Draft, type Edit } from './draft';

// The form offers whatever the tax rules do not refuse.
const allows = (field: string, choices: Omit<InvoiceRequest, 'items'>, rules: SaleRules): boolean =>
  !previewSale({ ...choices, items: [] }, rules).errors.some(
    (error) => error.field === field && error.code === 'not_allowed',
  );

/** A card is never among them, since only a POS can read its hidden ID. */
export const carriersFor = (type: InvoiceType, rules: SaleRules): CarrierType[] =>
  CARRIER_TYPES.filter(
    (carrierType) => carrierType !== 'card' && allows('carrierType', { type, carrierType }, rules),
  );

export const mayAlsoDonate = (
  { type, carrierType }: Pick<Draft, 'type' | 'carrierType'>,
  rules: SaleRules,
): boolean =>
  isCarried(carrierType) && allows('donationCode', { type, carrierType, donationCode: '0' }, rules);

/** Choosing a business by mistake, and then a consumer again, loses no code. */
export function chooseType(draft: Draft, type: InvoiceType, rules: SaleRules): Edit {
  const { carrierType, donationCode } = draft;
  if (type === 'B2C') return { type, ...draft.setAside, setAside: null };
  const allowed = carriersFor(type, rules).includes(carrierType) ? carrierType : 'none';
  return {
    type,
    ...chooseCarrier({ ...draft, type }, allowed, rules),
    setAside: { carrierType, donationCode },
  };
}

export function chooseCarrier(draft: Draft, carrierType: CarrierType, rules: SaleRules): Edit {
  const donates = carrierType === 'donation' || mayAlsoDonate({ ...draft, carrierType }, rules);
  return { carrierType, setAside: null, ...(!donates && { donationCode: '' }) };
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
