import { DAY, HOUR, later } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import { fileOf, type StagedMessage } from '../../outbox/attempts';
import type { TurnkeyTables } from '../../turnkey/tables';
import type { Pass } from '../loop/pass';
import { applyVerdicts } from './verdicts';

// Turnkey's tables may have no index that helps us, so each question may read them whole.
// The first is asked at every poll, and the larger ones only while there is news.
const ASKED_FIRST = 5000;
const ASKED_LATER = 25_000;

type Asked = StagedMessage & { stagingOrder: number; createdAt: string };

/** Asks about the oldest first, and goes on for as long as there is news. */
async function askAbout(
  context: Context,
  tables: TurnkeyTables,
  query: Knex.QueryBuilder,
  pass: Pass,
): Promise<void> {
  let after = 0;
  while (!pass.signal.aborted) {
    const messages: Asked[] = await query
      .clone()
      .whereNotNull('attemptId')
      .where('stagingOrder', '>', after)
      .orderBy('stagingOrder')
      .limit(after === 0 ? ASKED_FIRST : ASKED_LATER)
      .select('id', 'type', 'reference', 'attemptId', 'stagingOrder', 'createdAt');
    const last = messages.at(-1);
    if (!last) return;
    const oldest = messages.reduce(
      (at, { createdAt }) => (createdAt < at ? createdAt : at),
      last.createdAt,
    );
    const verdicts = await tables.verdictsOn(
      context.settings.seller.taxId,
      messages.map(fileOf),
      later(oldest, -DAY),
    );
    if ((await applyVerdicts(context, verdicts)) === 0 && !pass.thorough) return;
    after = last.stagingOrder;
  }
}

/** Takes verdicts and local reasons from Turnkey's database. */
export async function readTables(
  context: Context,
  tables: TurnkeyTables,
  pass: Pass,
): Promise<void> {
  const { db, clock } = context;
  await tables.check();
  await askAbout(context, tables, db('messages').where({ state: 'taken' }), pass);
  if (pass.thorough) {
    await askAbout(context, tables, db('messages').where({ state: 'pending' }), pass);
  }

  // A failure may be explained or reversed later, and Turnkey may have read a withdrawn file.
  const inDoubt = db('messages')
    .whereRaw("(state in ('failed', 'withdrawn', 'abandoned') or settled_by is not null)")
    .where('updatedAt', '>', later(clock(), pass.thorough ? -7 * DAY : -HOUR));
  await askAbout(context, tables, inDoubt, pass);
}
