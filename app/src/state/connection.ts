import type { Health } from '@einvoice/core/api/health';
import type { Credentials } from '@einvoice/core/connection';
import { v4 as uuid } from 'uuid';
import { NoAnswer } from '../backend/errors';
import { httpBackend } from '../backend/http-backend';
import type { Device } from '../device/device';
import { followLock, readLock, useLock, type LockConfig } from './lock';
import { loadPreferences, savePreferences } from './preferences';
import { begin, noteContact, useSessionStore, type Session } from './session';
import { guardWrites, readJson, useStores, type Stores } from './stores';

// The saved connection belongs to the device. Every window follows it, and one at a time changes it.

interface Connection extends Credentials {
  health: Health;
}

type SavedConnection = Connection & Pick<Session, 'id'>;

interface Held {
  saved: SavedConnection | null;
  lock: LockConfig | null;
}

const STORED_AS = 'connection';

async function read({ secrets }: Device): Promise<Held> {
  const [connection, lock] = await Promise.all([
    readJson<Connection>(secrets, STORED_AS),
    readLock(secrets),
  ]);
  // Version 0.1.0 saved no id.
  return { saved: connection && { id: 'first', ...connection }, lock };
}

const save = ({ secrets }: Device, connection: SavedConnection): Promise<void> =>
  secrets.set(STORED_AS, JSON.stringify(connection));

// One server is one seller on one platform, whatever address it has moved to.
const isSameShop = (a: Health, b: Health): boolean =>
  a.sellerTaxId === b.sellerTaxId && a.platform === b.platform;

const hasCredentials = (saved: Credentials, credentials?: Credentials | null): boolean =>
  saved.serverUrl === credentials?.serverUrl && saved.apiKey === credentials.apiKey;

function sessionOf(device: Device, { id, health, ...credentials }: SavedConnection): Session {
  const backend = httpBackend(credentials, (contact) => {
    const note = (): void => noteContact(backend, contact);
    // Another window may have rotated the key a moment ago.
    if (contact === 'key_refused') void catchUp(device).finally(note);
    else note();
  });
  return { id, backend, credentials, health };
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
  begin(saved && sessionOf(device, saved));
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
  if (saved && !hasCredentials(saved, session?.credentials)) begin(sessionOf(device, saved));
  followLock(lock);
}

/** Takes up whatever the device holds: at launch, and after the demo. */
export const restore = (device: Device): Promise<void> =>
  device.runExclusive(async () => startAfresh(device, await read(device)));

/** Takes up what other windows have done: connecting, rotating the key, locking or erasing. */
export const catchUp = (device: Device): Promise<void> => device.runExclusive(() => follow(device));

/** Saves the credentials only if an invoice server accepts them. */
export async function testAndConnect(device: Device, credentials: Credentials): Promise<Health> {
  // A copy, since the session's own credentials are not sent again once refused.
  const health = await httpBackend({ ...credentials }).getHealth({});
  if (!health?.sellerTaxId) throw new NoAnswer('not_our_server');
  await connect(device, { ...credentials, health });
  return health;
}

async function connect(device: Device, connection: Connection): Promise<void> {
  const leftShop = await device.runExclusive(async () => {
    const { saved: former } = await read(device);
    const sameShop = former !== null && isSameShop(former.health, connection.health);
    const saved = { ...connection, id: sameShop ? former.id : uuid() };
    // The list, the printer and an unanswered sale belong to the shop that is being left.
    if (!sameShop) await device.storage.clear();
    await save(device, saved);
    begin(sessionOf(device, saved));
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
    if (saved && hasCredentials(saved, credentials)) await save(device, { ...saved, ...change });
    await follow(device);
  });

/** Erases all that the app keeps on this device, the lock included. */
export const disconnect = (device: Device): Promise<void> =>
  device.runExclusive(async () => {
    await Promise.all([device.secrets.clear(), device.storage.clear(), device.biometrics.forget()]);
    await startAfresh(device, { saved: null, lock: null });
  });
