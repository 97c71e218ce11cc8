import { tidyCode } from '@einvoice/core/text';
import { Option } from 'commander';
import { forSellerWithId, openContext, type Context } from '../context';
import { readSettings, SetupError } from '../settings';
import { FIRST_SELLER_ID } from '../store/sellers';
import type { SharedTables } from '../store/store';

export const sellerOption = (): Option =>
  new Option('--seller <tax-id>', 'the seller, if it is not the first');

export async function sellerIdOf(store: SharedTables, taxId: string | undefined): Promise<number> {
  if (taxId === undefined) return FIRST_SELLER_ID;
  const seller = await store.sellers.find(tidyCode(taxId));
  if (!seller) throw new SetupError(`No seller has the tax ID ${taxId}. See "sellers list".`);
  return seller.id;
}

/** Runs a command for the seller with that tax ID, or else for the one that the environment describes. */
export async function withContext(
  work: (context: Context) => Promise<void>,
  taxId?: string,
): Promise<void> {
  const { context, database } = await openContext(readSettings(process.env), () => new Date());
  try {
    await work(await forSellerWithId(context, await sellerIdOf(context.store, taxId)));
  } finally {
    await database.close();
  }
}
