import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { SetupError, type Settings } from './settings';
import type { Installation } from './store/installation';
import { detailsOf, FIRST_SELLER_ID } from './store/sellers';
import type { SharedStore } from './store/store';
import { ifMissing } from './turnkey/fs-errors';
import { checkStamp } from './turnkey/stamp';

/**
 * An empty database takes its id from the folder's stamp, and with it the marks in STATE_DIR. With a
 * new id it would pass the marks by, and could give out the same numbers again.
 */
async function refuseIfIdIsNeeded(
  store: SharedStore,
  settings: Settings,
  cause: Error,
): Promise<void> {
  if (await store.installation.find()) return;
  const earlierIds = await readdir(settings.stateDir).catch(ifMissing);
  if (!earlierIds?.length) return;
  throw new SetupError(
    `The database is empty, STATE_DIR is not, and only Turnkey's folder can tell whether they belong together. It cannot be read: ${cause.message}`,
  );
}

const describeFirstSeller = (store: SharedStore, { seller }: Settings): Promise<void> =>
  store.ofSeller(FIRST_SELLER_ID).transaction(async (trx) => {
    const isFirstStart = !(await trx.sellers.get(FIRST_SELLER_ID)).taxId;
    await trx.sellers.update(FIRST_SELLER_ID, seller);
    if (!isFirstStart) return;
    await trx.invoices.fillInSeller(detailsOf(seller));
    await trx.allowances.fillInSeller(detailsOf(seller));
  });

/** Stamps a new database and checks a used one. `folderStamp` is an error if it could not be read. */
export async function openInstallation(
  store: SharedStore,
  settings: Settings,
  folderStamp: Installation | Error | null,
): Promise<Installation> {
  const isUnreadable = folderStamp instanceof Error;
  if (isUnreadable) await refuseIfIdIsNeeded(store, settings, folderStamp);
  const id = (isUnreadable ? null : folderStamp?.id) ?? randomUUID();
  const installation = await store.transaction((trx) =>
    trx.installation.addOnce({
      id,
      platform: settings.platform,
      sellerTaxId: settings.stampTaxId,
    }),
  );
  checkStamp('The database', installation, settings);
  await describeFirstSeller(store, settings);
  return installation;
}
