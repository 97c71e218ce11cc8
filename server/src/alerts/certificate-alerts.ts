import { certificateAlerts } from '@einvoice/core/certificate';
import type { AlertCheck } from './check';

/** Each sender has its own certificate in Turnkey, so the date is the seller's. */
export const certificateExpiry: AlertCheck = async ({ store, clock }) =>
  certificateAlerts(await store.setups.certificateExpiry(), clock());
