import type { Sale } from '@einvoice/core/api/invoice';
import type { BlankNumbers, Share } from '@einvoice/core/api/period';
import type { Product } from '@einvoice/core/api/product';
import type { SellerOptions } from '@einvoice/core/api/seller';
import type { NumberRange, Track } from '@einvoice/core/api/track';

// What the text and JSON columns hold. dev/row-types/columns.ts says which column holds which.

export type { AllowanceLine } from '@einvoice/core/api/allowance';
export type { DraftState } from '@einvoice/core/api/draft';
export type { EventSubject } from '@einvoice/core/api/event';
export type { ImportState, OrderState, SkipReason } from '@einvoice/core/api/import';
export type {
  CarrierType,
  InvoiceType,
  InvoiceWarning,
  Line,
  Payment,
  Sale,
  ZeroTaxReason,
} from '@einvoice/core/api/invoice';
export type { Role } from '@einvoice/core/api/key';
export type { DayCounts, MessageState, MessageType } from '@einvoice/core/api/message';
export type { OfferState } from '@einvoice/core/api/offer';
export type { ImportChoices, OrderFile, RowError } from '@einvoice/core/api/order-file';
export type { OutsideInvoiceHead, OutsideSale } from '@einvoice/core/api/outside-invoice';
export type { FilingFigures } from '@einvoice/core/api/period';
export type { Print } from '@einvoice/core/api/print';
export type { Setback } from '@einvoice/core/api/problem';
export type { SkippableStep } from '@einvoice/core/api/setup';
export type { DocumentStatus, Platform, TaxType } from '@einvoice/core/api/terms';
export type { NumberRange, Track, TrackState } from '@einvoice/core/api/track';
export type { Claim, PostalAddress } from '@einvoice/core/api/winner';
export type { WholeLine } from '@einvoice/core/invoices/stated-lines';

/** A sale without its lines, which may be megabytes. */
export type SaleHead = Omit<Sale, 'items'>;

/** A range as the platform allocated it, and how we learnt of it. */
export type Allotment = NumberRange & Pick<Track, 'source'>;

export interface BlankReport extends BlankNumbers {
  /** The head office that handed these numbers over, whichever the branch may name by now. */
  assignedBy?: string;
}

/** What a message's XML needs beyond its invoice and its allowance. */
export type MessageContent = { reason: string } | BlankReport | Share;

/** `rejected`: by the platform. `refused`: by Turnkey, so never sent. */
export type Outcome = 'accepted' | 'rejected' | 'refused';

export type TroubleKind = 'turnkey_folder_unusable' | 'turnkey_database_unreachable';

/** What a request that is about no invoice has made. A draft is read afresh for each repeat. */
export type KeptResult = Track | Product | { draftId: string };

/** A row as JSON, which only SQL reads. */
export type RowCopy = Record<string, unknown>;

/** The mail that a caller has asked for, in place of the one that an event would bring by itself. */
export interface Mailing {
  /** The addresses, for this mail only. Empty for nobody. */
  to: string;
  became: 'issued' | 'voided' | 'offered' | 'requested' | 'reminded';
}

/** What ECPay's clients say of a sale beyond what an invoice holds. */
export interface SaleExtras {
  customerId?: string;
  phone?: string;
  /** Whether its prices were stated without tax. */
  isNet?: boolean;
  /** One for each line. */
  remarks?: string[];
}

export type VoidBeforePickup = SellerOptions['voidBeforePickup'];

export type StoredOptions = SellerOptions & { printers: string[] };
