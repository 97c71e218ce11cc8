import type { Health } from '@einvoice/core/api/health';
import type { Credentials } from '@einvoice/core/connection';
import { isRefused, NoAnswer } from '../backend/errors';
import { httpBackend } from '../backend/http-backend';
import type { Device } from '../device/device';
import { connect } from './connection';
import type { Connection } from './saved-connection';
import { useSessionStore } from './session';

async function meet(credentials: Credentials): Promise<Connection> {
  const backend = httpBackend(credentials);
  try {
    return { ...credentials, health: await backend.getHealth({}), sellers: [] };
  } catch (error) {
    if (!isRefused(error, 'seller_required')) throw error;
  }
  const { items: sellers } = await backend.listSellers({});
  const shown = useSessionStore.getState().session?.health.sellerTaxId;
  const seller = sellers.find(({ taxId }) => taxId === shown) ?? sellers[0];
  const health = await httpBackend(credentials, undefined, seller?.taxId).getHealth({});
  return { ...credentials, health, sellers };
}

/** Saves the credentials only if an invoice server accepts them. */
export async function testAndConnect(device: Device, credentials: Credentials): Promise<Health> {
  // A copy, since the session's own credentials are not sent again once refused.
  const connection = await meet({ ...credentials });
  if (!connection.health?.sellerTaxId) throw new NoAnswer('not_our_server');
  await connect(device, connection);
  return connection.health;
}
