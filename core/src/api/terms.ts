export const TAX_TYPES = ['taxable', 'zero', 'exempt'] as const;
export type TaxType = (typeof TAX_TYPES)[number];

export const DOCUMENT_STATUSES = ['issued', 'voided'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

/** For a void or an annulment. */
export interface CorrectionRequest {
  reason: string;
}

export interface VoidRequest extends CorrectionRequest {
  /** How the buyer agreed, such as who said so on the telephone. The platform is not told. */
  consent?: string | null;
}

export const PLATFORMS = ['production', 'test'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** As in the tax register. A name that differs from it counts as false transmission. */
export interface Seller {
  taxId: string;
  name: string;
  address: string;
}
