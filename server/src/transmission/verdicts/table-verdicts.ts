import { DAY, HOUR, later } from '@einvoice/core/time';
import type { Context, ServerContext } from '../../context';
import { fileOf } from '../../outbox/attempts';
import { eachSeller, type Pass } from '../../scheduler/job';
import type { StagedFilter } from '../../store/messages/in-transit';
import type { TurnkeyTables } from '../../turnkey/tables';
import { sendersOf } from '../senders';
import { withoutOthersReports } from './reports/taking';
import { applyVerdicts } from './verdicts';

// Turnkey's tables may have no index that helps us, so each question may read them whole.
// The first is asked at every poll, and the larger ones only while there is news.
const ASKED_FIRST = 5000;
const ASKED_LATER = 25_000;

/** Asks about the oldest first, and goes on for as long as there is news. */
async function askAbout(
  context: Context,
  tables: TurnkeyTables,
  filter: StagedFilter,
  pass: Pass,
): Promise<void> {
  let after = 0;
  while (!pass.signal.aborted) {
    const limit = after === 0 ? ASKED_FIRST : ASKED_LATER;
    const messages = await context.store.inTransit.stagedAfter(after, filter, limit);
    const last = messages.at(-1);
    if (!last) return;
    const oldest = messages.reduce(
      (at, { createdAt }) => (createdAt < at ? createdAt : at),
      last.createdAt,
    );
    const verdicts = await tables.verdictsOn(
      sendersOf(context),
      messages.map(fileOf),
      later(oldest, -DAY),
    );
    if (
      (await applyVerdicts(context, await withoutOthersReports(context, verdicts))) === 0 &&
      !pass.thorough
    )
      return;
    after = last.stagingOrder;
  }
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
  const sellers = await server.store.allSellers.busy.awaitingVerdicts(inDoubtSince);
  await eachSeller(server, sellers, async (context) => {
    await askAbout(context, tables, { state: 'taken' }, pass);
    if (pass.thorough) await askAbout(context, tables, { state: 'pending' }, pass);
    await askAbout(context, tables, { inDoubtSince }, pass);
  });
}
