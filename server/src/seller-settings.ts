import assert from 'node:assert';
import { decryptSecret, encryptSecret, type Keyring } from './encryption';
import type { Settings } from './settings';
import { FIRST_SELLER_ID, type SellerRow } from './store/sellers';

export interface SellerSecrets {
  qrAesKey: string;
  linkingApiKey: string | null;
}

export const sealSecrets = (keyring: Keyring, taxId: string, secrets: SellerSecrets): string =>
  encryptSecret(keyring, `seller ${taxId}`, JSON.stringify(secrets));

export const readSecrets = (keyring: Keyring, { taxId, secrets }: SellerRow): SellerSecrets =>
  JSON.parse(decryptSecret(keyring, `seller ${taxId}`, secrets ?? '')) as SellerSecrets;

/** The environment describes the first seller, and leaves the owner one question if it is silent on it. */
const settingsOfFirst = (environment: Settings, { withdrawalAnswer }: SellerRow): Settings =>
  withdrawalAnswer && !environment.isVoidBeforePickupSet
    ? { ...environment, voidBeforePickup: withdrawalAnswer }
    : environment;

/** A seller's settings: the environment's, with what its row says in their place. */
export function settingsOf(environment: Settings, row: SellerRow): Settings {
  if (row.id === FIRST_SELLER_ID) return settingsOfFirst(environment, row);
  const { printers, ...options } = row.options ?? assert.fail();
  const { pageUrl, api } = environment.linking;
  return {
    ...environment,
    ...options,
    seller: { taxId: row.taxId, name: row.name, address: row.address },
    // These are read only when they are used. A seller that was added under another SECRET_KEY
    // then stops no hand-off, and no other seller.
    get qrAesKey() {
      return readSecrets(environment, row).qrAesKey;
    },
    get linking() {
      const key = api && readSecrets(environment, row).linkingApiKey;
      return { pageUrl, api: key ? { url: api.url, key } : null };
    },
    printers: environment.printers.filter(({ name }) => printers.includes(name)),
  };
}
