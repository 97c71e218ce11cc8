import { invoiceNumber } from '@einvoice/core/invoice-number';
import { Refusal } from '@einvoice/core/refusal';
import { wholeBooklets } from '@einvoice/core/tracks/ranges';
import { nextBeforeSkips } from '@einvoice/core/tracks/skips';
import { overlaps } from '@einvoice/core/tracks/track';
import { forAllSellers, onePerServer, type Context, type ServerContext } from '../context';
import type { Tables } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { isFileError } from '../turnkey/fs-errors';
import { markOf, readMarks, writeMark, type Mark } from './marks';
import { holdingsInTheWay, writeHolding } from './shares/holdings';

/** The marks of numbers that were given out, and that the database does not know. */
export async function findMarksAhead(
  context: Context,
  store: Tables = context.store,
): Promise<Mark[]> {
  // A mark is written after its commit, so reading the marks first can raise no false alarm.
  const marks = await readMarks(context);
  const tracks = await store.tracks.of([...new Set(marks.map(({ period }) => period))]);
  const ahead = marks.filter(({ period, prefix, highestNo }) => {
    const highest = { period, prefix, startNo: highestNo, endNo: highestNo };
    return !tracks.some((track) => overlaps(track, highest) && track.nextNo > highestNo);
  });
  const others = await holdingsInTheWay(context, store);
  return [...ahead, ...others.map((holding) => ({ ...holding, highestNo: holding.startNo }))];
}

/** A restore turns all sellers back, so any one's marks show it. */
export async function isDatabaseBehind(server: ServerContext): Promise<boolean> {
  for (const context of await forAllSellers(server)) {
    if ((await findMarksAhead(context)).length > 0) return true;
  }
  return false;
}

/** Stops whatever could use or report a number twice after an old backup was restored. */
export async function refuseIfBehind(
  context: Context,
  store: Tables = context.store,
): Promise<void> {
  const [mark] = await findMarksAhead(context, store);
  if (!mark) return;
  throw new Refusal(
    'database_behind',
    `${invoiceNumber(mark.prefix, mark.highestNo)} was issued, but the database does not know it: ` +
      'an old backup was probably restored. Run the command "restore reconcile".',
  );
}

interface RestoreGuard {
  /** Call it just before drawing. */
  check(store: Tables): Promise<void>;
  /** Whether commits have followed the last check, and each other, too closely for a restore to fit in. */
  isCheckFresh(): boolean;
  /** Call it after the commit, before replying. */
  note(tracks: TrackRow[]): Promise<void>;
}

// No restore is quicker than this, so a burst of sales need not read the marks for each one.
const TRUSTED_MS = 100;

/** The present run of commits and checks, of any sellers, in which no gap was as long as that. */
const streakOf = onePerServer(() => ({ from: Infinity, until: -Infinity }));

export function createRestoreGuard(context: Context): RestoreGuard {
  const streak = streakOf(context);
  const noted = new Map<string, number>();
  let latest: TrackRow[] = [];
  let checkedAt = -Infinity;

  function refuseUnusable(error: Error): never {
    if (!isFileError(error)) throw error;
    checkedAt = -Infinity;
    context.log.error({ err: error }, 'Cannot use STATE_DIR');
    throw new Refusal('unavailable', 'The server cannot write to STATE_DIR.');
  }

  const isCheckFresh = (): boolean =>
    streak.from <= checkedAt && performance.now() - streak.until < TRUSTED_MS;

  function prolongStreak(): void {
    const now = performance.now();
    if (now - streak.until >= TRUSTED_MS) streak.from = now;
    streak.until = now;
  }

  async function note(tracks: TrackRow[]): Promise<void> {
    prolongStreak();
    latest = tracks;
    for (const track of tracks) {
      const nextNo = nextBeforeSkips(track);
      if (nextNo <= (noted.get(track.id) ?? track.firstNo)) continue;
      const booklet = wholeBooklets({ startNo: nextNo - 1, endNo: nextNo - 1 });
      if ((noted.get(track.id) ?? 0) <= booklet.startNo) {
        await writeHolding(context, context.seller.taxId, track, booklet.endNo).catch(
          refuseUnusable,
        );
      }
      await writeMark(context, markOf(track, nextNo - 1)).catch(refuseUnusable);
      noted.set(track.id, nextNo);
    }
  }

  async function check(store: Tables): Promise<void> {
    await refuseIfBehind(context, store).catch(refuseUnusable);
    // No new number is drawn while an earlier one has no mark.
    await note(latest);
    prolongStreak();
    checkedAt = streak.until;
  }

  return { check, isCheckFresh, note };
}
