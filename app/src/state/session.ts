import type { Health } from '@einvoice/core/api/health';
import type { Credentials } from '@einvoice/core/connection';
import { create } from 'zustand';
import type { Backend } from '../backend/backend';
import type { Contact } from '../backend/client';
import { httpBackend } from '../backend/http-backend';
import type { Device } from '../device/device';
import { loadPreferences, savePreferences } from './preferences';
import { queryClient } from './query-client';
import { memoryStores, readJson, useStores } from './stores';

/** The app's tie to a server, or to the demo. */
export interface Session {
  backend: Backend;
  /** Null in the demo. */
  credentials: Credentials | null;
  /** As last saved, so that the app knows its shop and role when it opens offline. */
  health: Health;
}

interface SavedConnection extends Credentials {
  health: Health;
}

const STORED_AS = 'connection';

export const useSessionStore = create<{ session: Session | null; contact: Contact }>(() => ({
  session: null,
  contact: 'answered',
}));

function begin(session: Session | null): void {
  queryClient.clear();
  useSessionStore.setState({ session, contact: 'answered' });
}

function serverSession({ health, ...credentials }: SavedConnection): Session {
  const backend = httpBackend(credentials, (contact) => {
    const before = useSessionStore.getState();
    if (before.session?.backend !== backend) return;
    useSessionStore.setState({ contact });
    if (before.contact === 'silent' && contact === 'answered') void queryClient.invalidateQueries();
  });
  return { backend, credentials, health };
}

/** Takes up whatever the device holds: at launch, after the demo, and after an erasure. */
export async function restore({ secrets, storage }: Device): Promise<void> {
  const saved = await readJson<SavedConnection>(secrets, STORED_AS);
  // Both in one render, so that no screen of the demo ever holds the device's stores.
  begin(saved && serverSession(saved));
  useStores.setState({ secrets, storage });
  await loadPreferences();
}

export const saveConnection = (connection: SavedConnection): Promise<void> =>
  useStores.getState().secrets.set(STORED_AS, JSON.stringify(connection));

// One server is one seller on one platform, whatever address it has moved to.
const isSameShop = (a: Health, b: Health): boolean =>
  a.sellerTaxId === b.sellerTaxId && a.platform === b.platform;

export async function connect(connection: SavedConnection): Promise<void> {
  const previous = useSessionStore.getState().session;
  if (previous && !isSameShop(previous.health, connection.health)) {
    // The list, the printer and an unanswered sale belong to the shop that is being left.
    await useStores.getState().storage.clear();
    await savePreferences({ printer: null });
  }
  await saveConnection(connection);
  begin(serverSession(connection));
}

/** Erases all that the app keeps on this device, the lock included. */
export async function disconnect(device: Device): Promise<void> {
  begin(null);
  await Promise.all([device.secrets.clear(), device.storage.clear(), device.biometrics.forget()]);
  await restore(device);
}

export async function startDemo(): Promise<void> {
  const { demoBackend } = await import('../demo/demo-backend');
  const backend = demoBackend(() => new Date());
  const health = await backend.health();
  useStores.setState(memoryStores());
  begin({ backend, credentials: null, health });
}
