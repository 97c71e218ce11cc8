import type { Print } from '@einvoice/core/api/print';
import type { Backend } from '../backend/backend';
import { isDefinite } from '../backend/errors';
import { readJson } from '../state';
import type { SellerStorage } from '../state/per-seller';

// A print is undelivered from the moment it is asked for until its file is on the device. Its
// idempotency key is stored meanwhile, so that a broken connection or a reload cannot use up the original.

/** By idempotency key. A print is `dropped` before it is cancelled, in case its file is only slow. */
type Undelivered = Record<string, 'awaited' | 'dropped'>;

/** `source` is an invoice's id, or a kind of batch. */
const nameFor = (source: string): string => `undelivered-prints ${source}`;

const read = async (storage: SellerStorage, source: string): Promise<Undelivered> =>
  (await readJson<Undelivered>(storage, nameFor(source))) ?? {};

/** Without a state, the print is forgotten. */
async function mark(
  storage: SellerStorage,
  source: string,
  key: string,
  state?: Undelivered[string],
): Promise<void> {
  const prints = JSON.stringify({ ...(await read(storage, source)), [key]: state });
  if (prints === '{}') await storage.remove(nameFor(source));
  else await storage.set(nameFor(source), prints);
}

export const markAwaited = (storage: SellerStorage, source: string, key: string): Promise<void> =>
  mark(storage, source, key, 'awaited');

/** False if a later job, in any tab, has dropped the print. That job may have the original now. */
export async function acceptDelivery(
  storage: SellerStorage,
  source: string,
  key: string,
): Promise<boolean> {
  if ((await read(storage, source))[key] !== 'awaited') return false;
  await mark(storage, source, key);
  return true;
}

export const undeliveredKeys = async (storage: SellerStorage, source: string): Promise<string[]> =>
  Object.keys(await read(storage, source));

/** Null if the server refuses to `cancel`. */
export async function drop<Cancelled>(
  storage: SellerStorage,
  source: string,
  key: string,
  cancel: () => Promise<Cancelled>,
): Promise<Cancelled | null> {
  await mark(storage, source, key, 'dropped');
  const cancelled = await cancel().catch((error: unknown) => {
    if (isDefinite(error)) return null;
    throw error;
  });
  await mark(storage, source, key);
  return cancelled;
}

/** Cancels the print. Null if its hour has passed. */
export const dropPrint = (
  backend: Backend,
  storage: SellerStorage,
  id: string,
  key: string,
): Promise<Print | null> =>
  drop(storage, id, key, async () => {
    const print = await backend.printInvoice({ id, body: {}, key });
    return backend.cancelPrint({ id, printId: print.id, body: {} });
  });

export async function dropUndelivered(
  backend: Backend,
  storage: SellerStorage,
  invoiceId: string,
): Promise<void> {
  for (const key of await undeliveredKeys(storage, invoiceId))
    await dropPrint(backend, storage, invoiceId, key);
}
