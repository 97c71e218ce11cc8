import type {
  SellerChanges,
  SellerOptions,
  SellerProfile,
  SellerRequest,
} from '@einvoice/core/api/seller';
import { FieldErrors } from '@einvoice/core/field-errors';
import { readSeller } from '@einvoice/core/seller';
import type { Control } from 'react-hook-form';

export type TextName =
  | 'taxId'
  | 'name'
  | 'address'
  | 'qrAesKey'
  | 'taxRegistration'
  | 'headTaxId'
  | 'memberCarrierType'
  | 'linkingApiKey';

/** A seller as it is typed. */
export interface SellerValues extends Record<TextName, string>, Omit<SellerOptions, TextName> {
  printers: string[];
  dropsLinkingApiKey: boolean;
}

export type Checked = SellerChanges & Omit<SellerRequest, 'qrAesKey'>;

export type SellerControl = Control<SellerValues, unknown, Checked>;

/** A new seller starts as a branch of the first, with the same rules. */
export function valuesOf(first: SellerProfile, seller?: SellerProfile): SellerValues {
  const { carrierCombinations, voidBeforePickup, voidUntil } = seller ?? first;
  return {
    taxId: seller?.taxId ?? '',
    name: seller?.name ?? '',
    address: seller?.address ?? '',
    qrAesKey: '',
    taxRegistration: seller?.taxRegistration ?? '',
    headTaxId: seller ? (seller.headTaxId ?? '') : (first.headTaxId ?? first.taxId),
    printers: seller?.printers ?? [],
    ...{ carrierCombinations, voidBeforePickup, voidUntil },
    zeroTaxReason: seller?.zeroTaxReason ?? null,
    memberCarrierType: seller?.memberCarrierType ?? '',
    linkingApiKey: '',
    dropsLinkingApiKey: false,
  };
}

/** The keys are never shown again, so an existing seller keeps one whose field is left empty. */
export function check({ dropsLinkingApiKey, ...values }: SellerValues, isNew: boolean): Checked {
  const errors = new FieldErrors();
  const qrAesKey = isNew ? values.qrAesKey : values.qrAesKey.trim() || undefined;
  const linkingApiKey = dropsLinkingApiKey ? null : values.linkingApiKey.trim() || undefined;
  const checked = readSeller({ ...values, qrAesKey, linkingApiKey }, errors);
  errors.refuseAny();
  return checked;
}
