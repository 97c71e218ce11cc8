import type { SellerRequest } from '@einvoice/core/api/seller';
import { createKey } from '@einvoice/server/keys/keys';
import { addSeller } from '@einvoice/server/sellers/sellers';
import { readSettings } from '@einvoice/server/settings';
import { FIRST_SELLER_ID } from '@einvoice/server/store/sellers';
import type { SharedStore } from '@einvoice/server/store/store';

/** Adds the branches, and gives each seller a key that ECPay's calls can use too. */
export async function setUpSellers(
  store: SharedStore,
  env: Record<string, string>,
  branches: SellerRequest[],
  now: Date,
) {
  const settings = readSettings(env);
  const newKey = (sellerId: number, request: object) =>
    createKey(
      { store: store.ofSeller(sellerId), settings },
      { name: 'owner', role: 'admin', ...request },
      now,
    );
  const rows = [
    { id: FIRST_SELLER_ID, ...settings.seller },
    ...(await Array.fromAsync(branches, (one) => addSeller({ store, environment: settings }, one))),
  ];
  return {
    /** The head office comes first. */
    sellers: await Array.fromAsync(rows, async ({ id, taxId, name }) => {
      const { key, merchantId, hashKey, hashIV } = await newKey(id, { ecpay: true });
      return { taxId, name, key, ecpay: { merchantId, hashKey, hashIV } };
    }),
    keyForAll: (await newKey(FIRST_SELLER_ID, { name: 'group', allSellers: true })).key,
  };
}

export type Sellers = Awaited<ReturnType<typeof setUpSellers>>;
