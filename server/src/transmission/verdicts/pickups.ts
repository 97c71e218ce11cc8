import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { OWN_REASONS } from '@einvoice/core/transmission/reasons';
import { forSeller, type Context, type ServerContext } from '../../context';
import { fileOf, markTaken } from '../../outbox/attempts';
import { changeStates } from '../../outbox/states';
import { eachInTurn, eachSeller, type Job, type Pass } from '../../scheduler/job';
import type { StagedMessage } from '../../store/messages/in-transit';
import type { MessageRow } from '../../store/messages/messages';
import { isInErrorFolder, watchErrors } from '../../turnkey/error-folders';
import { survey, type Place } from '../../turnkey/files';
import { attemptIdIn, checkFolder, unusableSources } from '../../turnkey/folders';
import { NO_REJECTION } from '../../turnkey/verdict';
import { CHUNK_SIZE } from '../chunks';
import { applyVerdicts } from './verdicts';

const VOID_WAS_LOST = { code: null, reason: OWN_REASONS.voidLost.en };

type Departed = StagedMessage & { place: Place };

async function recordDepartures(context: Context, departed: Departed[]): Promise<void> {
  const places = new Map<string | null, Place>(
    departed.map(({ attemptId, place }) => [attemptId, place]),
  );
  await context.store.transaction(async (trx) => {
    const messages = await trx.messages.lock(departed.map(({ id }) => id));
    // A void may have begun since the folders were listed. It then finds the file's place itself.
    const foundIn = (place: Place): MessageRow[] =>
      messages.filter(
        ({ state, withdrawing, attemptId }) =>
          state === 'pending' && !withdrawing && places.get(attemptId) === place,
      );
    await changeStates(
      context,
      trx,
      foundIn('withdrawn').map((message) => ({ message, to: 'failed', rejection: VOID_WAS_LOST })),
    );
    await markTaken(context, trx, foundIn('taken'));
  });
}

type PlaceOf = (message: StagedMessage) => Promise<Place>;

/** A file whose folder cannot be listed counts as still there. */
async function listFolders({ settings, installation }: ServerContext): Promise<PlaceOf> {
  await checkFolder(settings, installation);
  const unusable = await unusableSources(settings.turnkey.dir);
  const usable = MESSAGE_TYPES.filter((type) => !unusable.has(type));
  const placeOf = await survey(settings.turnkey.dir, usable);
  return async (message) => (unusable.has(message.type) ? 'ours' : placeOf(fileOf(message)));
}

/** `last` is the seller's last file on offer. Names are committed in order, so all before it are staged too. */
async function recordPickups(
  context: Context,
  last: number,
  placeOf: PlaceOf,
  pass: Pass,
): Promise<void> {
  let after = 0;
  while (after < last && !pass.signal.aborted) {
    const messages = await context.store.inTransit.stagedAfter(
      after,
      { state: 'pending' },
      CHUNK_SIZE,
    );
    const departed: Departed[] = [];
    // A later file is not in the listing, and would seem to have left.
    for (const message of messages.filter(({ stagingOrder }) => stagingOrder <= last)) {
      const place = await placeOf(message);
      if (place !== 'ours') departed.push({ ...message, place });
    }
    // Turnkey takes the oldest files first, so if none of these has left, no later one has.
    if (departed.length > 0) await recordDepartures(context, departed);
    else if (!pass.thorough) return;
    after = messages.at(-1)?.stagingOrder ?? last;
  }
}

async function recordRefusals(server: ServerContext, paths: string[]): Promise<void> {
  const ids = paths.filter(isInErrorFolder).flatMap((path) => attemptIdIn(path) ?? []);
  const refusal = { outcome: 'refused', batch: null, ...NO_REJECTION } as const;
  const verdicts = ids.map((attemptId) => ({ attemptId, ...refusal }));
  if (verdicts.length === 0) return;
  const sellers = await server.store.sellers.all();
  await eachSeller(
    server,
    sellers,
    async (context) => void (await applyVerdicts(context, verdicts)),
  );
}

/** Finds the files that have left SRC: failed if they lie in an ERR folder, and otherwise taken. */
export function createPickupTracker(server: ServerContext): Job {
  const errors = watchErrors(server.settings.turnkey.dir);

  return async (pass) => {
    const sellers = await server.store.allSellers.busy.offering();
    const placeOf = sellers.length > 0 && (await listFolders(server));
    try {
      // ERR is read between the listing and its recording, so that a refused file never shows as taken.
      await errors.scan((paths) => recordRefusals(server, paths), pass.signal);
    } finally {
      if (placeOf) {
        await eachInTurn(sellers, async ({ lastOnOffer, ...seller }) =>
          recordPickups(forSeller(server, seller), lastOnOffer, placeOf, pass),
        );
      }
    }
  };
}
