import { setTimeout as sleep } from 'node:timers/promises';
import type { Checkup, Finding } from '@einvoice/core/api/setup';
import { fault } from '@einvoice/core/doctor/describe';
import { LRUCache } from 'lru-cache';
import { onePerServer, type Context } from '../context';
import { openDatabase } from '../db/database';
import { printerQueueOf } from '../proofs/printer-queue';
import { openStore } from '../store/store';
import { findingsOf } from './check';
import { concealIn } from './conceal';
import { EXAMINATIONS } from './doctor';

/** Longer than the services' own limits of 10 s, which name a cause, and shorter than the app's 15 s. */
const PATIENCE_MS = 12_000;
/** However often it is asked for, the printers and the authority are called no more than this. */
const REUSE_MS = 5000;

/** What `work` gives, or `otherwise` if it would keep a request waiting too long. */
export const inTime = <Result>(work: Promise<Result>, otherwise: Result): Promise<Result> =>
  Promise.race([work, sleep(PATIENCE_MS, otherwise, { ref: false })]);

export const findingsInTime = (findings: AsyncIterable<Finding>): Promise<Finding[]> =>
  inTime(findingsOf(findings), [fault('check_timed_out')]);

async function runChecks(context: Context, includesServer: boolean): Promise<Checkup> {
  const { settings, environment, clock, seller, log } = context;
  // Connections of its own, so that it never takes those that sales need.
  const database = openDatabase(settings.databaseUrl);
  const store = openStore(database);
  const [printerQueue, sellerId] = [printerQueueOf(context), seller.id];
  const subject = { settings, environment, clock, database, store, printerQueue, sellerId };
  const topics = await Promise.all(
    EXAMINATIONS.filter(([, { slow, ofSeller }]) => !slow && (ofSeller || includesServer)).map(
      async ([topic, { check }]) => {
        const findings = await findingsInTime(check(subject));
        return { topic, findings: findings.map((finding) => concealIn(finding, environment)) };
      },
    ),
  );
  database
    .close()
    .catch((err: Error) => log.warn({ err }, 'Cannot close the checkup’s connections'));
  return {
    checkedAt: clock().toISOString(),
    includesServer,
    topics: topics.filter(({ findings }) => findings.length > 0),
  };
}

const recentOf = onePerServer(
  () =>
    new LRUCache<string, Checkup, () => Promise<Checkup>>({
      max: 1000,
      ttl: REUSE_MS,
      fetchMethod: (_key, _stale, { context: run }) => run(),
    }),
);

/** `doctor` for one seller of a running server. Callers who ask together share one run. */
export const checkUp = (context: Context, includesServer: boolean): Promise<Checkup> =>
  recentOf(context).forceFetch(`${context.seller.id} ${includesServer}`, {
    context: () => runChecks(context, includesServer),
  });
