import { randomUUID } from 'node:crypto';
import type { Platform } from '@einvoice/core/api/terms';
import type { Knex } from 'knex';
import { SetupError, type Settings } from '../settings';

/** What a database and a Turnkey folder are stamped with, for good. */
export interface Installation {
  id: string;
  platform: Platform;
  sellerTaxId: string;
}

/** So that no test track numbers a real sale, and no seller's track another's. */
export function checkStamp(place: string, stamp: Installation, settings: Settings): void {
  if (stamp.platform !== settings.platform) {
    throw new SetupError(
      `${place} is stamped for the ${stamp.platform} platform, but EINVOICE_PLATFORM is ` +
        `${settings.platform}. Each platform needs its own database and Turnkey folder.`,
    );
  }
  if (stamp.sellerTaxId !== settings.seller.taxId) {
    throw new SetupError(
      `${place} belongs to seller ${stamp.sellerTaxId}, but SELLER_TAX_ID is ` +
        `${settings.seller.taxId}. Each seller needs its own database and Turnkey folder.`,
    );
  }
}

/** Stamps a new database, and checks the stamp of a used one. */
export async function stampDatabase(
  db: Knex,
  settings: Settings,
  id: string = randomUUID(),
): Promise<Installation> {
  await db('installation')
    .insert({ id, platform: settings.platform, sellerTaxId: settings.seller.taxId })
    .onConflict()
    .ignore();
  const stamp = await db('installation').first('id', 'platform', 'sellerTaxId');
  checkStamp('The database', stamp, settings);
  return stamp;
}
