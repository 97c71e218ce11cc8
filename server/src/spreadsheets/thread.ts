import { extname } from 'node:path';
import type { MessagePort } from 'node:worker_threads';
import { invalidInput } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Outcome } from './outcome';
import { badFile } from './sheet';

interface Limits {
  heapMegabytes: number;
  seconds: number;
}

interface Options {
  /** Ends the work, which then fails for this signal's reason. */
  stop?: AbortSignal;
  transferList?: MessagePort[];
}

/**
 * Runs a worker that lies beside a module, in source and bundle alike. It has limits of its own,
 * since a small file can describe a great deal, and whatever ends it is a refusal of the file.
 */
export function limitedThread<Task, Result>(
  name: string,
  beside: string,
  { heapMegabytes, seconds }: Limits,
): (task: Task, options?: Options) => Promise<Result> {
  const inTurn = pLimit(1);
  async function run(task: Task, { stop, transferList }: Options = {}): Promise<Result> {
    const thread = new Piscina<Task, Outcome<Result>>({
      filename: new URL(name + extname(beside), beside).href,
      minThreads: 0,
      maxThreads: 1,
      resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: heapMegabytes },
    });
    const late = AbortSignal.timeout(seconds * 1000);
    const outcome = await thread
      .run(task, { transferList, signal: stop ? AbortSignal.any([stop, late]) : late })
      .catch((error: NodeJS.ErrnoException) => {
        stop?.throwIfAborted();
        throw badFile(
          late.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'too_heavy' : 'unreadable',
        );
      })
      // Its memory is given back before the next step takes more.
      .finally(() => thread.destroy());
    if ('errors' in outcome) throw invalidInput(outcome.errors);
    return outcome.result;
  }
  return (task, options) => inTurn(run, task, options);
}
