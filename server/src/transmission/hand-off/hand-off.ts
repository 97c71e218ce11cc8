import { extname } from 'node:path';
import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { Piscina } from 'piscina';
import type { Context } from '../../context';
import type { Settings } from '../../settings';
import { isDatabaseBehind } from '../../tracks/restore-guard';
import { checkFolder, unusableSources } from '../../turnkey/folders';
import { BATCH_SIZE, type Pass } from '../loop/pass';
import { handOffBatch, recoverStaged, type BatchOrder } from './staging';

/** So few are not worth a thread, and most shops never have more in one pass. */
const TRICKLE = 50;

// It lies beside this module, in source and bundle alike.
const WORKER = new URL(`backlog-worker${extname(import.meta.url)}`, import.meta.url);

type BacklogWorker = Piscina<BatchOrder, boolean>;

/** A thread that comes and goes with a backlog, so that the main one is left to the sales. */
export const createBacklogWorker = (settings: Settings): BacklogWorker =>
  new Piscina({
    filename: WORKER.href,
    workerData: settings,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5000,
    // Its event loop must turn between tasks, to notice a connection that is cut.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 192 },
  });

export async function handOff(
  context: Context,
  worker: BacklogWorker,
  { signal }: Pass,
): Promise<void> {
  const { db, clock, settings, installation } = context;
  await checkFolder(settings, installation);
  // A restored database does not know what was sent after its backup. That has an alert of its own.
  if (await isDatabaseBehind(context)) return;

  const unusable = await unusableSources(settings.turnkey.dir);
  const types = MESSAGE_TYPES.filter((type) => !unusable.has(type));
  await recoverStaged(context, types);
  let more = await handOffBatch(context, { types, size: TRICKLE, now: clock() });
  while (more && !signal.aborted) {
    more = await worker.run({ types, size: BATCH_SIZE, now: clock() });
  }

  // Any folder but the invoices' is a fault only once a message needs it.
  for (const [type, error] of unusable) {
    if (type === 'F0401' || (await db('messages').where({ state: 'pending', type }).first('id'))) {
      throw error;
    }
  }
}
