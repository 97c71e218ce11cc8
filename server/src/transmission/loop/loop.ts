import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@einvoice/core/time';
import pLimit from 'p-limit';
import type { Context, Job } from '../../context';
import { finishWithdrawals } from '../../outbox/withdrawal';
import { followClock } from '../../tracks/trusted-time';
import { openTurnkeyTables } from '../../turnkey/tables';
import { createBacklogWorker, handOff } from '../hand-off/hand-off';
import { createPickupTracker } from '../verdicts/pickups';
import { createResultReader } from '../verdicts/result-files';
import { readTables } from '../verdicts/table-verdicts';
import type { Pass, Step } from './pass';
import { notingTrouble, trial } from './troubles';
import { openTurns, type Turns } from './turns';

const THOROUGH_EVERY_MS = MINUTE;
const RETRY_TURN_MS = 20;

export interface Loop {
  /** One whole pass, after any that is under way. */
  run(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Steps that run one after another. False if another server was running them. */
type Lane = (pass: Pass) => Promise<boolean>;

function createLane({ log }: Context, turns: Turns, name: string, steps: Step[]): Lane {
  const oneAtATime = pLimit(1);
  async function work(pass: Pass): Promise<void> {
    for (const step of steps) {
      if (pass.signal.aborted) return;
      await step(pass).catch((err) => {
        if (!pass.signal.aborted) log.error({ err, lane: name }, 'A background step failed');
      });
    }
  }
  return (pass) => oneAtATime(() => turns.take(name, () => work(pass)));
}

/** The background work, in lanes, so that a long summary or a slow job never holds up the hand-off. */
export function createLoop(context: Context, jobs: Job[]): Loop {
  const { databaseUrl, turnkey } = context.settings;
  const turns = openTurns(databaseUrl);
  const worker = createBacklogWorker(context.settings);
  const tables = turnkey.databaseUrl ? openTurnkeyTables(turnkey.databaseUrl) : null;
  const withTurnkey = (steps: Record<string, Step>): Step[] =>
    Object.entries(steps).map(([name, step]) => notingTrouble(context, name, step));
  const send: Step = (pass) => handOff(context, worker, pass);

  const lanes = Object.entries({
    inbound: withTurnkey({
      withdrawals: () => finishWithdrawals(context),
      pickups: createPickupTracker(context),
      tables: async (pass) => {
        if (tables) await readTables(context, tables, pass);
      },
      // Last, since how far a file is believed depends on whether the tables could be read.
      results: createResultReader(context),
    }),
    jobs: [followClock, ...jobs].map((job) => async () => job(context)),
    outbound: [trial(context, 'handOff', send), notingTrouble(context, 'handOff', send)],
  }).map(([name, steps]) => createLane(context, turns, name, steps));

  const stopping = new AbortController();
  const { signal } = stopping;
  const running: Promise<void>[] = [];

  async function repeat(lane: Lane): Promise<void> {
    let thoroughAt = 0;
    while (!signal.aborted) {
      const thorough = performance.now() >= thoroughAt;
      const ran = await lane({ thorough, signal }).catch((err) =>
        context.log.error({ err }, 'Cannot take a turn'),
      );
      if (ran && thorough) thoroughAt = performance.now() + THOROUGH_EVERY_MS;
      await sleep(turnkey.pollMs, null, { signal }).catch(() => {});
    }
  }

  return {
    async run() {
      for (const lane of lanes) {
        while (!(await lane({ thorough: true, signal }))) await sleep(RETRY_TURN_MS);
      }
    },
    start: () => void running.push(...lanes.map(repeat)),
    async stop() {
      if (signal.aborted) return;
      stopping.abort();
      await Promise.all(running);
      await Promise.all([turns.close(), tables?.close(), worker.destroy()]);
    },
  };
}
