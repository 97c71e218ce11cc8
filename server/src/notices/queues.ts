import pLimit from 'p-limit';
import type { Job, JobResult } from 'pg-boss';
import type { ServerContext } from '../context';
import { joining, openBoss } from '../db/job-queue';
import { giveWayToSales } from '../invoices/issuing/rush';
import type { InTransaction } from '../store/store';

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

export interface Try {
  /** Stays the same when a delivery is repeated. */
  id: string;
  isFirst: boolean;
  isLast: boolean;
}

interface Channel<Notice, Known = unknown> {
  name: string;
  /** How many deliveries may be under way. */
  atOnce: number;
  /** How many leave the queue together, and so how many a crash can repeat. By default, `atOnce`. */
  batchSize?: number;
  /** Reads what a whole batch's deliveries need to know. */
  lookUp?(notices: Notice[]): Promise<Known>;
  deliver(notice: Notice, attempt: Try, known: Known): Promise<void>;
  /** Whether later notices may pass this one. */
  givesWay?(notice: Notice): boolean;
  close?(): void;
}

/** Queues notices, which leave only if the transaction commits. */
export type Enqueue<Notice> = (trx: InTransaction, notices: Notice[]) => Promise<void>;

/** Queues in the database, which deliver each notice at least once. */
export interface NoticeQueues {
  open<Notice extends object, Known = unknown>(
    channel: Channel<Notice, Known>,
  ): Promise<Enqueue<Notice>>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function openQueues(server: ServerContext): Promise<NoticeQueues> {
  const { settings, log } = server;
  const { boss, close } = openBoss(settings.databaseUrl);
  boss.on('error', (err) => log.error({ err }, 'The notice queue failed'));
  await boss.start();
  const channels: Channel<object>[] = [];
  let isStopping = false;

  async function attempt(channel: Channel<object>, job: Job, known: unknown): Promise<JobResult> {
    const { id, data, retryCount } = job;
    const isLast = retryCount >= RETRIES.retryLimit;
    await giveWayToSales(server);
    // The rest of a batch goes back, since one that outlasts the stop would be repeated whole.
    if (isStopping && !isLast) return { id, status: 'failed' };
    try {
      await channel.deliver(data, { id, isFirst: retryCount === 0, isLast }, known);
      return { id, status: 'completed' };
    } catch (err) {
      const final = (err instanceof Undelivered && err.final) || isLast;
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
        batchSize: channel.batchSize ?? channel.atOnce,
        burstWhenBatchFull: true,
        perJobResults: true,
        pollingIntervalSeconds: 1,
      },
      async (jobs: Job[]) => {
        const known = await channel.lookUp?.(jobs.map(({ data }) => data));
        return pLimit(channel.atOnce).map(jobs, (job) => attempt(channel, job, known));
      },
    );

  return {
    async open(channel) {
      await boss.createQueue(channel.name, QUEUE);
      channels.push(channel);
      return async (trx, notices) => {
        const jobs = notices.map((data) => ({ data, priority: channel.givesWay?.(data) ? -1 : 0 }));
        if (jobs.length > 0) await boss.insert(channel.name, jobs, joining(trx));
      };
    },
    async start() {
      await Promise.all(channels.map(work));
    },
    async stop() {
      isStopping = true;
      await boss.stop({ timeout: STOP_MS });
      for (const channel of channels) channel.close?.();
      await close();
    },
  };
}
