import type { Finding } from '@einvoice/core/api/setup';
import { fault } from '@einvoice/core/doctor/describe';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { PrinterQueue } from '../proofs/printer-queue';
import type { Settings } from '../settings';

/** What is examined. It is less than a context, since opening one migrates and stamps. */
export type Subject = Pick<ServerContext, 'clock' | 'store' | 'environment'> & {
  /** Those of the seller who asks, or else the environment's. */
  settings: Settings;
  database: Database;
  /** A running server's own, so that no check gets in the way of a print. */
  printerQueue: PrinterQueue;
  /** The only seller to look at. Without it, all are looked at. */
  sellerId?: number;
};

/** Looks, and changes nothing. */
export type Check = (subject: Subject) => AsyncIterable<Finding, unknown, unknown>;

/** One check that breaks off must not hide what the others find. */
export const findingsOf = (findings: AsyncIterable<Finding>): Promise<Finding[]> =>
  Array.fromAsync(findings).catch((error: Error) => [
    fault('check_failed', { cause: error.message }),
  ]);

/** Why the attempt failed, or null if it did not. */
export const failureOf = (attempt: PromiseLike<unknown>): PromiseLike<string | null> =>
  attempt.then(
    () => null,
    (error: NodeJS.ErrnoException) => error.message || String(error.code),
  );
