import { hash, randomBytes } from 'node:crypto';
import type { ApiKey, KeyRequest, NewKey } from '@einvoice/core/api/key';
import { checkText } from '@einvoice/core/field-errors';
import { Refusal } from '@einvoice/core/refusal';
import { characterCount } from '@einvoice/core/text';
import type { Keyring } from '../encryption';
import type { Caller } from '../http/access';
import type { KeyRow, WhichKey } from '../store/api-keys';
import type { Store } from '../store/store';
import { renewCredentials } from './ecpay-credentials';

const MAX_NAME_LENGTH = 60;

const newSecret = (): string => `einv_${randomBytes(24).toString('hex')}`;

// A secret is 192 random bits, so a fast hash is as safe as a slow one.
export const hashSecret = (key: string): string => hash('sha256', key);

export function toApiKey(row: KeyRow): ApiKey {
  const { id, name, role, createdAt, lastUsedAt, revokedAt } = row;
  return {
    id,
    name,
    role,
    merchantId: row.merchantId ?? undefined,
    createdAt,
    lastUsedAt,
    revokedAt,
  };
}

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
  const { role } = request;
  const name = request.name.trim();
  checkText('name', name, MAX_NAME_LENGTH, characterCount);

  const key = newSecret();
  const row = { name, role, secretHash: hashSecret(key), createdAt: now.toISOString() };
  return store.transaction(async (trx) => {
    const added = await trx.apiKeys.add(row);
    if (!added) {
      throw new Refusal('key_name_taken', `A key named "${name}" exists. Rotate or revoke it.`);
    }
    return {
      name,
      role,
      key,
      ...(request.ecpay && (await renewCredentials(trx, settings, added))),
    };
  });
}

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
    const row = await trx.apiKeys.lockLive(which);
    const { id, name, role } = row;
    const key = newSecret();
    const secrets =
      name === caller?.name
        ? { nextSecretHash: hashSecret(key) }
        : { secretHash: hashSecret(key), nextSecretHash: null };
    await trx.apiKeys.update(id, secrets);
    return { name, role, key, ...(row.merchantId && (await renewCredentials(trx, settings, row))) };
  });

/** The API keeps an administrator, since without one nobody could make another key there. */
export const revokeKey = (
  store: Store,
  which: WhichKey,
  now: Date,
  { keepAnAdmin = false } = {},
): Promise<void> =>
  store.transaction(async (trx) => {
    const admins = await trx.apiKeys.lockAdmins();
    const { id } = await trx.apiKeys.lockLive(which);
    if (keepAnAdmin && admins.every((admin) => admin.id === id)) {
      throw new Refusal(
        'last_admin_key',
        "This is the last administrator's key. Make another first.",
      );
    }
    await trx.apiKeys.update(id, { revokedAt: now.toISOString() });
  });
