import type { Credentials } from '@einvoice/core/connection';
import { v4 as uuid } from 'uuid';
import type { Contact } from '../backend/client';
import { httpBackend } from '../backend/http-backend';
import type { Device } from '../device/device';
import type { Place } from '../navigation/routes';
import { sellerIn } from '../navigation/seller-link';
import { followLock, readLock, useLock, type LockConfig } from './lock';
import { loadPreferences, savePreferences } from './preferences';
import {
  healthAt,
  isSameShop,
  readConnection,
  saveConnection,
  type Connection,
  type SavedConnection,
} from './saved-connection';
import { begin, noteContact, useSessionStore, type Session } from './session';
import { guardWrites, useStores, type Stores } from './stores';

// The saved connection belongs to the device. Every window follows it, and one at a time changes it.
// Which seller it shows is each window's own affair.

interface Held {
  saved: SavedConnection | null;
  lock: LockConfig | null;
}

async function read(device: Device): Promise<Held> {
  const [saved, lock] = await Promise.all([readConnection(device), readLock(device.secrets)]);
  return { saved, lock };
}

const hasCredentials = (saved: Credentials, credentials?: Credentials | null): boolean =>
  saved.serverUrl === credentials?.serverUrl && saved.apiKey === credentials.apiKey;

export function sessionOf(
  device: Device,
  credentials: Credentials,
  { id, home, health }: Pick<Session, 'id' | 'home' | 'health'>,
): Session {
  function onContact(contact: Contact): void {
    const note = (): void => noteContact(credentials, contact);
    // Another window may have rotated the key a moment ago.
    if (contact === 'key_refused') void catchUp(device).finally(note);
    else note();
  }
  const backend = httpBackend(credentials, onContact, health.allSellers && health.sellerTaxId);
  return { id, home, backend, credentials, health };
}

/** The window stays with its seller if it can. Otherwise it gets the one that was shown last. */
function takeUp(device: Device, saved: SavedConnection | null): void {
  const { session } = useSessionStore.getState();
  useSessionStore.setState({ sellers: saved?.sellers ?? [] });
  if (!saved) return begin(null);
  const { serverUrl, apiKey } = saved;
  const seller = session?.health.sellerTaxId ?? sellerIn(device.addresses?.query());
  const health = healthAt(saved, seller) ?? saved.health;
  const opening: Place | null = session && { name: 'Invoices' };
  begin(sessionOf(device, { serverUrl, apiKey }, { ...saved, health }), opening);
}

/** They take no write once their connection has gone, even if this window has yet to hear of it. */
const storesOf = (device: Device, saved: SavedConnection | null): Stores =>
  guardWrites(device, (write) =>
    device.runExclusive(async () => {
      await follow(device);
      if (useSessionStore.getState().session?.id !== saved?.id) throw new Error('Disconnected.');
      await write();
    }),
  );

async function startAfresh(device: Device, { saved, lock }: Held): Promise<void> {
  // All in one render, so that no screen shows before its lock or holds another session's stores.
  takeUp(device, saved);
  useStores.setState(storesOf(device, saved));
  useLock.setState({ config: lock, locked: lock !== null });
  await loadPreferences();
}

async function follow(device: Device): Promise<void> {
  const { saved, lock } = await read(device);
  const { session } = useSessionStore.getState();
  const inDemo = session?.credentials === null;
  if (inDemo) return;
  if (saved?.id !== session?.id) return startAfresh(device, { saved, lock });
  if (saved && !hasCredentials(saved, session?.credentials)) takeUp(device, saved);
  else if (saved) useSessionStore.setState({ sellers: saved.sellers });
  followLock(lock);
}

/** Takes up whatever the device holds: at launch, and after the demo. */
export const restore = (device: Device): Promise<void> =>
  device.runExclusive(async () => startAfresh(device, await read(device)));

/** Takes up what other windows have done: connecting, rotating the key, locking or erasing. */
export const catchUp = (device: Device): Promise<void> => device.runExclusive(() => follow(device));

export async function connect(device: Device, connection: Connection): Promise<void> {
  const leftShop = await device.runExclusive(async () => {
    const { saved: former } = await read(device);
    const sameShop = former !== null && isSameShop(former, connection);
    const { id, home } = sameShop ? former : { id: uuid(), home: connection.health.sellerTaxId };
    const saved = { ...connection, id, home };
    // The list, the printer and an unanswered sale belong to the shop that is being left.
    if (!sameShop) await device.storage.clear();
    await saveConnection(device, saved);
    takeUp(device, saved);
    if (!sameShop) useStores.setState(storesOf(device, saved));
    return former !== null && !sameShop;
  });
  if (leftShop) await savePreferences({ printer: null, drawer: null });
}

/** Does nothing if the device no longer has these credentials. */
export const amendConnection = (
  device: Device,
  credentials: Credentials,
  change: Partial<Connection>,
): Promise<void> =>
  device.runExclusive(async () => {
    const { saved } = await read(device);
    if (saved && hasCredentials(saved, credentials))
      await saveConnection(device, { ...saved, ...change });
    await follow(device);
  });

/** Erases all that the app keeps on this device, the lock included. */
export const disconnect = (device: Device): Promise<void> =>
  device.runExclusive(async () => {
    await Promise.all([device.secrets.clear(), device.storage.clear(), device.biometrics.forget()]);
    await startAfresh(device, { saved: null, lock: null });
  });
