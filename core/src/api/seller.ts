import type { ZeroTaxReason } from './invoice';
import type { TakingsFigures } from './takings';
import type { Seller } from './terms';

/** With this header, a key for all sellers says which one a call is about. */
export const SELLER_HEADER = 'x-seller';

export const VOID_BEFORE_PICKUP = ['withdraw', 'report'] as const;
export const VOID_UNTIL = ['period_end', 'filing'] as const;

/** What the settings of the same names say of the first seller. */
export interface SellerOptions {
  /** The nine-digit 稅籍編號, which only the filing file needs. */
  taxRegistration: string | null;
  /** A branch's head office, which need not be on this server. */
  headTaxId: string | null;
  memberCarrierType: string | null;
  carrierCombinations: boolean;
  voidBeforePickup: (typeof VOID_BEFORE_PICKUP)[number];
  voidUntil: (typeof VOID_UNTIL)[number];
  /** For zero-rated sales from order files and ECPay's clients, which often give no reason. */
  zeroTaxReason: ZeroTaxReason | null;
}

/** What is left out stays as it is. */
export interface SellerChanges extends Partial<SellerOptions> {
  name?: string;
  address?: string;
  /** The 32 hex digits from the authority's genKey. It is never shown again. */
  qrAesKey?: string;
  /** The platform's key for linking this seller's member carrier. It is never shown again. */
  linkingApiKey?: string | null;
  /** Those of the server's `PRINTERS` that it may use. */
  printers?: string[];
}

/** Where it says nothing, a new seller voids and combines carriers as the first one does. */
export interface SellerRequest extends SellerChanges {
  taxId: string;
  name: string;
  address: string;
  qrAesKey: string;
}

export interface SellerProfile extends Seller, SellerOptions {
  /** The server's settings describe the first seller, so it cannot be changed through the API. */
  isFirst: boolean;
  hasLinkingApiKey: boolean;
  printers: string[];
  /** A retired seller issues nothing new. Its records can still be read, corrected and filed. */
  retiredAt: string | null;
}

/** How one seller stands now. */
export interface SellerOverview extends Pick<SellerProfile, 'taxId' | 'name' | 'retiredAt'> {
  today: Pick<TakingsFigures, 'count' | 'totalAmount' | 'netAmount'>;
  alerts: { critical: number; warning: number };
  /** In the current period. */
  numbersLeft: number;
  /** The live invoices of the current period. */
  current: { period: string; count: number; totalAmount: number };
  /** The period before it. Null if the seller had neither tracks nor allowances then. */
  previous: {
    period: string;
    closedAt: string | null;
    accountedFor: boolean;
    filedAt: string | null;
  } | null;
}
