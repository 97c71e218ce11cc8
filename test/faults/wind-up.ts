import { closesAt } from '@einvoice/core/deadline';
import type { Journal } from './journal';
import type { Rig } from './rig/rig';
import { until } from './waiting';

const POLL_MS = 250;

/** Waits for as long as the number of messages on their way keeps changing. Gives what is left. */
async function drain({ client }: Rig) {
  for (;;) {
    const left = await client.countInFlight();
    const hasMoved = async () => (await client.countInFlight()) !== left;
    if (left === 0 || !(await until(hasMoved, POLL_MS))) return left;
  }
}

/** Lets the servers finish, and close every period, with nobody's help. Says what they left. */
export async function windUp(rig: Rig, { tracks }: Journal) {
  // Before the clock moves, or the night's summary would make up for a lost verdict.
  const left = await drain(rig);
  const problems = left > 0 ? [`The servers never settled ${left} messages`] : [];

  const periods = [...new Set(tracks.map(({ period }) => period))].sort();
  rig.setTime(closesAt(periods.at(-1)));
  // As if the servers had run all those weeks, or they would doubt the date.
  await rig.store.installation.trustTime(rig.clock());
  for (const period of periods) {
    const isDone = async () => (await rig.client.get(`periods/${period}`)).accountedFor;
    if (!(await until(isDone, POLL_MS))) problems.push(`The servers never accounted for ${period}`);
  }
  return problems;
}
