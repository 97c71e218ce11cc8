import type { Role } from '@einvoice/core/api/key';
import { forSeller } from '@einvoice/server/context';
import { createKey } from '@einvoice/server/keys/keys';
import { addSeller } from '@einvoice/server/sellers/sellers';
import { sale, type TestShop } from './shop';

/** A shop needs these settings to have a second seller. */
export const WITH_BRANCHES = { SECRET_KEY: '5e'.repeat(32) };

export const BRANCH = {
  taxId: '04595257',
  name: '範例分店',
  address: '高雄市範例路2號',
  qrAesKey: 'FFEEDDCCBBAA99887766554433221100',
  taxRegistration: '987654321',
  headTaxId: '12345675',
};

/** The same shop, as it looks with these headers. */
export const seenWith = (shop: TestShop, headers: Record<string, string>) => ({
  call: (method, url, body?, more?) => shop.call(method, url, body, { ...headers, ...more }),
  get: (url) => shop.ask('GET', url, undefined, headers),
  post: (url, body?) => shop.ask('POST', url, body, headers),
  issue: (rest = {}) => shop.ask('POST', '/v1/invoices', sale(rest), headers),
});

/** Adds a seller, and gives the shop as that seller's own key sees it. */
export async function addBranch(shop: TestShop, details = {}, role: Role = 'admin') {
  const context = forSeller(shop.context, await addSeller(shop.context, { ...BRANCH, ...details }));
  const { key } = await createKey(context, { name: 'owner', role }, context.clock());
  return { ...seenWith(shop, { authorization: `Bearer ${key}` }), key, context };
}

/** The shop as a key for all sellers sees it. `at` names a seller. */
export async function addKeyForAll(shop: TestShop, role: Role = 'admin') {
  const key = await shop.addKey(`group ${role}`, role, { allSellers: true });
  const authorization = `Bearer ${key}`;
  const at = (taxId: string) => seenWith(shop, { authorization, 'x-seller': taxId });
  return { ...seenWith(shop, { authorization }), key, at };
}
