import type {
  CarrierType,
  InvoiceRequest,
  InvoiceType,
  Line,
  LineRequest,
  Sale,
  ZeroTaxReason,
} from '@einvoice/core/api/invoice';
import type { TaxType } from '@einvoice/core/api/terms';
import { previewSale, type SaleRules } from '@einvoice/core/invoices/sale';

// What an unnamed line is called on the invoice, which is in Chinese whatever the app speaks.
export const GOODS = '商品';
export const DISCOUNT = '折扣';

export interface LineDraft {
  description: string;
  quantity: string;
  unitPrice: string;
  /** Counts only while the sale's tax type is `mixed`. */
  taxType: TaxType;
  /** The line of a voided invoice that this one repeats. */
  original?: Line;
}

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
  /** Counts only for a business buyer with a carrier. Otherwise the carrier choice decides. */
  printProof: boolean;
  taxType: Sale['taxType'];
  customsClearance: boolean | null;
  zeroTaxReason: ZeroTaxReason | null;
  orderId: string | null;
  remark: string;
}

export const blankLine = (): LineDraft => ({
  description: '',
  quantity: '1',
  unitPrice: '',
  taxType: 'taxable',
});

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
  printProof: true,
  taxType: 'taxable',
  customsClearance: null,
  zeroTaxReason: null,
  orderId: null,
  remark: '',
});

/** A consumer's prices stay tax-inclusive, so a tax ID given late does not change the total. */
export const draftOf = (sale: Sale): Draft => ({
  items: sale.items.map((original) => {
    const { description, quantity, unitPrice, taxType } = original;
    return { description, quantity, unitPrice, taxType, original };
  }),
  type: sale.type,
  buyerTaxId: sale.buyerTaxId ?? '',
  buyerName: sale.buyerName ?? '',
  buyerEmail: sale.buyerEmail ?? '',
  pricesIncludeTax: sale.pricesIncludeTax,
  carrierType: sale.carrierType,
  carrierCode: sale.carrierCode ?? '',
  donationCode: sale.donationCode ?? '',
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

export const isBlank = (line: LineDraft): boolean => !(line.description + line.unitPrice).trim();

const isDiscount = ({ unitPrice }: LineDraft): boolean => unitPrice.trim().startsWith('-');

export const isCarried = (carrierType: CarrierType): boolean =>
  carrierType === 'mobile' || carrierType === 'citizen';

export const hasZeroRated = ({ taxType, items }: Draft): boolean =>
  taxType === 'mixed'
    ? items.some((line) => line.taxType === 'zero' && !isBlank(line))
    : taxType === 'zero';

export function lineRequest(line: LineDraft): LineRequest {
  const { description, quantity, unitPrice, original } = line;
  const samePrice = original?.quantity === quantity && original.unitPrice === unitPrice;
  const unnamed = isDiscount(line) ? DISCOUNT : GOODS;
  return {
    description: description.trim() ? description : unnamed,
    quantity,
    unitPrice,
    amount: samePrice ? original.amount : null,
    unit: original?.unit,
  };
}

function lineRequests({ items, taxType }: Draft): LineRequest[] {
  // Lines that were added and never filled in do not hold the sale up.
  const filled = items.map(isBlank).lastIndexOf(false) + 1;
  return items.slice(0, Math.max(filled, 1)).map((line) => ({
    ...lineRequest(line),
    taxType: taxType === 'mixed' ? line.taxType : null,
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

/** Whether the form holds just what this sale does, so that clearing it loses nothing. */
export function describes(draft: Draft, sale: Sale, rules: SaleRules): boolean {
  const tidied = (values: Draft): string =>
    JSON.stringify(previewSale(requestOf(values), rules).sale);
  return tidied(draft) === tidied(draftOf(sale));
}
