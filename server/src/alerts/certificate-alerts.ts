import { certificateAlert } from '@einvoice/core/certificate';
import type { AlertCheck } from './check';

/** Each sender has its own certificate in Turnkey, so the date is the seller's. */
export const certificateExpiry: AlertCheck = async ({ store, clock }) => {
  const expiresOn = await store.setups.certificateExpiry();
  const alert = expiresOn && certificateAlert(expiresOn, clock());
  return alert ? [alert] : [];
};
