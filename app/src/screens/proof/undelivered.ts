import type { Print } from '@einvoice/core/api/print';
import type { Backend } from '../../backend/backend';
import { isDefinite } from '../../backend/errors';
import { useStores } from '../../state';

// A print is undelivered from the moment it is asked for until its file is on the device. Its
// idempotency key is stored meanwhile, so that a broken connection or a reload cannot use up the original.

const nameFor = (invoiceId: string): string => `undelivered-print ${invoiceId}`;

export const markUndelivered = (invoiceId: string, key: string): Promise<void> =>
  useStores.getState().storage.set(nameFor(invoiceId), key);

export const markDelivered = (invoiceId: string): Promise<void> =>
  useStores.getState().storage.remove(nameFor(invoiceId));

/** Null if there is none, or if its hour has passed. */
export async function cancelUndelivered(
  backend: Backend,
  invoiceId: string,
): Promise<Print | null> {
  const key = await useStores.getState().storage.get(nameFor(invoiceId));
  if (key === null) return null;
  const cancelled = await backend
    .printInvoice(invoiceId, {}, key)
    .then(({ id }) => backend.cancelPrint(invoiceId, id))
    .catch((error: unknown) => (isDefinite(error) ? null : Promise.reject(error)));
  await markDelivered(invoiceId);
  return cancelled;
}
