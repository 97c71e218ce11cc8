import { hash, randomBytes } from 'node:crypto';
import type { KeyRequest, NewKey } from '@einvoice/core/api/key';
import type { Knex } from 'knex';

// A key is 256 random bits, so a fast hash is as safe as a slow one.
export const hashSecret = (key: string): string => hash('sha256', key);

export async function createKey(db: Knex, { name, role }: KeyRequest, now: Date): Promise<NewKey> {
  const key = `einv_${randomBytes(32).toString('base64url')}`;
  await db('apiKeys').insert({ name, role, secretHash: hashSecret(key), createdAt: now });
  return { name, role, key };
}
