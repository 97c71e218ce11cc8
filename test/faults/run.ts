import { setTimeout as sleep } from 'node:timers/promises';
import { BOOKLET } from '../../dev/turnkey/platform';
import { readBooks } from './books';
import { createRandom } from '../support/random';
import { check } from './check';
import { CLOCK_FAULTS, periodEnds } from './faults/clock';
import { DATABASE_FAULTS } from './faults/database';
import type { Fault, Scene } from './faults/fault';
import { FOLDER_FAULTS } from './faults/folder';
import { KILLS } from './faults/kills';
import { LOAD_FAULTS } from './faults/load';
import { RESULT_FAULTS } from './faults/results';
import type { Rig } from './rig/rig';
import { createStaff } from './staff';
import { Tally } from './tally';
import { tradingSteps } from './trading';
import { until } from './waiting';
import { windUp } from './wind-up';

export const SERVERS = 3;
export const MAX_MEGABYTES = 400;
const TURNKEY_EVERY_MS = 400;
const LULL_AFTER_MS = 8000;
const KILLS_PER_ROUND = 100;
const KILLS_PER_PERIOD = 200;
/** Kills and sales keep in step, to within this share of the plan. */
const LEEWAY = 0.05;
const MIDNIGHT = 'clock: midnight at the end of a period';

/** These strike one at a time, in rounds, while the kills go on beside them. */
const TROUBLES = {
  ...DATABASE_FAULTS,
  ...FOLDER_FAULTS,
  ...RESULT_FAULTS,
  ...LOAD_FAULTS,
  ...CLOCK_FAULTS,
};
const FAULTS: Record<string, Fault> = { ...KILLS, ...TROUBLES, [MIDNIGHT]: periodEnds };

/** The least that a run does. The seed fixes the order of the faults, but not the processes' timing. */
export interface Plan {
  kills: number;
  invoices: number;
  seed: number;
}

/** Repeats each step, side by side, until the work is done or one of them throws. */
async function repeatAll(steps: (() => Promise<unknown>)[], isDone: () => boolean) {
  const failures = new Set<string>();
  await Promise.all(
    steps.map(async (step) => {
      while (!isDone() && failures.size === 0) await step().catch((e) => failures.add(e.message));
    }),
  );
  return [...failures];
}

function* misbehaviour({ fleet: { seen }, client }: Rig, fired: Tally) {
  for (const [name, count] of fired) if (count === 0) yield `Never fired: ${name}`;
  for (const output of seen.crashes) yield `A server crashed: ${output}`;
  if (client.replies.has('500 server_error')) yield 'A server answered 500';
  if (seen.peakMegabytes > MAX_MEGABYTES) yield `A server took ${seen.peakMegabytes} MB`;
}

export function createRun(rig: Rig, plan: Plan) {
  const { fleet, turnkey } = rig;
  const staff = createStaff(rig, BOOKLET * Math.max(20, Math.ceil(plan.invoices / 1500)));
  const sceneFor = (user: string): Scene => ({
    ...rig,
    staff,
    // A stream for each user, so that timing cannot reorder their choices.
    random: createRandom(`${plan.seed} ${user}`),
  });
  const fired = new Tally(Object.keys(FAULTS).map((name) => [name, 0]));
  const [tried, seconds] = [new Tally(), new Tally()];
  const haveTried = (faults: object) => Object.keys(faults).every((name) => tried.has(name));
  const killShare = () => fleet.seen.kills / plan.kills;
  const salesShare = () => staff.journal.sales.length / plan.invoices;

  async function inject(name: string, scene: Scene) {
    const start = performance.now();
    if (await FAULTS[name](scene)) fired.add(name);
    tried.add(name);
    seconds.add(name, (performance.now() - start) / 1000);
  }

  /** Gives a step that injects the next of these faults. Each comes once in a shuffled round. */
  function inRounds(faults: Record<string, Fault>, scene: Scene) {
    const round: string[] = [];
    return () => {
      if (round.length === 0) round.push(...scene.random.shuffled(Object.keys(faults)));
      return inject(round.pop(), scene);
    };
  }

  const nextKill = inRounds(KILLS, sceneFor('kills'));
  async function kill() {
    const isDue = killShare() < Math.min(1, salesShare() + LEEWAY) || !haveTried(KILLS);
    await (isDue && fleet.listening().length >= SERVERS - 1 ? nextKill() : sleep(20));
  }

  const nextTrouble = inRounds(TROUBLES, sceneFor('troubles'));
  let troubleBegan = 0;
  async function trouble() {
    troubleBegan = performance.now();
    const midnights = Math.ceil(plan.kills / KILLS_PER_PERIOD);
    const due = Math.min(midnights, Math.floor(salesShare() * (midnights + 1)));
    const rounds = Math.min(...Object.keys(TROUBLES).map((name) => tried.of(name)));
    if (tried.of(MIDNIGHT) < due) await inject(MIDNIGHT, sceneFor('midnight'));
    else if (rounds <= fleet.seen.kills / KILLS_PER_ROUND) await nextTrouble();
    else await sleep(500);
    // Here, where the folder is sure to be in its place.
    await turnkey.cleanUp();
  }

  // An alert comes and goes only when the servers have caught up, which at full load may be never.
  const isLull = () =>
    salesShare() > Math.min(1, killShare() + LEEWAY) ||
    performance.now() > troubleBegan + LULL_AFTER_MS;

  /** Trades under faults, winds up and checks. Gives all that went wrong. */
  async function finish() {
    await staff.restock();
    turnkey.start(TURNKEY_EVERY_MS);
    const failures = await repeatAll(
      [kill, trouble, ...tradingSteps(sceneFor('staff'), isLull)],
      () => killShare() >= 1 && salesShare() >= 1 && haveTried(FAULTS),
    );
    // A run that was cut short has requests without an answer, so its journal proves nothing.
    if (failures.length > 0) return failures;
    await until(() => fleet.listening().length === SERVERS);
    return [
      ...(await windUp(rig, staff.journal)),
      ...misbehaviour(rig, fired),
      ...check(staff.journal, await readBooks(rig.client.get), turnkey),
    ];
  }

  return { journal: staff.journal, fired, tried, seconds, finish };
}
