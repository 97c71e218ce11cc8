import type { Health } from '@einvoice/core/api/health';
import type { Device } from '../device/device';
import type { Place } from '../navigation/routes';
import { sellerIn } from '../navigation/seller-link';
import { dismissToast } from '../ui/Toast';
import { sessionOf } from './connection';
import { HEALTH_QUERY_KEY, queryClientOf } from './query-client';
import { healthAt } from './saved-connection';
import { takeScannedCodes } from './scanned-code';
import { shownScope, useSessionStore } from './session';

/** Shows another seller in this window, and in no other. */
export function showSeller(device: Device, taxId: string | undefined, opening: Place | null): void {
  const { session, sellers } = useSessionStore.getState();
  if (!session?.credentials || taxId === session.health.sellerTaxId) return;
  const latest = queryClientOf(shownScope()).getQueryData<Health>(HEALTH_QUERY_KEY);
  const health = healthAt({ health: latest ?? session.health, sellers }, taxId);
  if (!health) return;
  takeScannedCodes();
  dismissToast();
  useSessionStore.setState({
    session: sessionOf(device, session.credentials, { ...session, health }),
    opening,
  });
}

/** After Back or Forward. An address that names no seller is from when there was only one. */
export function followAddress(device: Device): void {
  const { session } = useSessionStore.getState();
  showSeller(device, sellerIn(device.addresses?.query()) ?? session?.home, null);
}
