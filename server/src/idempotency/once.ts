import { Refusal } from '@einvoice/core/refusal';
import type { IdempotencyRecord } from '../store/idempotency-records';
import type { Tables, Transaction } from '../store/store';

/** A request's idempotency key, with whose it is and what the request asked for. */
export interface Idempotency {
  /** The API key's name, so that two tills may use the same idempotency key. */
  caller: string;
  key: string;
  fingerprint: string;
}

export const isRepeat = async (
  store: Tables,
  request: Pick<Idempotency, 'caller' | 'key'>,
): Promise<boolean> => (await store.idempotencyRecords.find([request])).length > 0;

/** Refuses a key that was first used for something else. */
export async function checkRepeat(
  store: Tables,
  first: IdempotencyRecord,
  repeat: Idempotency,
): Promise<void> {
  if (first.fingerprint === repeat.fingerprint) return;
  const identify = await store.allSellers.invoices.identifyEither([first]);
  const { number, isOutside } = identify(first.invoiceId);
  throw new Refusal(
    'idempotency_key_reused',
    `This Idempotency-Key was used for a different request, about invoice ${number}.`,
    { invoiceId: isOutside ? undefined : first.invoiceId, invoiceNumber: number },
  );
}

/** Does `work`, which gives the id of what it made, unless the key has done so. Lock the invoice first. */
export async function once(
  trx: Transaction,
  idempotency: Idempotency | null,
  invoiceId: string,
  work: () => Promise<string>,
): Promise<{ resultId: string; replayed: boolean }> {
  if (!idempotency) return { resultId: await work(), replayed: false };
  const [first] = await trx.idempotencyRecords.find([idempotency]);
  if (first) {
    await checkRepeat(trx, first, idempotency);
    return { resultId: first.resultId, replayed: true };
  }
  const resultId = await work();
  await trx.idempotencyRecords.add([{ ...idempotency, invoiceId, resultId }]);
  return { resultId, replayed: false };
}
