import type { SellerChanges, SellerRequest } from './api/seller';
import type { FieldErrors } from './field-errors';
import { isOwnCarrierType } from './invoices/carrier';
import { checkTaxId } from './tax-id';
import { tidyCode } from './text';

export const MAX_SELLERS = 200;
export const MAX_SELLER_NAME_LENGTH = 60;
export const MAX_SELLER_ADDRESS_LENGTH = 100;

export const isTaxRegistration = (code: string): boolean => /^\d{9}$/.test(code);
export const isQrAesKey = (key: string): boolean => /^[\dA-F]{32}$/i.test(key);

const CODES = {
  taxRegistration: [isTaxRegistration, 'Must be 9 digits.'],
  memberCarrierType: [isOwnCarrierType, 'Must be the type that the platform gave, like EJ0185.'],
} as const;

/** Tidies what is said of a seller, and lists what is wrong with it. What is left out stays out. */
export function readSeller<Given extends SellerChanges & Partial<SellerRequest>>(
  given: Given,
  errors: FieldErrors,
): Given {
  const tidied: Partial<SellerRequest> = {};
  const { taxId, headTaxId, name, address, qrAesKey, linkingApiKey } = given;
  if (taxId !== undefined) {
    tidied.taxId = tidyCode(taxId);
    checkTaxId('taxId', tidied.taxId, errors);
  }
  if (headTaxId !== undefined) {
    tidied.headTaxId = tidyCode(headTaxId ?? '') || null;
    if (tidied.headTaxId) checkTaxId('headTaxId', tidied.headTaxId, errors);
  }
  if (name !== undefined)
    tidied.name = errors.requiredText('name', name.trim(), MAX_SELLER_NAME_LENGTH);
  if (address !== undefined) {
    tidied.address = errors.requiredText('address', address.trim(), MAX_SELLER_ADDRESS_LENGTH);
  }
  if (qrAesKey !== undefined) {
    tidied.qrAesKey = tidyCode(qrAesKey);
    if (!isQrAesKey(tidied.qrAesKey))
      errors.add('qrAesKey', 'invalid_format', 'Must be 32 hex digits.');
  }
  if (linkingApiKey !== undefined) {
    tidied.linkingApiKey = errors.optionalText('linkingApiKey', linkingApiKey?.trim(), 200);
  }
  for (const field of ['taxRegistration', 'memberCarrierType'] as const) {
    if (given[field] === undefined) continue;
    const [isSound, rule] = CODES[field];
    tidied[field] = tidyCode(given[field] ?? '') || null;
    if (tidied[field] && !isSound(tidied[field])) errors.add(field, 'invalid_format', rule);
  }
  return { ...given, ...tidied };
}
