import type { Health } from '@einvoice/core/api/health';
import type { SellerProfile } from '@einvoice/core/api/seller';
import type { Credentials } from '@einvoice/core/connection';
import type { Device } from '../device/device';
import type { Session } from './session';
import { readJson } from './stores';

export interface Connection extends Credentials {
  /** Of the seller that was shown last, in any window. */
  health: Health;
  sellers: SellerProfile[];
}

export type SavedConnection = Connection & Pick<Session, 'id' | 'home'>;

const STORED_AS = 'connection';

export async function readConnection({ secrets }: Device): Promise<SavedConnection | null> {
  const stored = await readJson<Omit<Connection, 'sellers'>>(secrets, STORED_AS);
  // Version 0.1.0 saved none of these three.
  return stored && { id: 'first', home: stored.health.sellerTaxId, sellers: [], ...stored };
}

export const saveConnection = ({ secrets }: Device, connection: SavedConnection): Promise<void> =>
  secrets.set(STORED_AS, JSON.stringify(connection));

/**
 * Stands in for a seller's own health reply until that comes, so that a switch needs no server.
 * Undefined if the key does not serve that seller.
 */
export function healthAt(
  { health, sellers }: Pick<Connection, 'health' | 'sellers'>,
  taxId: string | undefined,
): Health | undefined {
  if (taxId === health.sellerTaxId) return health;
  const seller = sellers.find((each) => each.taxId === taxId);
  if (!seller) return undefined;
  const { printers, carrierCombinations, voidUntil } = seller;
  const features = {
    ...health.features,
    ...{ printers, carrierCombinations, voidUntil },
    memberCarrier: seller.memberCarrierType !== null,
    withdrawal: seller.voidBeforePickup === 'withdraw',
  };
  const sellerRetired = seller.retiredAt !== null || undefined;
  const { setupOffered, ...shared } = health;
  return { ...shared, sellerTaxId: seller.taxId, sellerName: seller.name, sellerRetired, features };
}

// A seller has one server on each platform, whatever address it has moved to.
export const isSameShop = (a: Connection, b: Connection): boolean =>
  a.health.platform === b.health.platform &&
  Boolean(healthAt(a, b.health.sellerTaxId) ?? healthAt(b, a.health.sellerTaxId));
