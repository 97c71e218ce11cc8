import type {
  CarrierType,
  InvoiceDocument,
  InvoiceRequest,
  InvoiceType,
  LineRequest,
  Payment,
  Sale,
  ZeroTaxReason,
} from '@einvoice/core/api/invoice';
import { carrierOf } from '@einvoice/core/invoices/carrier';
import { blankLine, isBlank, lineRequest, repeatedLine, type LineDraft } from './line-draft';
import { hasZeroRated, taxTypeOf } from './tax-types';

export type BuyerDetails = Record<'buyerName' | 'buyerEmail' | 'buyerAddress', string>;

/** What the cashier did not type: it came with this tax ID, and goes with it. */
export interface Filled extends Partial<BuyerDetails> {
  taxId: string;
  /** The sale's price basis before the customer's own took its place. */
  formerBasis?: boolean;
  /** When the invoice was issued, if they are an earlier invoice's. */
  asOf?: string;
}

type Card = Pick<Sale, 'carrierCode' | 'carrierHiddenCode' | 'carrierTypeCode'>;

/** The form's values. Fields that a choice has hidden keep their text, and are not sent. */
export interface Draft extends BuyerDetails {
  items: LineDraft[];
  type: InvoiceType;
  buyerTaxId: string;
  /** Apart from a business's `buyerName`, so that neither reaches the other's invoice. */
  consumerName: string;
  /** A consumer's address while the buyer is a business, and the other way round. */
  addressSetAside: string;
  filled: Filled | null;
  pricesIncludeTax: boolean;
  /** Whether the cashier has chosen the price basis, which a customer's then leaves alone. */
  basisChosen: boolean;
  /** Whether the sale would be before tax, but for the prices on it. */
  heldWithTax: boolean;
  carrierType: CarrierType;
  carrierCode: string;
  memberId: string;
  /** Only a POS reads one, so it can only be that of the invoice which this one replaces. */
  card: Card | null;
  donationCode: string;
  /** A consumer's carrier choice while the buyer is a business, which cannot have it. */
  setAside: { carrierType: CarrierType; donationCode: string } | null;
  /** Counts only for a business buyer with a mobile barcode. Otherwise the carrier choice decides. */
  printProof: boolean;
  taxType: Sale['taxType'];
  customsClearance: boolean | null;
  zeroTaxReason: ZeroTaxReason | null;
  orderId: string;
  remark: string;
  /** Null leaves it to the device's usual method. */
  payment: Payment | null;
  /** A business invoice's earlier day. */
  issuedAt: string | null;
  /** Whether it was filled in from an invoice that stays valid. */
  isRepeat: boolean;
  /** In the menu. It is on the form so that a scan into it is undone, as in any other field. */
  search: string;
  /** Codes that are not on the menu, the latest first. Each stays until it is answered. */
  unknownCodes: string[];
}

/** The fields that a choice changes. */
export type Edit = Partial<Draft>;

export const blankDraft = (): Draft => ({
  items: [blankLine()],
  type: 'B2C',
  buyerTaxId: '',
  buyerName: '',
  consumerName: '',
  buyerEmail: '',
  buyerAddress: '',
  addressSetAside: '',
  filled: null,
  pricesIncludeTax: false,
  basisChosen: false,
  heldWithTax: false,
  carrierType: 'none',
  carrierCode: '',
  memberId: '',
  card: null,
  donationCode: '',
  setAside: null,
  printProof: true,
  taxType: 'taxable',
  customsClearance: null,
  zeroTaxReason: null,
  orderId: '',
  remark: '',
  payment: null,
  issuedAt: null,
  isRepeat: false,
  search: '',
  unknownCodes: [],
});

export const buyerDetailsOf = (sale: Sale): BuyerDetails => ({
  buyerName: (sale.type === 'B2B' && sale.buyerName) || '',
  buyerEmail: sale.buyerEmail ?? '',
  buyerAddress: sale.buyerAddress ?? '',
});

const cardOf = ({
  carrierType,
  carrierCode,
  carrierHiddenCode,
  carrierTypeCode,
}: Sale): Card | null =>
  carrierType === 'card' ? { carrierCode, carrierHiddenCode, carrierTypeCode } : null;

export const draftOf = (sale: Sale): Draft => ({
  ...blankDraft(),
  items: sale.items.map((line) => repeatedLine(line, sale.pricesIncludeTax)),
  type: sale.type,
  buyerTaxId: sale.buyerTaxId ?? '',
  ...buyerDetailsOf(sale),
  consumerName: (sale.type === 'B2C' && sale.buyerName) || '',
  pricesIncludeTax: sale.pricesIncludeTax,
  carrierType: sale.carrierType,
  carrierCode: hasTypedCode(sale.carrierType) ? (sale.carrierCode ?? '') : '',
  memberId: sale.memberId ?? '',
  card: cardOf(sale),
  donationCode: sale.donationCode ?? '',
  printProof: sale.type === 'B2C' || sale.printProof,
  taxType: sale.taxType,
  customsClearance: sale.customsClearance,
  zeroTaxReason: sale.zeroTaxReason,
  orderId: sale.orderId ?? '',
  remark: sale.remark ?? '',
  payment: sale.payment,
});

/** A voided invoice's replacement is the same sale. A valid one's repeat is another order. */
export const draftFrom = (original: InvoiceDocument): Draft => ({
  ...draftOf(original),
  filled: original.buyerTaxId
    ? { taxId: original.buyerTaxId, ...buyerDetailsOf(original), asOf: original.issuedAt }
    : null,
  ...(original.status === 'issued' && { isRepeat: true, orderId: '', payment: null, card: null }),
});

export const copyOf = (draft: Draft): Draft => ({
  ...draft,
  items: draft.items.map((line) => ({ ...line })),
});

/** Whether the cashier types or scans the carrier's code. */
export const hasTypedCode = (carrierType: CarrierType): carrierType is 'mobile' | 'citizen' =>
  carrierType === 'mobile' || carrierType === 'citizen';

export const mayAlsoPrint = (draft: Pick<Draft, 'type' | 'carrierType'>): boolean =>
  draft.type === 'B2B' && carrierOf(draft)?.forBusiness === 'yes';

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
  const { type, carrierType, taxType, buyerEmail, buyerAddress, orderId, remark, payment } = draft;
  const { buyerTaxId, buyerName, pricesIncludeTax, customsClearance, zeroTaxReason } = draft;
  return {
    type,
    items: lineRequests(draft),
    taxType,
    carrierType,
    carrierCode: hasTypedCode(carrierType) ? draft.carrierCode : null,
    donationCode: carrierType === 'none' ? null : draft.donationCode,
    printProof: carrierType === 'none' || (mayAlsoPrint(draft) && draft.printProof),
    buyerEmail,
    buyerAddress,
    orderId: orderId.trim() || null,
    remark,
    payment,
    ...(carrierType === 'member' && { memberId: draft.memberId }),
    ...(carrierType === 'card' && draft.card),
    ...(type === 'B2C' && draft.consumerName && { buyerName: draft.consumerName }),
    ...(type === 'B2B' && { buyerTaxId, buyerName, pricesIncludeTax, issuedAt: draft.issuedAt }),
    ...(hasZeroRated(draft) && { customsClearance, zeroTaxReason }),
  };
}
