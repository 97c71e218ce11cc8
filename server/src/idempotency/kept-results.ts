import { Refusal } from '@einvoice/core/refusal';
import type { KeptResult } from '../db/column-types';
import type { Transaction } from '../store/store';
import type { Idempotency } from './once';

/**
 * Like `once`, for work that is about no invoice. A repeat gets the very result that `work` gave.
 * Of two that come together, the second fails on the record's key, and its transaction starts over.
 */
export async function onceWithResult<Result extends KeptResult>(
  trx: Transaction,
  idempotency: Idempotency | null,
  work: () => Promise<Result>,
): Promise<{ result: Result; replayed: boolean }> {
  const first = idempotency && (await trx.keptResults.find(idempotency.caller, idempotency.key));
  if (first && first.fingerprint !== idempotency.fingerprint) {
    throw new Refusal(
      'idempotency_key_reused',
      'This Idempotency-Key was used for a different request.',
      'draftId' in first.result ? first.result : {},
    );
  }
  // The fingerprint holds the route, so the result is of this work's kind.
  if (first) return { result: first.result as Result, replayed: true };

  const result = await work();
  if (idempotency) await trx.keptResults.add({ ...idempotency, result });
  return { result, replayed: false };
}
