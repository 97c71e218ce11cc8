import { flushCompileCache } from 'node:module';
import { createServer } from '@einvoice/server/server';
import { readSettings } from '@einvoice/server/settings';
import { timeAt, type Conditions } from './conditions';
import { arm, tell } from './disk-traps';

let clockOffset: number;
let peak = 0;

function obey(conditions: Conditions) {
  clockOffset = conditions.clockOffset;
  arm(conditions.traps);
}

function tellNewPeak() {
  const megabytes = Math.round(process.memoryUsage.rss() / 2 ** 20);
  if (megabytes > peak) tell({ megabytes: (peak = megabytes) });
}

obey(JSON.parse(process.argv[2]));
process.on('message', obey);
process.on('disconnect', () => process.exit());

const settings = readSettings(process.env);
const { app } = await createServer({ settings, clock: () => timeAt(clockOffset) });
tell({ url: await app.listen({ host: '127.0.0.1', port: 0 }) });
setInterval(tellNewPeak, 50);
// Node would write the cache at exit, which a killed process never reaches.
flushCompileCache();
