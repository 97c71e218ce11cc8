import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 60_000;

/** The first truthy answer, or null if none comes in time. */
export async function until<Answer>(ask: () => Answer | Promise<Answer>, everyMs = 10) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(everyMs);
  }
  return null;
}
