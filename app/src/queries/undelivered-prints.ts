import type { Print } from '@einvoice/core/api/print';
import type { Backend } from '../backend/backend';
import { isDefinite } from '../backend/errors';
import { readJson, useStores } from '../state';

// A print is undelivered from the moment it is asked for until its file is on the device. Its
// idempotency key is stored meanwhile, so that a broken connection or a reload cannot use up the original.

/** By idempotency key. A print is `dropped` before it is cancelled, in case its file is only slow. */
type Undelivered = Record<string, 'awaited' | 'dropped'>;

const nameFor = (invoiceId: string): string => `undelivered-prints ${invoiceId}`;

const read = async (invoiceId: string): Promise<Undelivered> =>
  (await readJson<Undelivered>(useStores.getState().storage, nameFor(invoiceId))) ?? {};

/** Without a state, the print is forgotten. */
async function mark(invoiceId: string, key: string, state?: Undelivered[string]): Promise<void> {
  const { storage } = useStores.getState();
  const prints = JSON.stringify({ ...(await read(invoiceId)), [key]: state });
  if (prints === '{}') await storage.remove(nameFor(invoiceId));
  else await storage.set(nameFor(invoiceId), prints);
}

export const markAwaited = (invoiceId: string, key: string): Promise<void> =>
  mark(invoiceId, key, 'awaited');

/** False if a later job, in any tab, has dropped the print. That job may have the original now. */
export async function acceptDelivery(invoiceId: string, key: string): Promise<boolean> {
  if ((await read(invoiceId))[key] !== 'awaited') return false;
  await mark(invoiceId, key);
  return true;
}

/** Cancels the print. Null if its hour has passed. */
export async function dropPrint(
  backend: Backend,
  invoiceId: string,
  key: string,
): Promise<Print | null> {
  await mark(invoiceId, key, 'dropped');
  const cancelled = await backend
    .printInvoice({ id: invoiceId, body: {}, key })
    .then(({ id }) => backend.cancelPrint({ id: invoiceId, printId: id, body: {} }))
    .catch((error: unknown) => {
      if (isDefinite(error)) return null;
      throw error;
    });
  await mark(invoiceId, key);
  return cancelled;
}

export async function dropUndelivered(backend: Backend, invoiceId: string): Promise<void> {
  for (const key of Object.keys(await read(invoiceId))) await dropPrint(backend, invoiceId, key);
}
