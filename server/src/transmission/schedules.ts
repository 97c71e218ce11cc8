import type { ServerContext } from '../context';
import { finishWithdrawals } from '../outbox/withdrawal';
import { eachSeller, type Job } from '../scheduler/job';
import type { Schedule } from '../scheduler/scheduler';
import { openTurnkeyTables } from '../turnkey/tables';
import { createBacklogWorker, handOff } from './hand-off/hand-off';
import { notingTrouble, probe } from './troubles';
import { createPickupTracker } from './verdicts/pickups';
import { createResultReader } from './verdicts/result-files';
import { readTables } from './verdicts/table-verdicts';

interface Transmission {
  inbound: Schedule;
  outbound: Schedule;
  close: () => Promise<unknown>;
}

/** The background work with Turnkey. It has two schedules, so that a long summary holds up no hand-off. */
export function openTransmission(server: ServerContext): Transmission {
  const { databaseUrl, pollMs: everyMs } = server.settings.turnkey;
  const worker = createBacklogWorker(server.settings);
  const tables = databaseUrl ? openTurnkeyTables(databaseUrl) : null;

  const receiving = Object.entries<Job>({
    withdrawals: async () =>
      eachSeller(server, await server.store.allSellers.busy.withdrawing(), finishWithdrawals),
    pickups: createPickupTracker(server),
    tables: async (pass) => {
      if (tables) await readTables(server, tables, pass);
    },
    // Last, since how far a file is believed depends on whether the tables could be read.
    results: createResultReader(server),
  }).map(([name, job]) => notingTrouble(server, name, job));
  const send: Job = (pass) => handOff(server, worker, pass);
  const sending = [probe(server, 'handOff', send), notingTrouble(server, 'handOff', send)];

  return {
    inbound: { name: 'inbound', everyMs, jobs: receiving },
    outbound: { name: 'outbound', everyMs, jobs: sending },
    close: () => Promise.all([tables?.close(), worker.destroy()]),
  };
}
