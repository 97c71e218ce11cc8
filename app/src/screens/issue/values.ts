import type { DraftRequest } from '@einvoice/core/api/draft';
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
import { blankLine, isBlank, lineRequest, repeatedLine, type LineValues } from './line-values';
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
export interface SaleValues extends BuyerDetails {
  items: LineValues[];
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
  /** Counts only where `mayAlsoPrint` holds. Otherwise the carrier choice decides. */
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
export type Edit = Partial<SaleValues>;

export const blankValues = (): SaleValues => ({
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

export const valuesOf = (sale: Sale): SaleValues => ({
  ...blankValues(),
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

/** The buyer's details go with their tax ID, if that is changed. */
export const valuesWithBuyer = (sale: Sale, asOf?: string): SaleValues => ({
  ...valuesOf(sale),
  filled: sale.buyerTaxId ? { taxId: sale.buyerTaxId, ...buyerDetailsOf(sale), asOf } : null,
});

/** A voided invoice's replacement is the same sale. A valid one's repeat is another order. */
export const valuesFrom = (original: InvoiceDocument): SaleValues => ({
  ...valuesWithBuyer(original, original.issuedAt),
  ...(original.status === 'issued' && { isRepeat: true, orderId: '', payment: null, card: null }),
});

export const copyOf = (values: SaleValues): SaleValues => ({
  ...values,
  items: values.items.map((line) => ({ ...line })),
});

/** Whether the cashier types or scans the carrier's code. */
export const hasTypedCode = (carrierType: CarrierType): carrierType is 'mobile' | 'citizen' =>
  carrierType === 'mobile' || carrierType === 'citizen';

export const mayAlsoPrint = (values: Pick<SaleValues, 'type' | 'carrierType'>): boolean =>
  values.type === 'B2B' && carrierOf(values)?.forBusiness === 'yes';

function lineRequests(values: SaleValues): LineRequest[] {
  const { items } = values;
  // Lines that were added and never filled in do not hold the sale up.
  const filled = items.map(isBlank).lastIndexOf(false) + 1;
  return items.slice(0, Math.max(filled, 1)).map((line) => ({
    ...lineRequest(line),
    taxType: taxTypeOf(line, values),
  }));
}

export function requestOf(values: SaleValues): InvoiceRequest {
  const { type, carrierType, taxType, buyerEmail, buyerAddress, orderId, remark, payment } = values;
  const { buyerTaxId, buyerName, pricesIncludeTax, customsClearance, zeroTaxReason } = values;
  return {
    type,
    items: lineRequests(values),
    taxType,
    carrierType,
    carrierCode: hasTypedCode(carrierType) ? values.carrierCode : null,
    donationCode: carrierType === 'none' ? null : values.donationCode,
    printProof: carrierType === 'none' || (mayAlsoPrint(values) && values.printProof),
    buyerEmail,
    buyerAddress,
    orderId: orderId.trim() || null,
    remark,
    payment,
    ...(carrierType === 'member' && { memberId: values.memberId }),
    ...(carrierType === 'card' && values.card),
    ...(type === 'B2C' && values.consumerName && { buyerName: values.consumerName }),
    ...(type === 'B2B' && { buyerTaxId, buyerName, pricesIncludeTax, issuedAt: values.issuedAt }),
    ...(hasZeroRated(values) && { customsClearance, zeroTaxReason }),
  };
}

/** A draft's invoice is dated when it is issued, so an earlier date is left out. */
export function draftRequestOf(request: InvoiceRequest, issueAt: string | null): DraftRequest {
  const { issuedAt, ...sale } = request;
  return { ...sale, issueAt };
}
