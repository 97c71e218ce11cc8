import { skipsAt } from '@einvoice/core/tracks/skips';
import { BOOKLET, rangeSize, within, type Allocation } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { Transaction } from '../store/store';
import { allOf, insertTrack } from './adding';
import { importedUnder } from './import-journal';
import { markOf, reaches, writeMark, type Mark } from './marks';

/** The part of a marked track that the database has no track for, if its highest number is there. */
async function missingTrack(trx: Transaction, mark: Mark): Promise<Allocation | null> {
  const { highestNo, ...range } = mark;
  for (const { startNo, endNo } of await trx.tracks.overlapping(range)) {
    if (endNo < highestNo) range.startNo = Math.max(range.startNo, endNo + 1);
    else if (startNo > highestNo) range.endNo = Math.min(range.endNo, startNo - 1);
    else return null;
  }
  return range;
}

async function recoverTrack(trx: Transaction, mark: Mark, now: Date): Promise<void> {
  const missing = await missingTrack(trx, mark);
  if (!missing) return;
  // A mark of one booklet may come from Turnkey's files, which do not say where its track ends.
  const source = rangeSize(mark) > BOOKLET ? 'typed' : 'recovered';
  await insertTrack(trx, { ...allOf(missing), source, state: 'active' }, now);
}

/** A track that a mark reaches: its own mark, and the numbers that it had yet to pass. */
interface Passage {
  mark: Mark;
  skipped: Allocation[];
}

export async function skipThrough(trx: Transaction, mark: Mark): Promise<Passage[]> {
  const passages: Passage[] = [];
  const { period, prefix } = mark;
  const tracks = await trx.tracks.lockPeriods([period]);
  for (const track of tracks.filter((each) => reaches(mark, each))) {
    const highestNo = Math.min(mark.highestNo, track.endNo);
    const lost = within([track], { startNo: track.nextNo, endNo: highestNo });
    await trx.lostNumbers.add(lost.map((range) => ({ trackId: track.id, ...range })));
    const passed = await trx.tracks.update(track, {
      nextNo: Math.max(track.nextNo, highestNo + 1),
      lastNo: Math.max(track.lastNo, highestNo),
      skips: skipsAt(track, track.nextNo, highestNo + 1),
      deleted: track.deleted && lost.length === 0,
    });
    const skipped = lost.map((range) => ({ period, prefix, ...range }));
    passages.push({ mark: markOf(passed, highestNo), skipped });
  }
  return passages;
}

/** How many drafts and imports were kept from going on by themselves. */
export type Paused = Record<'drafts' | 'imports', number>;

/** The lost invoices may be theirs, and the XML names no order by which to tell. */
async function pauseIssuing(trx: Transaction, now: Date): Promise<Paused> {
  const detail =
    'A backup was restored, and this may have been issued since. Look on the platform.';
  const doubt = { code: 'maybe_issued', detail } as const;
  return {
    drafts: await trx.drafts.pauseDue(now, doubt),
    imports: await trx.imports.stopAll(doubt),
  };
}

/** No import invoices these orders again, not even one that was previewed before the backup. */
async function noteLostOrders(
  context: Context,
  trx: Transaction,
  lost: Allocation[],
  standing: Set<string>,
): Promise<void> {
  for await (const orders of importedUnder(context, lost)) {
    await trx.lostOrders.add(
      orders.map((order) => ({ ...order, stands: standing.has(order.invoiceNumber) })),
    );
  }
  await trx.imports.previewAgain();
}

/**
 * Moves the tracks past their marks. The numbers passed are never drawn, nor reported as blank.
 * `standing` are those whose invoices are known to have been sent, and not voided.
 */
export async function skipLostNumbers(
  context: Context,
  marks: Mark[],
  standing: Set<string>,
): Promise<{ skipped: Allocation[]; paused: Paused | null }> {
  const { passages, ...outcome } = await context.store.transaction(async (trx) => {
    const made: Passage[] = [];
    for (const mark of marks) {
      await recoverTrack(trx, mark, context.clock());
      made.push(...(await skipThrough(trx, mark)));
    }
    const skipped = made.flatMap((passage) => passage.skipped);
    if (skipped.length === 0) return { passages: made, skipped, paused: null };
    await noteLostOrders(context, trx, skipped, standing);
    return { passages: made, skipped, paused: await pauseIssuing(trx, context.clock()) };
  });
  // STATE_DIR may have been lost, and it is what keeps a first free number from going back too far.
  for (const { mark } of passages) await writeMark(context, mark);
  return outcome;
}
