import type {
  CarrierType,
  InvoiceRequest,
  InvoiceType,
  LineRequest,
  Sale,
  ZeroTaxReason,
} from '@einvoice/core/api/invoice';
import { blankLine, isBlank, lineRequest, repeatedLine, type LineDraft } from './line-draft';
import { hasZeroRated, taxTypeOf } from './tax-types';

/** The form's values. Fields that a choice has hidden keep their text, and are not sent. */
export interface Draft {
  items: LineDraft[];
  type: InvoiceType;
  buyerTaxId: string;
  buyerName: string;
  buyerEmail: string;
  pricesIncludeTax: boolean;
  carrierType: CarrierType;
  carrierCode: string;
  donationCode: string;
  /** A consumer's carrier choice while the buyer is a business, which cannot have it. */
  setAside: { carrierType: CarrierType; donationCode: string } | null;
  /** Counts only for a business buyer with a carrier. Otherwise the carrier choice decides. */
  printProof: boolean;
  taxType: Sale['taxType'];
  customsClearance: boolean | null;
  zeroTaxReason: ZeroTaxReason | null;
  orderId: string | null;
  remark: string;
}

/** The fields that a choice changes. */
export type Edit = Partial<Draft>;

export const blankDraft = (): Draft => ({
  items: [blankLine()],
  type: 'B2C',
  buyerTaxId: '',
  buyerName: '',
  buyerEmail: '',
  pricesIncludeTax: false,
  carrierType: 'none',
  carrierCode: '',
  donationCode: '',
  setAside: null,
  printProof: true,
  taxType: 'taxable',
  customsClearance: null,
  zeroTaxReason: null,
  orderId: null,
  remark: '',
});

export const draftOf = (sale: Sale): Draft => ({
  items: sale.items.map((line) => repeatedLine(line, sale.pricesIncludeTax)),
  type: sale.type,
  buyerTaxId: sale.buyerTaxId ?? '',
  buyerName: sale.buyerName ?? '',
  buyerEmail: sale.buyerEmail ?? '',
  pricesIncludeTax: sale.pricesIncludeTax,
  carrierType: sale.carrierType,
  carrierCode: sale.carrierCode ?? '',
  donationCode: sale.donationCode ?? '',
  setAside: null,
  printProof: sale.type === 'B2C' || sale.printProof,
  taxType: sale.taxType,
  customsClearance: sale.customsClearance,
  zeroTaxReason: sale.zeroTaxReason,
  orderId: sale.orderId,
  remark: sale.remark ?? '',
});

export const copyOf = (draft: Draft): Draft => ({
  ...draft,
  items: draft.items.map((line) => ({ ...line })),
});

export const isCarried = (carrierType: CarrierType): boolean =>
  carrierType === 'mobile' || carrierType === 'citizen';

function lineRequests(draft: Draft): LineRequest[] {
  const { items } = draft;
  // Lines that were added and never filled in do not hold the sale up.
  const filled = items.map(isBlank).lastIndexOf(false) + 1;
  return items.slice(0, Math.max(filled, 1)).map((line) => ({
    ...lineRequest(line),
    taxType: taxTypeOf(line, draft),
  }));
}

export function requestOf(draft: Draft): InvoiceRequest {
  const { type, carrierType, taxType, buyerEmail, orderId, remark } = draft;
  const { buyerTaxId, buyerName, pricesIncludeTax, customsClearance, zeroTaxReason } = draft;
  return {
    type,
    items: lineRequests(draft),
    taxType,
    carrierType,
    carrierCode: isCarried(carrierType) ? draft.carrierCode : null,
    donationCode: carrierType === 'none' ? null : draft.donationCode,
    printProof: carrierType === 'none' || (type === 'B2B' && draft.printProof),
    buyerEmail,
    orderId,
    remark,
    ...(type === 'B2B' && { buyerTaxId, buyerName, pricesIncludeTax }),
    ...(hasZeroRated(draft) && { customsClearance, zeroTaxReason }),
  };
}
