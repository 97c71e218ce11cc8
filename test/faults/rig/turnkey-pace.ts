import { setTimeout as sleep } from 'node:timers/promises';
import { until } from '../waiting';
import type { Rig } from './rig';

const RESULTS = 'ProcessResult/';
const EVERY_MS = 400;
const MAX_UNREAD = 2;
const MAX_WAIT_MS = 5000;

/**
 * Runs Turnkey's passes until it is disposed of. Each brings a result file for every sender and type,
 * and far more often than a real Turnkey's. So on a slow machine, it waits for the servers to read them.
 */
export function keepTurnkeyRunning({ turnkey, folders, db }: Rig) {
  const delivered = new Set<string>();
  const unpack = folders.unpack.bind(folders);
  folders.unpack = (file) => {
    unpack(file);
    // The servers do not read all of the other files.
    if (file.path.startsWith(RESULTS)) delivered.add(file.path);
  };
  let isRunning = true;

  async function isTimeForMore() {
    const [{ count: read }] = await db('resultFiles')
      .where('path', 'like', `%/${RESULTS}%`)
      .count();
    return !isRunning || delivered.size - read <= MAX_UNREAD;
  }

  async function run() {
    while (isRunning) {
      await sleep(EVERY_MS);
      await until(isTimeForMore, 200, MAX_WAIT_MS);
      await turnkey.run().catch((error) => console.error('The stand-in Turnkey failed:', error));
    }
  }

  const running = run();
  return {
    async [Symbol.asyncDispose]() {
      isRunning = false;
      await running;
    },
  };
}
