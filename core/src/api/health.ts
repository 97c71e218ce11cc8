import type { Role } from './key';
import type { Platform } from './terms';

export interface Features {
  /** Carrier with donation, and a business buyer with a mobile barcode or a member carrier. */
  carrierCombinations: boolean;
  memberCarrier: boolean;
  /** Whether each invoice has a `buyerUrl`, and an allowance can wait for the buyer. */
  buyerPages: boolean;
  /** Whether voiding a pending invoice withdraws it. */
  withdrawal: boolean;
  /** With `filing`, an administrator may void the last period's invoices until it is filed. */
  voidUntil: 'period_end' | 'filing';
  mail: boolean;
  codeCheck: boolean;
  /** With it, verdicts arrive within a poll. Without it, most arrive the next night. */
  turnkeyDatabase: boolean;
  printers: string[];
}

/** The parts of the app that a shop may never need. */
export type OptionalPart = 'drafts' | 'imports' | 'products' | 'customers';

export interface Health {
  sellerTaxId: string;
  sellerName: string;
  /** Only for a seller that has been retired, and so issues nothing new. */
  sellerRetired?: true;
  version: string;
  serverTime: string;
  currentPeriod: string;
  platform: Platform;
  /** The calling key's name and role. */
  keyName: string;
  role: Role;
  /** Only for a key that serves all sellers. */
  allSellers?: true;
  features: Features;
  /** Those of which the seller has a record: for customers, one saved by hand. Release 0.1.0 did not say. */
  inUse?: OptionalPart[];
  /** Only for an administrator, while the first-day checklist has open steps and is not dismissed. */
  setupOffered?: true;
}
