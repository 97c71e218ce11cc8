import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { OWN_REASONS } from '@einvoice/core/transmission/reasons';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { fileOf, markTaken, type StagedMessage } from '../../outbox/attempts';
import { lockMessages, type MessageRow } from '../../outbox/messages';
import { changeStates } from '../../outbox/states';
import { survey, type Place } from '../../turnkey/files';
import { attemptIdIn, checkFolder, unusableSources } from '../../turnkey/folders';
import { isInErrorFolder, watchErrors } from '../../turnkey/error-folders';
import { NO_REJECTION } from '../../turnkey/verdict';
import { BATCH_SIZE, type Pass, type Step } from '../loop/pass';
import { applyVerdicts } from './verdicts';

const VOID_WAS_LOST = { code: null, reason: OWN_REASONS.voidLost.en };

type Departed = StagedMessage & { place: Place };

const onOffer = (db: Knex): Knex.QueryBuilder =>
  db('messages').where({ state: 'pending' }).whereNotNull('attemptId');

async function recordDepartures(context: Context, departed: Departed[]): Promise<void> {
  const places = new Map<string | null, Place>(
    departed.map(({ attemptId, place }) => [attemptId, place]),
  );
  await transact(context.db, async (trx) => {
    const messages = await lockMessages(
      trx,
      departed.map(({ id }) => id),
    );
    // A void may have begun since the folders were listed. It then finds the file's place itself.
    const foundIn = (place: Place): MessageRow[] =>
      messages.filter(
        ({ state, withdrawing, attemptId }) =>
          state === 'pending' && !withdrawing && places.get(attemptId) === place,
      );
    await changeStates(
      context,
      trx,
      foundIn('withdrawn').map((message) => ({ message, to: 'failed', fault: VOID_WAS_LOST })),
    );
    await markTaken(context, trx, foundIn('taken'));
  });
}

/** Lists the folders, and gives a function that records which files had left by then. */
async function surveyOffers(
  context: Context,
  { thorough, signal }: Pass,
): Promise<(() => Promise<void>) | null> {
  const { db, settings, installation } = context;
  // Names are committed in this order, so every file up to the last was staged before the listing.
  const { last } = await onOffer(db).max({ last: 'stagingOrder' }).first();
  if (last === null) return null;
  await checkFolder(settings, installation);
  const unusable = await unusableSources(settings.turnkey.dir);
  const placeOf = await survey(
    settings.turnkey.dir,
    MESSAGE_TYPES.filter((type) => !unusable.has(type)),
  );

  return async () => {
    let after = 0;
    while (after < last && !signal.aborted) {
      const messages: (StagedMessage & { stagingOrder: number })[] = await onOffer(db)
        .whereBetween('stagingOrder', [after + 1, last])
        .orderBy('stagingOrder')
        .limit(BATCH_SIZE)
        .select('id', 'type', 'reference', 'attemptId', 'stagingOrder');
      const departed: Departed[] = [];
      for (const message of messages.filter(({ type }) => !unusable.has(type))) {
        const place = await placeOf(fileOf(message));
        if (place !== 'ours') departed.push({ ...message, place });
      }
      // Turnkey takes the oldest files first, so if none of these has left, no later one has.
      if (departed.length > 0) await recordDepartures(context, departed);
      else if (!thorough) return;
      after = messages.at(-1)?.stagingOrder ?? last;
    }
  };
}

/** Finds the files that have left SRC: failed if they lie in an ERR folder, and otherwise taken. */
export function createPickupTracker(context: Context): Step {
  const errors = watchErrors(context.settings.turnkey.dir);

  async function recordRefusals(paths: string[]): Promise<void> {
    const ids = paths.filter(isInErrorFolder).flatMap((path) => attemptIdIn(path) ?? []);
    await applyVerdicts(
      context,
      ids.map((attemptId) => ({ attemptId, outcome: 'refused', batch: null, ...NO_REJECTION })),
    );
  }

  return async (pass) => {
    // ERR is read between the listing and its recording, so that a refused file never shows as taken.
    const recordPickups = await surveyOffers(context, pass);
    await errors.scan(recordRefusals, pass.signal).finally(recordPickups);
  };
}
