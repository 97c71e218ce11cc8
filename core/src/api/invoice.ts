import type { Allowance } from './allowance';
import type { StatusEvent } from './event';
import type { MessageState } from './message';
import type { PageQuery } from './page';
import type { CorrectionRequest, DocumentStatus, TaxType } from './terms';
import type { Winner } from './winner';

export const INVOICE_TYPES = ['B2C', 'B2B'] as const;
export type InvoiceType = (typeof INVOICE_TYPES)[number];

export const CARRIER_TYPES = ['none', 'mobile', 'citizen', 'donation', 'member', 'card'] as const;
export type CarrierType = (typeof CARRIER_TYPES)[number];

/** Items 1 to 9 of article 7 of the Business Tax Act. */
export const ZERO_TAX_REASONS = ['71', '72', '73', '74', '75', '76', '77', '78', '79'] as const;
export type ZeroTaxReason = (typeof ZERO_TAX_REASONS)[number];

export const PAYMENTS = ['cash', 'card', 'other'] as const;
export type Payment = (typeof PAYMENTS)[number];

export type InvoiceWarning =
  'proof_required' | 'carrier_unverified' | 'order_already_invoiced' | 'mail_not_set_up';

export interface LineRequest {
  description: string;
  quantity: number | string;
  /** Negative for a discount. */
  unitPrice: number | string;
  /** The till's own figure, if it is less than NT$1 from quantity × price. */
  amount?: number | null;
  /** The invoice's tax type when left out. */
  taxType?: TaxType | null;
  unit?: string | null;
}

/** A sale as a caller states it. Null means left out. */
export interface InvoiceRequest {
  type: InvoiceType;
  items: LineRequest[];
  buyerTaxId?: string | null;
  buyerName?: string | null;
  /** A business may have up to five, separated by commas. */
  buyerEmail?: string | null;
  buyerAddress?: string | null;
  carrierType?: CarrierType | null;
  /** For a card, its visible ID (顯碼). */
  carrierCode?: string | null;
  /** A card's hidden ID (隱碼). */
  carrierHiddenCode?: string | null;
  /** The platform's code for the kind of card, such as `1K0001`. */
  carrierTypeCode?: string | null;
  /** Your own ID for a buyer with a member carrier. Without it, the buyer is known by `buyerEmail`. */
  memberId?: string | null;
  donationCode?: string | null;
  printProof?: boolean | null;
  /** With `mixed`, each line states its own. */
  taxType?: TaxType | 'mixed' | null;
  /** B2B prices are net unless this is set. B2C prices always include tax. */
  pricesIncludeTax?: boolean | null;
  customsClearance?: boolean | null;
  zeroTaxReason?: ZeroTaxReason | null;
  orderId?: string | null;
  remark?: string | null;
  /** Only for the day's close. The platform is not told. */
  payment?: Payment | null;
  /** An earlier date for a business invoice: a day in Taiwan, or a time with its offset. */
  issuedAt?: string | null;
}

export interface IssueRequest extends InvoiceRequest {
  /** The id of the voided invoice that this one takes the place of. Each can be replaced once. */
  replaces?: string | null;
}

export interface Line {
  seq: number;
  description: string;
  /** A decimal, as text. */
  quantity: string;
  /** A decimal, as text. */
  unitPrice: string;
  /** Whole dollars, with tax if the invoice's `pricesIncludeTax` is set. */
  amount: number;
  taxType: TaxType;
  unit: string | null;
}

export interface Amounts {
  /** Taxable sales before tax. */
  taxableAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  /** Taxable, zero-rated and exempt sales together, before tax. */
  salesAmount: number;
  taxAmount: number;
  totalAmount: number;
}

