import { parseArgs } from 'node:util';
import type { Plan } from './faults/plan';
import { describeProgress, freeGigabytes } from './progress';
import { openChain } from './rig/chain';
import { createRun } from './run';
import { showDetails, showProblems, showSummary } from './summary';

const PROGRESS_EVERY_MS = 10_000;
const SPARE_GIGABYTES = 2;

function readPlan(): Plan {
  const { values } = parseArgs({
    allowNegative: true,
    options: {
      kills: { type: 'string', default: '50' },
      invoices: { type: 'string', default: '30000' },
      seed: { type: 'string', default: '1' },
      silences: { type: 'boolean', default: true },
      only: { type: 'string', default: '.' },
    },
  });
  const [kills, invoices, seed] = [values.kills, values.invoices, values.seed].map(Number);
  if (kills > 0 && invoices > 0 && seed >= 0)
    return { ...values, kills, invoices, seed, only: new RegExp(values.only) };
  throw new Error(
    'Usage: npm run faults -- --kills N --invoices N --seed N [--no-silences] [--only PATTERN]',
  );
}

const plan = readPlan();
await using chain = await openChain();
const [{ autovacuum }] = await chain.db.raw('show autovacuum');
if (autovacuum !== 'on') throw new Error('Turn autovacuum on, as it is on a real server.');

function abandon(reason: string) {
  console.log(`Stopped: ${reason}`);
  clearInterval(progress);
  void chain[Symbol.asyncDispose]().finally(() => process.exit(1));
}
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, abandon);

const run = createRun(chain, plan);
const progress = setInterval(async () => {
  console.log(await describeProgress(chain, run));
  if (freeGigabytes() < SPARE_GIGABYTES) abandon('the disk is nearly full');
}, PROGRESS_EVERY_MS);
const problems = await run
  .finish((stage) => console.log(`${Math.round(process.uptime())} s: ${stage}`))
  .finally(() => clearInterval(progress));

showDetails(chain, run);
await showSummary(chain, run);
showProblems(problems);
console.log(`Seed ${plan.seed}: ${problems.length} problems.`);
process.exitCode = problems.length > 0 ? 1 : 0;
