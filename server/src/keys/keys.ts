import { hash, randomBytes } from 'node:crypto';
import type { ApiKey, KeyRequest, NewKey } from '@einvoice/core/api/key';
import { checkText } from '@einvoice/core/field-errors';
import { Refusal } from '@einvoice/core/refusal';
import { characterCount } from '@einvoice/core/text';
import type { Knex } from 'knex';
import { transact } from '../db/transact';
import type { Caller } from '../http/access';
import { notFound } from '../http/problems';

const MAX_NAME_LENGTH = 60;

type Which = Pick<ApiKey, 'id'> | Pick<ApiKey, 'name'>;

const newSecret = (): string => `einv_${randomBytes(24).toString('hex')}`;

// A secret is 192 random bits, so a fast hash is as safe as a slow one.
export const hashSecret = (key: string): string => hash('sha256', key);

export const liveKeys = (db: Knex): Knex.QueryBuilder => db('apiKeys').whereNull('revokedAt');

export const allKeys = (db: Knex): Knex.QueryBuilder<ApiKey, ApiKey[]> =>
  db('apiKeys').select('id', 'name', 'role', 'createdAt', 'lastUsedAt', 'revokedAt');

export async function createKey(db: Knex, request: KeyRequest, now: Date): Promise<NewKey> {
  const name = request.name.trim();
  checkText('name', name, MAX_NAME_LENGTH, characterCount);

  const key = newSecret();
  const [created] = await db('apiKeys')
    .insert({ name, role: request.role, secretHash: hashSecret(key), createdAt: now })
    .returning(['name', 'role'])
    .onConflict()
    .ignore();
  if (!created) {
    throw new Refusal('key_name_taken', `A key named "${name}" exists. Rotate or revoke it.`);
  }
  return { ...created, key };
}

/**
 * The name stays, and with it the key's idempotency keys. A caller that rotates its own key keeps
 * the old secret until it uses the new one, since it would have neither if the reply were lost.
 */
export async function rotateKey(db: Knex, which: Which, caller?: Caller): Promise<NewKey> {
  const key = newSecret();
  const own = caller && (await liveKeys(db).where(which).where({ name: caller.name }).first());
  const secrets = own
    ? { nextSecretHash: hashSecret(key) }
    : { secretHash: hashSecret(key), nextSecretHash: null };
  const [rotated] = await liveKeys(db).where(which).update(secrets, ['name', 'role']);
  if (!rotated) throw notFound('key');
  return { ...rotated, key };
}

/** Each of these that is a key's next secret ends the old one. */
export const takeUpNextSecrets = (db: Knex, hashes: string[]): Knex.QueryBuilder =>
  liveKeys(db)
    .whereIn('nextSecretHash', hashes)
    .update({ secretHash: db.ref('nextSecretHash'), nextSecretHash: null });

export async function revokeKey(db: Knex, which: Which, now: Date): Promise<void> {
  if ((await liveKeys(db).where(which).update({ revokedAt: now })) === 0) throw notFound('key');
}

/** For the API, where nobody could make another administrator's key afterwards. */
export const revokeUnlessLastAdmin = (db: Knex, id: string, now: Date): Promise<void> =>
  transact(db, async (trx) => {
    const admins = (): Knex.QueryBuilder => liveKeys(trx).where({ role: 'admin' }).orderBy('id');
    await admins().forUpdate();
    await revokeKey(trx, { id }, now);
    if (await admins().first()) return;
    throw new Refusal(
      'last_admin_key',
      "This is the last administrator's key. Make another first.",
    );
  });
