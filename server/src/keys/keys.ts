import { hash, randomBytes } from 'node:crypto';
import type { ApiKey, KeyRequest, NewKey } from '@einvoice/core/api/key';
import { acceptKeyName, checkOtherAdmin, keyNameTaken } from '@einvoice/core/keys';
import type { Keyring } from '../encryption';
import type { Caller } from '../http/access';
import type { ApiKeys, KeyRow, WhichKey } from '../store/api-keys';
import type { Store, Transaction } from '../store/store';
import { renewCredentials } from './ecpay-credentials';

const newSecret = (): string => `einv_${randomBytes(24).toString('hex')}`;

// A secret is 192 random bits, so a fast hash is as safe as a slow one.
export const hashSecret = (key: string): string => hash('sha256', key);

export function toApiKey(row: KeyRow): ApiKey {
  const { id, name, role, createdAt, lastUsedAt, revokedAt } = row;
  return {
    id,
    name,
    role,
    allSellers: row.allSellers || undefined,
    merchantId: row.merchantId ?? undefined,
    createdAt,
    lastUsedAt,
    revokedAt,
  };
}

const toNewKey = ({ name, role, allSellers }: KeyRow, key: string): NewKey => ({
  name,
  role,
  allSellers: allSellers || undefined,
  key,
});

/** Less than a context, since keys can be made before the rest is set up. */
export interface KeyContext {
  store: Store;
  settings: Keyring;
}

export async function createKey(
  { store, settings }: KeyContext,
  request: KeyRequest,
  now: Date,
): Promise<NewKey> {
  const { role, ecpay, allSellers } = request;
  const name = acceptKeyName(request);

  const key = newSecret();
  const row = { name, role, secretHash: hashSecret(key), createdAt: now.toISOString() };
  return store.transaction(async (trx) => {
    await trx.lock('sellers');
    const keys = allSellers ? trx.keysForAll : trx.apiKeys;
    // Two keys that served one seller under one name would share their idempotency keys.
    const clashes = await (allSellers
      ? trx.allSellers.apiKeys.isLive(name)
      : trx.keysForAll.isLive({ name }));
    const added = !clashes && (await keys.add(row));
    if (!added) throw keyNameTaken(name);
    return {
      ...toNewKey(added, key),
      ...(ecpay && (await renewCredentials(keys, settings, added))),
    };
  });
}

/** Where to look for a key. With no caller, it is the operator who asks, and may reach any. */
const keysWith = async (trx: Transaction, which: WhichKey, caller?: Caller): Promise<ApiKeys> =>
  caller?.allSellers !== false && (await trx.keysForAll.isLive(which))
    ? trx.keysForAll
    : trx.apiKeys;

/**
 * The name stays, and with it the key's idempotency keys. A caller that rotates its own key keeps
 * the old secret until it uses the new one, since it would have neither if the reply were lost.
 */
export const rotateKey = (
  { store, settings }: KeyContext,
  which: WhichKey,
  caller?: Caller,
): Promise<NewKey> =>
  store.transaction(async (trx) => {
    const keys = await keysWith(trx, which, caller);
    const row = await keys.lockLive(which);
    const { id, name } = row;
    const key = newSecret();
    const secrets =
      name === caller?.name
        ? { nextSecretHash: hashSecret(key) }
        : { secretHash: hashSecret(key), nextSecretHash: null };
    await keys.update(id, secrets);
    return {
      ...toNewKey(row, key),
      ...(row.merchantId && (await renewCredentials(keys, settings, row))),
    };
  });

/** The API keeps an administrator, since without one nobody could make another key there. */
export const revokeKey = (
  store: Store,
  which: WhichKey,
  now: Date,
  caller?: Caller,
): Promise<void> =>
  store.transaction(async (trx) => {
    const keys = await keysWith(trx, which, caller);
    const admins = await keys.lockAdmins();
    const { id, allSellers } = await keys.lockLive(which);
    if (allSellers === caller?.allSellers) checkOtherAdmin(id, admins);
    await keys.update(id, { revokedAt: now.toISOString() });
  });
