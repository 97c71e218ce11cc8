import { parseArgs } from 'node:util';
import { openRig } from './rig/rig';
import { createRun, SERVERS, type Plan } from './run';
import { Tally } from './tally';

const PROGRESS_EVERY_MS = 10_000;
const PROBLEMS_SHOWN = 30;

function readPlan(): Plan {
  const { values } = parseArgs({
    options: {
      kills: { type: 'string', default: '50' },
      invoices: { type: 'string', default: '30000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [kills, invoices, seed] = [values.kills, values.invoices, values.seed].map(Number);
  if (kills > 0 && invoices > 0 && seed >= 0) return { kills, invoices, seed };
  throw new Error('Usage: npm run faults -- --kills N --invoices N --seed N');
}

function show(title: string, rows: Iterable<[string, number | string]>) {
  console.log(`\n${title}`);
  for (const [name, count] of rows) console.log(`${count}`.padStart(12), name);
}

const plan = readPlan();
await using rig = await openRig(SERVERS);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => rig[Symbol.asyncDispose]().finally(() => process.exit(1)));
}
const { fleet, turnkey, client } = rig;
const { journal, fired, tried, seconds, finish } = createRun(rig, plan);

const showProgress = () =>
  console.log(
    `${Math.round(process.uptime())} s: ${journal.sales.length} invoices, ${fleet.seen.kills} kills, ` +
      `${turnkey.log.length} files collected, ${fleet.seen.peakMegabytes} MB at most in a server`,
  );
const progress = setInterval(showProgress, PROGRESS_EVERY_MS);
const problems = await finish().finally(() => clearInterval(progress));

const [collected, withdrawn] = [new Tally(), new Tally()];
for (const { type, verdict } of turnkey.log) collected.add(`${type} ${verdict}`);
for (const { number } of journal.sales.filter((sale) => sale.withdrawn)) {
  withdrawn.add(turnkey.ledger.find(number)?.state ?? 'missing');
}
show(
  'Faults seen to strike, of those tried',
  [...fired].map(([name, count]) => [
    `${name} (${Math.round(seconds.of(name))} s)`,
    `${count} of ${tried.of(name)}`,
  ]),
);
show('Replies', [...client.replies].sort());
show("Errors in the servers' logs", [...fleet.seen.errors].sort());
show('Files that Turnkey collected', [...collected].sort());
show('Withdrawn invoices, as the platform has them', withdrawn);
console.log();
showProgress();
console.log(problems.slice(0, PROBLEMS_SHOWN).join('\n'));
console.log(`Seed ${plan.seed}: ${problems.length} problems.`);
process.exitCode = problems.length > 0 ? 1 : 0;
