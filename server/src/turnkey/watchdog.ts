import { isMainThread } from 'node:worker_threads';
import pLimit from 'p-limit';

// Turnkey's folder is often a network share, and a call on a share that has gone away may never
// return. Each such call holds one of the four threads that Node has for all files, and every sale
// needs one of them for STATE_DIR. So all calls on the folder pass through here. The main thread
// makes one at a time and the hand-off's worker two, which always leaves a thread for the sales.

const HUNG_AFTER_SECONDS = 10;

const threads = pLimit(isMainThread ? 1 : 2);
const waiting = new Set<(error: Error) => void>();
let hung = false;

// Worded as the file system's own errors are, so that it is handled like them.
const timeout = (): Error =>
  new Error(`ETIMEDOUT: it has not answered for ${HUNG_AFTER_SECONDS} seconds`);

// Node waits for its file threads before it exits, so only a signal ends a process with a hung one.
const die = (): boolean => process.kill(process.pid, 'SIGKILL');

function giveUp(): void {
  hung = true;
  process.once('exit', die);
  for (const reject of waiting) reject(timeout());
}

async function timed<Result>(call: () => Promise<Result>): Promise<Result> {
  const timer = setTimeout(giveUp, HUNG_AFTER_SECONDS * 1000);
  try {
    return await call();
  } finally {
    clearTimeout(timer);
    hung = false;
    process.off('exit', die);
  }
}

/** Queues the call, and makes it even if that is after a hang and nobody waits any more. */
export function eventually<Result>(call: () => Promise<Result>): Promise<Result> {
  // No request waits for the worker, so it can wait for as long as the folder takes.
  if (!isMainThread) return threads(call);
  const { promise, resolve, reject } = Promise.withResolvers<Result>();
  if (hung) reject(timeout());
  waiting.add(reject);
  threads(timed<Result>, call).then(resolve, reject);
  return promise.finally(() => waiting.delete(reject));
}

/** Makes one call on Turnkey's folder. It fails if it hangs, or while an earlier one still does. */
export const watched = <Result>(call: () => Promise<Result>): Promise<Result> =>
  hung ? Promise.reject(timeout()) : eventually(call);
