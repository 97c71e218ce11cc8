import { setTimeout as sleep } from 'node:timers/promises';
import { BOOKLET } from '../../dev/turnkey/platform';
import { createRandom } from '../support/random';
import { readBooks } from './check/books';
import { check } from './check/check';
import { createStaff } from './clients/staff';
import { tradingSteps } from './clients/trading';
import { periodEnds } from './faults/clock';
import { DATABASE_SILENCES } from './faults/database';
import type { Fault, Scene } from './faults/fault';
import { lanesOf, type Plan } from './faults/plan';
import { SERVERS, type Chain } from './rig/chain';
import { Tally } from './tally';
import { until } from './waiting';
import { windUp } from './wind-up';

export const MAX_MEGABYTES = 400;
const LULL_AFTER_MS = 8000;
const KILLS_PER_ROUND = 100;
const KILLS_PER_PERIOD = 200;
/** Kills and sales keep in step, to within this share of the plan. */
const LEEWAY = 0.05;
const MIDNIGHT = 'clock: midnight at the end of a period';
const SERVER_ERRORS = ['500 server_error', 'ECPay RtnCode 9100500', 'ECPay TransCode 500'];

/** Repeats each step, side by side, until the work is done or any step has failed. */
const repeatAll = (
  steps: (() => Promise<unknown>)[],
  failures: Set<string>,
  isDone: () => boolean,
) =>
  Promise.all(
    steps.map(async (step) => {
      while (!isDone() && failures.size === 0) await step().catch((e) => failures.add(e.stack));
    }),
  );

function* misbehaviour({ fleet: { seen }, client }: Chain, fired: Tally) {
  for (const [name, count] of fired) if (count === 0) yield `Never fired: ${name}`;
  for (const output of seen.crashes) yield `A server crashed: ${output}`;
  for (const reply of SERVER_ERRORS)
    if (client.replies.has(reply)) yield `A server answered ${reply}`;
  if (seen.peakMegabytes > MAX_MEGABYTES) yield `A server took ${seen.peakMegabytes} MB`;
}

export function createRun(chain: Chain, plan: Plan) {
  const { fleet, turnkey, turnkeyDatabase, receivers, client, sellers, db } = chain;
  const staff = createStaff(chain, BOOKLET * Math.max(60, Math.ceil(plan.invoices / 1500)));
  const sceneFor = (user: string): Scene => ({
    ...chain,
    staff,
    // A stream for each user, so that timing cannot reorder their choices.
    random: createRandom(`${plan.seed} ${user}`),
  });
  const lanes = lanesOf(plan);
  const faults: Record<string, Fault> = Object.assign({}, ...Object.values(lanes));
  faults[MIDNIGHT] = periodEnds;
  const fired = new Tally(Object.keys(faults).map((name) => [name, 0]));
  const [tried, seconds] = [new Tally(), new Tally()];
  /** The faults under way, and when each began. */
  const striking = new Map<string, number>();
  const haveTried = (some: object) => Object.keys(some).every((name) => tried.has(name));
  const killShare = () => fleet.seen.kills / plan.kills;
  const salesShare = () => staff.journal.sales.length / plan.invoices;

  async function inject(name: string, scene: Scene) {
    striking.set(name, performance.now());
    if (await faults[name](scene)) fired.add(name);
    tried.add(name);
    seconds.add(name, (performance.now() - striking.get(name)) / 1000);
    striking.delete(name);
  }

  /** Gives a step that injects the lane's next fault when it is due. Each comes once in a shuffled round. */
  function inRounds(lane: keyof typeof lanes, isDue: (rounds: number) => boolean) {
    const [names, scene] = [Object.keys(lanes[lane]), sceneFor(lane)];
    const round: string[] = [];
    return () => {
      // The servers must get over a silence by themselves, without a kill or a cut.
      const isTruce = [...striking.keys()].some((name) => name in DATABASE_SILENCES);
      if (isTruce || !isDue(Math.min(...names.map((name) => tried.of(name))))) return sleep(50);
      if (round.length === 0) round.push(...scene.random.shuffled(names));
      return inject(round.pop(), scene);
    };
  }

  const isKillDue = (rounds: number) =>
    (rounds === 0 || killShare() < Math.min(1, salesShare() + LEEWAY)) &&
    fleet.listening().length >= SERVERS - 1;
  const isRoundDue = (rounds: number) => rounds <= fleet.seen.kills / KILLS_PER_ROUND;

  const nextOnPremises = inRounds('premises', isRoundDue);
  async function troublePremises() {
    const midnights = Math.ceil(plan.kills / KILLS_PER_PERIOD);
    const due = Math.min(midnights, Math.floor(salesShare() * (midnights + 1)));
    await (tried.of(MIDNIGHT) < due ? inject(MIDNIGHT, sceneFor('midnight')) : nextOnPremises());
    // Here, where the folder is sure to be in its place.
    await turnkey.cleanUp();
  }

  // An alert comes and goes only when the servers have caught up, which at full load may be never.
  const isLull = () =>
    salesShare() > Math.min(1, killShare() + LEEWAY) ||
    [...striking].some(
      ([name, began]) => name in lanes.premises && performance.now() > began + LULL_AFTER_MS,
    );

  /** Trades under faults, winds up and checks. Gives all that went wrong. */
  async function finish(onStage: (stage: string) => void = () => {}) {
    await staff.restock();
    const faultSteps = [
      inRounds('kills', isKillDue),
      troublePremises,
      inRounds('database', isRoundDue),
      inRounds('turnkeyDatabase', isRoundDue),
      inRounds('receivers', isRoundDue),
    ];
    const otherSteps = [
      ...tradingSteps(sceneFor('staff'), isLull),
      () => sleep(500).then(() => turnkeyDatabase.cleanUp(turnkey.log.length)),
    ];
    const failures = new Set<string>();
    const isEnough = () => killShare() >= 1 && salesShare() >= 1 && haveTried(faults);
    await Promise.all([
      repeatAll(faultSteps, failures, isEnough),
      // A fault that is under way needs trade to strike.
      repeatAll(otherSteps, failures, () => isEnough() && striking.size === 0),
    ]);
    // A run that was cut short has requests without an answer, so its journal proves nothing.
    if (failures.size > 0) return [...failures];

    onStage('winding up');
    await until(() => fleet.listening().length === SERVERS);
    const left = await Array.fromAsync(windUp(chain, staff.journal));
    onStage('checking');
    const problems = await check(staff.journal, {
      turnkey,
      db,
      books: readBooks(sellers, (seller) => client.each('invoices', seller)),
      webhooks: await receivers.ask('taken', 'webhooks'),
      mail: await receivers.ask('taken', 'mail'),
    });
    return [...left, ...misbehaviour(chain, fired), ...problems];
  }

  return { staff, fired, tried, seconds, striking, finish };
}

export type Run = ReturnType<typeof createRun>;
