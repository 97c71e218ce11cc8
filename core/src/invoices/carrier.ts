import type { CarrierType, InvoiceRequest, InvoiceType, Sale } from '../api/invoice';
import type { FieldErrors } from '../field-errors';
import { tidyCode } from '../text';

type CodeKind = Exclude<CarrierType, 'none'>;

const CODES: Record<CodeKind, { pattern: RegExp; shape: string }> = {
  mobile: { pattern: /^\/[0-9A-Z.+-]{7}$/, shape: 'a slash and 7 of 0-9, A-Z, ".", "+" and "-"' },
  citizen: { pattern: /^[A-Z]{2}\d{14}$/, shape: '2 letters and 14 digits' },
  donation: { pattern: /^\d{3,7}$/, shape: '3 to 7 digits' },
};

/** No two kinds share a shape, so a scanned code says what it is. */
export const kindOfCode = (code: string): CodeKind | undefined =>
  (['mobile', 'citizen', 'donation'] as const).find((kind) =>
    CODES[kind].pattern.test(tidyCode(code)),
  );

export const isCarrierCode = (code: string): boolean =>
  (kindOfCode(code) ?? 'donation') !== 'donation';

type Delivery = Pick<Sale, 'carrierType' | 'carrierCode' | 'donationCode' | 'printProof'>;

const NEEDS_COMBINATIONS = "The server's setting CARRIER_COMBINATIONS=true allows it.";

/** Where the invoice goes: to a carrier, to a charity, or on paper. */
export function readDelivery(
  request: InvoiceRequest,
  combinations: boolean,
  errors: FieldErrors,
): Delivery {
  const carrierCode = tidyCode(request.carrierCode ?? '') || null;
  const donationCode = tidyCode(request.donationCode ?? '') || null;
  const carrierType = request.carrierType ?? impliedType(carrierCode, donationCode);
  // An invoice without paper needs a carrier or a donation code (統一發票使用辦法 §7-1), and Turnkey
  // refuses one that has none of the three.
  const printProof = carrierType === 'none' || (request.printProof ?? false);
  const delivery = { carrierType, carrierCode, donationCode, printProof };

  checkCodes(delivery, request.type, combinations, errors);
  if (carrierType === 'none') return delivery;

  if (request.type === 'B2B' && carrierType !== 'mobile') {
    errors.add('carrierType', 'not_allowed', 'A business invoice cannot use this carrier type.');
  } else if (request.type === 'B2B' && !combinations) {
    const message = `A business invoice cannot use a mobile barcode. ${NEEDS_COMBINATIONS}`;
    errors.add('carrierType', 'not_allowed', message);
  }
  if (request.type === 'B2C' && printProof) {
    errors.add('printProof', 'not_allowed', 'A carried or donated invoice is not printed.');
  }
  return delivery;
}

function impliedType(carrierCode: string | null, donationCode: string | null): CarrierType {
  if (carrierCode) return carrierCode.startsWith('/') ? 'mobile' : 'citizen';
  return donationCode ? 'donation' : 'none';
}

function checkCodes(
  delivery: Delivery,
  type: InvoiceType,
  combinations: boolean,
  errors: FieldErrors,
): void {
  const { carrierType, donationCode } = delivery;
  const carried = carrierType === 'mobile' || carrierType === 'citizen';
  const combined = type === 'B2C' && carried && donationCode !== null;
  const donated = carrierType === 'donation' || combined;
  checkCode(delivery, 'carrierCode', carried ? carrierType : null, errors);
  if (combined && !combinations) {
    const message = `Does not go with a carrier. ${NEEDS_COMBINATIONS}`;
    errors.add('donationCode', 'not_allowed', message);
  } else {
    checkCode(delivery, 'donationCode', donated ? 'donation' : null, errors);
  }
}

/** The field must hold a code of that kind, or with no kind, nothing. */
function checkCode(
  delivery: Delivery,
  field: 'carrierCode' | 'donationCode',
  kind: CodeKind | null,
  errors: FieldErrors,
): void {
  const { carrierType } = delivery;
  const code = delivery[field];
  if (!kind) {
    if (code) errors.add(field, 'not_allowed', `Does not go with carrier type "${carrierType}".`);
  } else if (!code) {
    errors.add(field, 'required', `Is required with carrier type "${carrierType}".`);
  } else if (!CODES[kind].pattern.test(code)) {
    errors.add(field, 'invalid_format', `Must be ${CODES[kind].shape}.`);
  }
}
