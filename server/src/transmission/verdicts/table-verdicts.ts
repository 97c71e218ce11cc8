import { DAY, HOUR, later } from '@einvoice/core/time';
import { forSeller, type Context, type ServerContext } from '../../context';
import { fileOf } from '../../outbox/attempts';
import { eachInTurn, type Pass } from '../../scheduler/job';
import type { StagedFilter, StagedMessage } from '../../store/messages/in-transit';
import type { TurnkeyTables } from '../../turnkey/tables';
import { sendersOf } from '../senders';
import { withoutOthersReports } from './reports/taking';
import { applyVerdicts } from './verdicts';

// Turnkey's tables may have no index that helps us, so each question may read them whole.
// The first is asked at every poll, and the larger ones only while there is news.
const ASKED_FIRST = 5000;
const ASKED_LATER = 25_000;

/** A seller's next messages, in the order of staging. */
interface Page {
  context: Context;
  messages: StagedMessage[];
}

/** Asks about all sellers at once, the oldest first. It goes on for as long as a seller has news. */
async function askAbout(
  sellers: Context[],
  tables: TurnkeyTables,
  filter: StagedFilter,
  pass: Pass,
): Promise<void> {
  const failures: unknown[] = [];
  let asked: Page[] = sellers.map((context) => ({ context, messages: [] }));
  for (let size = ASKED_FIRST; !pass.signal.aborted; size = ASKED_LATER) {
    const limit = Math.ceil(size / asked.length);
    const next = await Array.fromAsync(asked, async ({ context, messages }) => {
      const after = messages.at(-1)?.stagingOrder ?? 0;
      return { context, messages: await context.store.inTransit.stagedAfter(after, filter, limit) };
    });
    const pages = next.filter(({ messages }) => messages.length > 0);
    if (pages.length === 0) break;
    const oldest = pages
      .flatMap(({ messages }) => messages.map(({ createdAt }) => createdAt))
      .reduce((one, other) => (one < other ? one : other));
    const answers = await tables.verdictsOn(
      pages.map(({ context, messages }) => ({
        senders: sendersOf(context),
        files: messages.map(fileOf),
      })),
      later(oldest, -DAY),
    );
    asked = [];
    for (const [index, page] of pages.entries()) {
      try {
        const verdicts = await withoutOthersReports(page.context, answers[index] ?? []);
        if ((await applyVerdicts(page.context, verdicts)) > 0 || pass.thorough) asked.push(page);
      } catch (error) {
        failures.push(error);
      }
    }
  }
  if (failures.length > 0) throw failures[0];
}

/** Takes verdicts and local reasons from Turnkey's database. */
export async function readTables(
  server: ServerContext,
  tables: TurnkeyTables,
  pass: Pass,
): Promise<void> {
  await tables.check();
  // A failure may be explained or reversed later, and Turnkey may have read a withdrawn file.
  const inDoubtSince = later(server.clock(), pass.thorough ? -7 * DAY : -HOUR);
  const busy = await server.store.allSellers.busy.awaitingVerdicts(inDoubtSince);
  const sellers = busy.map((seller) => forSeller(server, seller));
  const uncollected: StagedFilter[] = pass.thorough ? [{ state: 'pending' }] : [];
  await eachInTurn<StagedFilter>([{ state: 'taken' }, ...uncollected, { inDoubtSince }], (filter) =>
    askAbout(sellers, tables, filter, pass),
  );
}
