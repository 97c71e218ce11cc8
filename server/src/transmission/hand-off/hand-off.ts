import { extname } from 'node:path';
import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { Piscina } from 'piscina';
import type { ServerContext } from '../../context';
import type { Pass } from '../../scheduler/job';
import type { ServerSettings } from '../../settings';
import { isDatabaseBehind } from '../../tracks/restore-guard';
import { stagedNames } from '../../turnkey/files';
import { checkFolder, unusableSources } from '../../turnkey/folders';
import { CHUNK_SIZE } from '../chunks';
import { inRounds } from './rounds';
import { handOffChunk, recoverStaged, type HandOffCommand } from './staging';

/** So few are not worth a thread, and most shops never have more in one pass. */
const TRICKLE = 50;

// It lies beside this module, in source and bundle alike.
const WORKER = new URL(`backlog-worker${extname(import.meta.url)}`, import.meta.url);

type BacklogWorker = Piscina<HandOffCommand, boolean>;

/** A thread that comes and goes with a backlog, so that the main one is left to the sales. */
export const createBacklogWorker = (settings: ServerSettings): BacklogWorker =>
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
  server: ServerContext,
  worker: BacklogWorker,
  pass: Pass,
): Promise<void> {
  const { store, clock, settings, installation } = server;
  await checkFolder(settings, installation);
  const sellers = await store.allSellers.busy.sending();
  const hasLeftovers = (await stagedNames(settings.turnkey.dir)).length > 0;
  // A restored database does not know what was sent after its backup. That has an alert of its own.
  if ((sellers.length > 0 || hasLeftovers) && (await isDatabaseBehind(server))) return;

  const unusable = await unusableSources(settings.turnkey.dir);
  const types = MESSAGE_TYPES.filter((type) => !unusable.has(type));
  if (hasLeftovers) await recoverStaged(server, types);
  let isBacklog = false;
  await inRounds(server, sellers, pass, async ({ seller }) => {
    if (!isBacklog) {
      isBacklog = await handOffChunk(server, { seller, types, size: TRICKLE, now: clock() });
      return isBacklog;
    }
    return worker.run({ seller, types, size: CHUNK_SIZE, now: clock() });
  });
  // Any folder but that of every shop's invoices is a trouble only once a message needs it.
  for (const [type, error] of unusable) {
    if (type === 'F0401' || (await store.allSellers.messages.hasPending(type))) throw error;
  }
}
