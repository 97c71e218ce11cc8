import type { CarrierType, Sale } from '../api/invoice';
import { tidyCode } from '../text';

/** What holds an invoice in place of paper. */
export interface Carrier {
  name: { en: string; zh: string };
  /** The platform's code for it. Null if each invoice has its own `carrierTypeCode`. */
  typeCode: string | null;
  /** Whether a business may use it where combinations are allowed, and then also have paper. */
  forBusiness: 'no' | 'without_paper' | 'yes';
}

export const CARRIERS: Record<Exclude<CarrierType, 'none' | 'donation'>, Carrier> = {
  mobile: {
    name: { en: 'Mobile barcode', zh: '手機條碼' },
    typeCode: '3J0002',
    forBusiness: 'yes',
  },
  citizen: {
    name: { en: 'Citizen certificate', zh: '自然人憑證' },
    typeCode: 'CQ0001',
    forBusiness: 'no',
  },
  member: {
    name: { en: 'Member carrier', zh: '會員載具' },
    typeCode: null,
    forBusiness: 'without_paper',
  },
  card: { name: { en: 'Card carrier', zh: '卡片載具' }, typeCode: null, forBusiness: 'no' },
};

export const carrierOf = ({ carrierType }: Pick<Sale, 'carrierType'>): Carrier | null =>
  carrierType === 'none' || carrierType === 'donation' ? null : CARRIERS[carrierType];

/** A character each for the trade and the class, and a serial number, as in EJ0185. */
export const isCarrierTypeCode = (code: string): boolean => /^[0-9A-Z]{2}\d{4}$/.test(code);

/** The e-mail carrier of sellers who are abroad. */
export const OVERSEAS_TYPE_CODE = '5G0001';

/** Whether it can be the type of a seller's own member carrier. */
export const isOwnCarrierType = (code: string): boolean =>
  isCarrierTypeCode(code) &&
  code !== OVERSEAS_TYPE_CODE &&
  Object.values(CARRIERS).every(({ typeCode }) => typeCode !== code);

/** The codes that a buyer shows at the counter. */
export const CODES = {
  mobile: { pattern: /^\/[0-9A-Z.+-]{7}$/, shape: 'a slash and 7 of 0-9, A-Z, ".", "+" and "-"' },
  citizen: { pattern: /^[A-Z]{2}\d{14}$/, shape: '2 letters and 14 digits' },
  donation: { pattern: /^\d{3,7}$/, shape: '3 to 7 digits' },
};

export type CodeKind = keyof typeof CODES;

/** No two kinds share a shape, so a scanned code says what it is. */
export const kindOfCode = (code: string): CodeKind | undefined =>
  (['mobile', 'citizen', 'donation'] as const).find((kind) =>
    CODES[kind].pattern.test(tidyCode(code)),
  );

export const isCarrierCode = (code: string): boolean =>
  (kindOfCode(code) ?? 'donation') !== 'donation';
