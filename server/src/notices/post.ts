import type { Knex } from 'knex';
import { fromKnex, PgBoss, type Job, type JobResult } from 'pg-boss';
import type { Context } from '../context';

// Waits double from a few seconds up to an hour, and go on for three days.
const RETRIES = { retryLimit: 83, retryDelay: 2, retryBackoff: true, retryDelayMax: 3600 };
// What a killed server was delivering is tried again once its heartbeat is missed.
const QUEUE = { ...RETRIES, heartbeatSeconds: 10, deleteAfterSeconds: 3600 };
const STOP_MS = 12_000;

/** Why a delivery failed, in words that are fit for the log. */
export class Undelivered extends Error {
  constructor(
    message: string,
    /** Whether trying again is pointless. */
    readonly final = false,
  ) {
    super(message);
  }
}

interface Channel<Notice> {
  name: string;
  /** How many deliveries may be under way, and so how many a crash can repeat. */
  atOnce: number;
  /** The id stays the same when a delivery is repeated. */
  deliver(notice: Notice, id: string): Promise<void>;
  close?(): Promise<void>;
}

/** Queues notices, which leave only if the transaction commits. */
export type Send<Notice> = (trx: Knex.Transaction, notices: Notice[]) => Promise<void>;

/** Queues in the database, which deliver each notice at least once. */
export interface Post {
  open<Notice extends object>(channel: Channel<Notice>): Promise<Send<Notice>>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function openPost({ settings, log }: Context): Promise<Post> {
  // With connections of its own, so that a backlog takes none from the sales.
  const boss = new PgBoss({
    connectionString: settings.databaseUrl,
    max: 2,
    schedule: false,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 600,
  });
  boss.on('error', (err) => log.error({ err }, 'The notice queue failed'));
  await boss.start();
  const channels: Channel<object>[] = [];

  async function attempt(channel: Channel<object>, job: Job): Promise<JobResult> {
    const { id, data, retryCount } = job;
    try {
      await channel.deliver(data, id);
      return { id, status: 'completed' };
    } catch (err) {
      const final = (err instanceof Undelivered && err.final) || retryCount >= RETRIES.retryLimit;
      const facts = { err, channel: channel.name, notice: id, tries: retryCount + 1 };
      if (final) log.error(facts, 'Gave up on a notice');
      else log.warn(facts, 'A notice will be tried again');
      return { id, status: final ? 'deadletter' : 'failed' };
    }
  }

  const work = (channel: Channel<object>): Promise<string> =>
    boss.work(
      channel.name,
      {
        batchSize: channel.atOnce,
        burstWhenBatchFull: true,
        perJobResults: true,
        pollingIntervalSeconds: 1,
      },
      (jobs: Job[]) => Promise.all(jobs.map((job) => attempt(channel, job))),
    );

  return {
    async open(channel) {
      await boss.createQueue(channel.name, QUEUE);
      channels.push(channel);
      return async (trx, notices) => {
        const jobs = notices.map((data) => ({ data }));
        if (jobs.length > 0) await boss.insert(channel.name, jobs, { db: fromKnex(trx) });
      };
    },
    async start() {
      await Promise.all(channels.map(work));
    },
    async stop() {
      await boss.stop({ timeout: STOP_MS });
      await Promise.all(channels.map((channel) => channel.close?.()));
    },
  };
}
