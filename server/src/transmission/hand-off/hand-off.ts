import { extname } from 'node:path';
import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { Piscina } from 'piscina';
import type { ServerContext } from '../../context';
import { giveWayToSales } from '../../invoices/issuing/rush';
import { perSeller, type Pass } from '../../scheduler/job';
import type { ServerSettings } from '../../settings';
import { isDatabaseBehind } from '../../tracks/restore-guard';
import { checkFolder, unusableSources } from '../../turnkey/folders';
import { CHUNK_SIZE } from '../chunks';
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
  const { clock, settings, installation } = server;
  await checkFolder(settings, installation);
  // A restored database does not know what was sent after its backup. That has an alert of its own.
  if (await isDatabaseBehind(server)) return;

  const unusable = await unusableSources(settings.turnkey.dir);
  const types = MESSAGE_TYPES.filter((type) => !unusable.has(type));
  await recoverStaged(server, types);
  await perSeller(server, async ({ seller, store }) => {
    let more = await handOffChunk(server, { seller, types, size: TRICKLE, now: clock() });
    while (more && !pass.signal.aborted) {
      await giveWayToSales(server);
      more = await worker.run({ seller, types, size: CHUNK_SIZE, now: clock() });
    }
    // Any folder but that of every shop's invoices is a trouble only once a message needs it.
    for (const [type, error] of unusable) {
      if (type === 'F0401' || (await store.messages.hasPending(type))) throw error;
    }
  })(pass);
}
