import { sum } from '@einvoice/core/money';
import { megabytes } from './progress';
import type { Chain } from './rig/chain';
import type { Run } from './run';
import { Tally } from './tally';

type Rows = Iterable<[string, number | string]>;

function show(title: string, rows: Rows) {
  console.log(`\n${title}`);
  for (const [name, count] of rows) console.log(`${count}`.padStart(12), name);
}

function countBy<Item>(items: readonly Item[], nameOf: (item: Item) => string) {
  const tally = new Tally();
  for (const item of items) tally.add(nameOf(item));
  return [...tally].sort();
}

export function showDetails({ client, fleet, turnkey }: Chain, { fired, tried, seconds }: Run) {
  show(
    'Faults seen to strike, of those tried',
    [...fired].map(([name, count]) => [
      `${name} (${Math.round(seconds.of(name))} s)`,
      `${count} of ${tried.of(name)}`,
    ]),
  );
  show('Replies', [...client.replies].sort());
  show("Errors in the servers' logs", [...fleet.seen.errors].sort());
  show(
    'Files that Turnkey collected',
    countBy(turnkey.log, ({ type, verdict }) => `${type} ${verdict}`),
  );
}

/** The faults that struck, by the words that their names start with. */
const faultRows = (fired: Tally): Rows =>
  [...Map.groupBy(fired, ([name]) => name.split(':')[0])]
    .filter(([kind]) => !kind.startsWith('kill'))
    .map(([kind, some]) => [`Faults: ${kind}`, sum(some.map(([, count]) => count))]);

const UPKEEP = `select pg_database_size(current_database()) as bytes,
  sum(autovacuum_count) as vacuums from pg_stat_user_tables`;

/** A table in Markdown, for the manual. */
export async function showSummary(chain: Chain, { staff, fired }: Run) {
  const { fleet, turnkey, receivers, sellers, db } = chain;
  const { sales, tracks } = staff.journal;
  const { webhooks, mail } = await receivers.ask('counts');
  const [{ bytes, vacuums }] = await db.raw(UPKEEP);
  const withdrawn = sales.filter((sale) => sale.withdrawn);
  const endOf = ({ number }) => turnkey.ledger.find(number)?.state ?? 'missing';
  const rows: Rows = [
    ['Invoices', sales.length],
    ...countBy(sales, ({ via }) => `Invoices by ${via}`),
    ...countBy(sales, ({ seller }) => `Invoices of ${seller.taxId}`),
    ['Hand-overs of booklets', tracks.filter(({ seller }) => seller !== sellers[0]).length],
    ...[...staff.done].sort(),
    ...countBy(withdrawn, (sale) => `Withdrawn invoices that the platform has as ${endOf(sale)}`),
    ['Messages to the platform', turnkey.log.length],
    ['Webhooks', webhooks.notices],
    ['Webhooks repeated under the same id', webhooks.repeats],
    ['Mails', mail.notices],
    ['Mails repeated under the same id', mail.repeats],
    ['kill -9', fleet.seen.kills],
    ...faultRows(fired),
    ['Tables vacuumed by autovacuum', vacuums],
    ['Database, in MB', megabytes(bytes)],
    ['Most memory in one server, in MB', fleet.seen.peakMegabytes],
    ['Minutes', Math.round(process.uptime() / 60)],
  ];
  console.log('\n| What | Count |\n| --- | --- |');
  for (const [name, count] of rows) console.log(`| ${name} | ${count.toLocaleString('en')} |`);
}

const SHOWN_OF_A_KIND = 10;

/** A few of each kind, so that a flood of one hides no other. */
export function showProblems(problems: string[]) {
  const kindOf = (problem: string) => problem.split(':')[0].replace(/\S*\d\S*/g, '');
  for (const some of Map.groupBy(problems, kindOf).values()) {
    console.log(['', ...some.slice(0, SHOWN_OF_A_KIND)].join('\n'));
    if (some.length > SHOWN_OF_A_KIND) console.log(`… and ${some.length - SHOWN_OF_A_KIND} more`);
  }
}
