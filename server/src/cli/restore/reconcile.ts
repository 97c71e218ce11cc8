import { readFile } from 'node:fs/promises';
import { invoiceNumber, splitNumber } from '@einvoice/core/invoice-number';
import { periodOfMonth } from '@einvoice/core/period';
import { tidyCode } from '@einvoice/core/text';
import { wholeBooklets } from '@einvoice/core/tracks/ranges';
import { rangeSize, type Allocation } from '@einvoice/core/tracks/track';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import type { Context } from '../../context';
import { SetupError } from '../../settings';
import { skipLostNumbers, type Paused } from '../../tracks/lost-numbers';
import type { Mark } from '../../tracks/marks';
import { findMarksAhead } from '../../tracks/restore-guard';
import type { Holding } from '../../tracks/shares/holdings';
import { restoreShares } from '../../tracks/shares/restoring';
import { unusableSources } from '../../turnkey/folders';
import { findUnknownFiles, recoverFiles, type FoundFiles, type UnknownFile } from './unknown-files';

export interface Reconciliation {
  skipped: Allocation[];
  files: UnknownFile[];
  /** Skipped numbers of which Turnkey's folders hold no file. */
  untraced: string[];
  /** All that is known of the tracks that must be imported again. */
  booklets: Allocation[];
  paused: Paused | null;
  /** Booklets that had changed hands since the backup. */
  moved: Holding[];
}

/** The marks that Turnkey's files imply, for when STATE_DIR was lost or restored too. */
export async function marksIn(invoices: UnknownFile[]): Promise<Mark[]> {
  const marks = new Map<string, Mark>();
  for (const { reference, copy } of invoices) {
    const [, year, month] = /<InvoiceDate>(\d{4})(\d\d)/.exec(await readFile(copy, 'utf8')) ?? [];
    if (!year) continue;
    const period = periodOfMonth(Number(year), Number(month));
    const { prefix, serial: highestNo } = splitNumber(reference);
    // A file does not name its track, but the platform allocates only whole booklets.
    const booklet = wholeBooklets({ startNo: highestNo, endNo: highestNo });
    marks.set(period + prefix + booklet.startNo, { period, prefix, ...booklet, highestNo });
  }
  return [...marks.values()];
}

/** The mark for a number that the operator states, for when the whole machine was lost. */
async function markAt({ store }: Context, number: string): Promise<Mark> {
  const { prefix, serial: highestNo } = splitNumber(tidyCode(number));
  const tracks = await store.tracks.withPrefix(prefix);
  const track = tracks.find(({ startNo, endNo }) => startNo <= highestNo && highestNo <= endNo);
  if (!track) throw new SetupError(`No track holds ${number}. Import its track first.`);
  return { period: track.period, prefix, startNo: track.startNo, endNo: track.endNo, highestNo };
}

const numbersOf = (range: Allocation): string[] =>
  Array.from({ length: rangeSize(range) }, (_, index) =>
    invoiceNumber(range.prefix, range.startNo + index),
  );

/** The numbers of the invoices that went to Turnkey, and of which no void was written. */
function standingAmong(files: UnknownFile[]): Set<string> {
  const numbers = (some: UnknownFile[]): Set<string> =>
    new Set(some.map(({ reference }) => reference));
  const sent = files.filter(
    ({ type, fate }) => issuesInvoice(type) && fate === 'handed to Turnkey',
  );
  return numbers(sent).difference(numbers(files.filter(({ type }) => type === 'F0501')));
}

/** Brings a restored database past every number that was given out after its backup. */
export async function reconcile(
  context: Context,
  lastUsed: string[] = [],
  found?: FoundFiles,
): Promise<Reconciliation> {
  const cause = (await unusableSources(context.settings.turnkey.dir)).get('F0401');
  if (cause) {
    throw new SetupError(
      `Turnkey's folder is not usable (${cause.message}). Mount it, or check TURNKEY_DIR.`,
    );
  }
  const stated = await Promise.all(lastUsed.map((number) => markAt(context, number)));
  const files = await recoverFiles(context, found ?? (await findUnknownFiles(context)));
  const invoices = files.filter(({ type }) => issuesInvoice(type));
  const sold = await marksIn(invoices);
  const moved = await restoreShares(context, sold);
  const marks = [...(await findMarksAhead(context)), ...sold, ...stated];
  const { skipped, paused } = await skipLostNumbers(context, marks, standingAmong(files));
  const traced = new Set(invoices.map(({ reference }) => reference));
  return {
    skipped,
    paused,
    moved,
    files,
    untraced: skipped.flatMap(numbersOf).filter((number) => !traced.has(number)),
    booklets: await context.store.tracks.recovered(),
  };
}