/** A request that has been tidied, checked and priced, and lacks only its number. */
export interface Sale extends Amounts {
  type: InvoiceType;
  items: Line[];
  buyerTaxId: string | null;
  buyerName: string | null;
  buyerEmail: string | null;
  buyerAddress: string | null;
  carrierType: CarrierType;
  /** A member's is made by the server, and tells nothing about the buyer. */
  carrierCode: string | null;
  carrierHiddenCode: string | null;
  /** For a member carrier or a card. */
  carrierTypeCode: string | null;
  memberId: string | null;
  donationCode: string | null;
  printProof: boolean;
  taxType: TaxType | 'mixed';
  pricesIncludeTax: boolean;
  customsClearance: boolean | null;
  zeroTaxReason: ZeroTaxReason | null;
  orderId: string | null;
  remark: string | null;
  payment: Payment | null;
}

/** An invoice as lists give it. */
export interface InvoiceSummary extends Omit<Sale, 'items'> {
  id: string;
  number: string;
  /** Western year and the period's even month, such as `202702`. */
  period: string;
  issuedAt: string;
  /** The name of the key that issued it. */
  issuedBy: string;
  idempotencyKey: string;
  randomCode: string;
  /** 1, and one more with each correction. */
  version: number;
  status: DocumentStatus;
  /** The state of its issue message. */
  transmission: MessageState;
  /** The state of its void message, if it has one. */
  voidTransmission: MessageState | null;
  rejectCode: string | null;
  rejectReason: string | null;
  voidReason: string | null;
  /** How the buyer agreed to the void. */
  voidConsent: string | null;
  voidedAt: string | null;
  /** Whether the original proof has been printed. */
  printed: boolean;
  /** Whether a business has been mailed its A4, and so needs no paper. */
  deliveredByMail: boolean;
  warnings: InvoiceWarning[];
  /**
   * The buyer's page, if the server has a `PUBLIC_URL`. Whoever has it can act as the buyer, so a
   * read-only key does not get it. It changes when an address that was mailed is replaced, or a
   * correction changes the buyer.
   */
  buyerUrl?: string;
}

/** What the platform and the paper get. */
export interface InvoiceDocument extends InvoiceSummary {
  items: Line[];
}

export interface Replacement {
  id: string;
  number: string;
}

export interface Invoice extends InvoiceDocument {
  /** Oldest first. */
  events: StatusEvent[];
  /** Oldest first, voided ones included. */
  allowances: Allowance[];
  /** Only if it has won in the lottery. */
  winner?: Winner;
  /** Only if it was voided and issued again: by name in `replaces`, or for the same order. */
  replacement?: Replacement;
}

export interface AnnulRequest extends CorrectionRequest {
  /** The whole sale as it should have been. Without it, the invoice is sent again as it is. */
  corrected?: InvoiceRequest | null;
}

/** What an invoice said until a correction replaced it. */
export interface InvoiceVersion extends Sale {
  version: number;
  randomCode: string;
  replacedAt: string;
  /** The name of the key that corrected it. */
  replacedBy: string;
  reason: string;
}

export interface InvoiceQuery extends PageQuery {
  period?: string;
  status?: DocumentStatus;
  transmission?: MessageState;
  type?: InvoiceType;
  /** First day, `YYYY-MM-DD` in Taiwan. */
  from?: string;
  /** Last day, inclusive. */
  to?: string;
  issuedBy?: string;
  /** Part of a number, tax ID, order ID, buyer's name, e-mail address or carrier code. */
  q?: string;
  number?: string;
  orderId?: string;
  memberId?: string;
  /** The least total, inclusive. */
  minAmount?: number;
  maxAmount?: number;
  idempotencyKey?: string;
  /** Only live invoices that need paper and have had none. */
  awaitingPrint?: boolean;
  /** Only those whose mail was refused, and has not been sent since. */
  mailRefused?: boolean;
}

export interface MailRequest {
  /** Takes the place of the invoice's `buyerEmail`, for later mail too. */
  to?: string | null;
}

export interface SoldItemQuery {
  q?: string;
  /** 20 when left out. */
  limit?: number;
}

/** Something sold before, at its usual price. */
export type SoldItem = Pick<Line, 'description' | 'unitPrice' | 'taxType'> &
  Pick<Sale, 'pricesIncludeTax'>;
