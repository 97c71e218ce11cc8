import assert from 'node:assert';
import { LRUCache } from 'lru-cache';
import { forSeller, type Context, type ServerContext } from '../context';
import { shareCommits } from '../db/shared-commits';
import type { Caller } from '../http/access';
import type { AllApiKeys, KeyRow } from '../store/api-keys';

// A revoked key stops, and a change to a seller holds, within this time on every server.
export const TRUSTED_MS = 1000;
const MAX_KEYS = 1000;

export interface Admission {
  key: KeyRow;
  caller: Caller;
  /** That of the key's seller. */
  context: Context;
}

/** Finds a live key by one of its columns. `use` finds many at once, and notes their use. */
export function createLookUp(
  server: ServerContext,
  column: 'secretHash' | 'merchantId',
  use: (keys: AllApiKeys, values: string[]) => Promise<KeyRow[]>,
): (value: string) => Promise<Admission | undefined> {
  const admitted = new LRUCache<string, Admission>({ max: MAX_KEYS, ttl: TRUSTED_MS });
  // Look-ups share one query, so a flood of wrong keys takes one connection and delays nobody.
  const findAndTouch = shareCommits<string, Admission | undefined>(async (values) => {
    const [keys, sellers] = await server.store.transaction((trx) =>
      Promise.all([use(trx.allSellers.apiKeys, values), trx.sellers.all()]),
    );
    const found = new Map<string, Admission>();
    for (const key of keys) {
      found.set(key[column] ?? '', {
        key,
        caller: { name: key.name, role: key.role, allSellers: key.allSellers },
        context: forSeller(server, sellers.find(({ id }) => id === key.sellerId) ?? assert.fail()),
      });
    }
    for (const [value, admission] of found) admitted.set(value, admission);
    return (value) => found.get(value);
  }, MAX_KEYS);

  return async (value) => admitted.get(value) ?? findAndTouch(value);
}
