import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@einvoice/core/time';
import pLimit from 'p-limit';
import { onePerServer, type ServerContext } from '../context';
import type { Job, Pass } from './job';

const THOROUGH_EVERY_MS = MINUTE;
const RETRY_MS = 20;

/** Jobs that run one after another, on one server at a time. Schedules run side by side. */
export interface Schedule {
  name: string;
  everyMs: number;
  jobs: Job[];
  /** One query that can spare a frequent schedule its lock and its transactions. */
  hasWork?: () => Promise<boolean>;
}

export interface Scheduler {
  /** One thorough pass of every schedule, after any that is under way. */
  run: () => Promise<void>;
  start: () => void;
  stop: () => Promise<void>;
}

/** By schedule: what cuts short its wait for the next pass. */
const waitsOf = onePerServer(() => new Map<string, AbortController>());

/** Has a schedule make its next pass at once, since there is work that somebody is waiting for. */
export const wake = (context: ServerContext, name: string): void =>
  waitsOf(context).get(name)?.abort();

/** Gives a function that makes one pass. That gives false if another server was making one. */
function passMaker(
  { log, store }: ServerContext,
  { name, jobs, hasWork }: Schedule,
): (pass: Pass) => Promise<boolean> {
  const oneAtATime = pLimit(1);
  async function runJobs(pass: Pass): Promise<void> {
    for (const job of jobs) {
      if (pass.signal.aborted) return;
      await job(pass).catch((err: Error) => {
        if (!pass.signal.aborted) log.error({ err, schedule: name }, 'A background job failed');
      });
    }
  }
  return (pass) =>
    oneAtATime(async () => {
      if (hasWork && !(await hasWork())) return true;
      return store.unlessRunningElsewhere(name, () => runJobs(pass));
    });
}

export function createScheduler(server: ServerContext, schedules: Schedule[]): Scheduler {
  const scheduled = schedules.map((schedule) => ({
    ...schedule,
    makePass: passMaker(server, schedule),
  }));
  const stopping = new AbortController();
  const { signal } = stopping;
  const running: Promise<void>[] = [];

  async function repeat({ name, everyMs, makePass }: (typeof scheduled)[number]): Promise<void> {
    let thoroughAt = 0;
    while (!signal.aborted) {
      const wait = new AbortController();
      waitsOf(server).set(name, wait);
      const thorough = performance.now() >= thoroughAt;
      const ran = await makePass({ thorough, signal }).catch((err: Error) =>
        server.log.error({ err, schedule: name }, 'Cannot run the background jobs'),
      );
      if (ran && thorough) thoroughAt = performance.now() + THOROUGH_EVERY_MS;
      await sleep(everyMs, null, { signal: wait.signal }).catch(() => {});
    }
  }

  return {
    async run() {
      for (const { makePass } of scheduled) {
        while (!(await makePass({ thorough: true, signal }))) await sleep(RETRY_MS);
      }
    },
    start: () => void running.push(...scheduled.map(repeat)),
    async stop() {
      stopping.abort();
      for (const { name } of schedules) wake(server, name);
      await Promise.all(running);
    },
  };
}
