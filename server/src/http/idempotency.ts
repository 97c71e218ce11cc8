import { hash } from 'node:crypto';
import { Refusal } from '@einvoice/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Knex } from 'knex';
import { insertRows } from '../db/insert-rows';

/** A request that may be repeated: whose key it carries, and what it asked for. */
export interface Submission {
  /** The API key's name, so that two tills may use the same idempotency key. */
  caller: string;
  key: string;
  fingerprint: string;
}

export interface Receipt extends Submission {
  invoiceId: string;
  /** What the request made: the invoice, an allowance or a print. */
  resultId: string;
}

export function submissionOf(request: FastifyRequest, tidiedBody: unknown): Submission {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !/^[ -~]{1,255}$/.test(key)) {
    throw new Refusal(
      'idempotency_key_required',
      'Send an Idempotency-Key header of 1 to 255 printable ASCII characters.',
    );
  }
  const asked = JSON.stringify([request.routeOptions.url, request.params, tidiedBody]);
  return { caller: request.caller.name, key, fingerprint: hash('sha256', asked, 'base64url') };
}

/** For voids, where a key is honoured but not required. */
export const optionalSubmissionOf = (request: FastifyRequest, body: unknown): Submission | null =>
  request.headers['idempotency-key'] === undefined ? null : submissionOf(request, body);

/** The receipts of those submissions whose keys have been used. */
export const findReceipts = (
  db: Knex,
  submissions: Pick<Submission, 'caller' | 'key'>[],
): Knex.Raw<Receipt[]> =>
  db
    .raw(
      // The limit keeps this one index probe a key, whatever the planner believes of the table.
      `select found.* from unnest(?::text[], ?::text[]) as asked (caller, key),
       lateral (select * from submissions where caller = asked.caller and key = asked.key limit 1) found`,
      [submissions.map(({ caller }) => caller), submissions.map(({ key }) => key)],
    )
    .options({ name: 'find-receipts' });

export const keepReceipts = (trx: Knex, receipts: Receipt[]): Knex.Raw<void> =>
  insertRows(trx, 'submissions', receipts);

/** Refuses a key that was first used for something else. */
export async function checkRepeat(db: Knex, first: Receipt, repeat: Submission): Promise<void> {
  if (first.fingerprint === repeat.fingerprint) return;
  const { number } = await db('invoices').where({ id: first.invoiceId }).first('number');
  throw new Refusal(
    'idempotency_key_reused',
    `This Idempotency-Key was used for a different request, about invoice ${number}.`,
    { invoiceId: first.invoiceId, invoiceNumber: number },
  );
}

/**
 * Does `work`, which gives the id of what it made, unless the submission has done so before.
 * Call it inside `transact`, with the invoice's row locked.
 */
export async function once(
  trx: Knex.Transaction,
  submission: Submission | null,
  invoiceId: string,
  work: () => Promise<string>,
): Promise<{ resultId: string; replayed: boolean }> {
  const [first] = submission ? await findReceipts(trx, [submission]) : [];
  if (submission && first) {
    await checkRepeat(trx, first, submission);
    return { resultId: first.resultId, replayed: true };
  }
  const resultId = await work();
  if (submission) await keepReceipts(trx, [{ ...submission, invoiceId, resultId }]);
  return { resultId, replayed: false };
}
