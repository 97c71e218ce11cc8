import { setTimeout as sleep } from 'node:timers/promises';

/** Faults strike side by side, so one may have to wait until several others are over. */
export const PATIENCE_MS = 180_000;

/** The first truthy answer, or null if none comes in time. */
export async function until<Answer>(
  ask: () => Answer | Promise<Answer>,
  everyMs = 10,
  patienceMs = PATIENCE_MS,
) {
  const deadline = performance.now() + patienceMs;
  while (performance.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(everyMs);
  }
  return null;
}

const POLL_MS = 250;
/** A notice that has failed several times waits for minutes. */
const STANDSTILL_MS = 300_000;

/** Waits for as long as what is left keeps changing, however long that is. Gives what is left. */
export async function drain(countLeft: () => Promise<number>) {
  for (;;) {
    const left = await countLeft();
    const hasMoved = async () => (await sleep(POLL_MS).then(countLeft)) !== left;
    if (left <= 0 || !(await until(hasMoved, 0, STANDSTILL_MS))) return left;
  }
}
