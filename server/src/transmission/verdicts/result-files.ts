import { stat } from 'node:fs/promises';
import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import { DAY, HOUR, later } from '@einvoice/core/time';
import type { Context } from '../../context';
import { importTracks } from '../../tracks/import';
import { isDatabaseBehind } from '../../tracks/restore-guard';
import type { AssignedRange } from '../../turnkey/inbox/allocations';
import { pathOnDisk } from '../../turnkey/file-names';
import { checkFolder } from '../../turnkey/folders';
import { ifMissing, isFileError } from '../../turnkey/fs-errors';
import { mayBeInbound, readInbound, watchInbound } from '../../turnkey/inbox/inbox';
import type { BatchResult } from '../../turnkey/inbox/results';
import { stampedAt } from '../../turnkey/stamp';
import { watched } from '../../turnkey/watchdog';
import { Unreadable } from '../../turnkey/inbox/unreadable';
import { BATCH_SIZE, inBatches, type Pass, type Step } from '../loop/pass';
import { noteStrayNumbers, recordCounts, recordResults, type CountedBatch } from './batch-results';

const SPECIAL_TAX = 8;

interface ResultFile {
  /** Below Turnkey's folder. */
  path: string;
  version: string;
  problem: string | null;
  stuck: boolean;
}

/** Whatever a file of more than a week ago left unsettled has long had an alert of its own. */
export const unreadableFiles = ({ db, clock }: Context, within = 7 * DAY): Promise<ResultFile[]> =>
  db('resultFiles')
    .whereNotNull('problem')
    .where('readAt', '>', later(clock(), -within))
    .orderBy('path');

/** One Turnkey may serve several sellers, and ours may have special-tax numbers for another system. */
async function importRanges(context: Context, ranges: AssignedRange[]): Promise<void> {
  const rows = ranges
    .map((range, index) => ({ ...range, row: index + 1 }))
    .filter(({ sellerTaxId }) => sellerTaxId === context.settings.seller.taxId)
    .filter(({ invoiceType }) => invoiceType !== SPECIAL_TAX);
  await importTracks(context, rows, 'e0501');
}

const isForOthers = ({ settings }: Context, taxIds: string[]): boolean =>
  taxIds.length > 0 && !taxIds.includes(settings.seller.taxId);

/** Another seller's counts and blank reports are not ours, but a head office may send our documents. */
const namedOnly = (result: BatchResult): BatchResult => ({
  ...result,
  verdicts: result.verdicts.filter(({ reference }) => reference),
});

/** `predatesUs`: it is from before we used the folder, so its unknown numbers are no surprise. */
async function recordContents(
  context: Context,
  path: string,
  predatesUs: boolean,
  { signal }: Pass,
): Promise<void> {
  const unrecorded: BatchResult[] = [];
  const counted: CountedBatch[] = [];
  for await (const inbound of readInbound(context.settings.turnkey.dir, path, signal)) {
    signal.throwIfAborted();
    if (inbound.kind === 'unknown') continue;
    if (inbound.kind === 'allocation') {
      await importRanges(context, inbound.ranges);
    } else if (isForOthers(context, inbound.taxIds)) {
      unrecorded.push(namedOnly(inbound.result));
    } else {
      const { batch, counts } = inbound.result;
      unrecorded.push(inbound.result);
      if (counts) counted.push({ batch, counts });
      await noteStrayNumbers(context, inbound.result, predatesUs);
    }
    if (sum(unrecorded.map(({ verdicts }) => verdicts.length || 1)) >= BATCH_SIZE) {
      await recordResults(context, unrecorded.splice(0));
    }
  }
  await recordResults(context, unrecorded);
  await recordCounts(context, counted);
}

/** What is wrong with the file. Any other error is not its fault, and it is simply read again. */
function problemOf(error: Error): string {
  if (error instanceof Unreadable || error instanceof Refusal || isFileError(error)) {
    return error.message;
  }
  throw error;
}

/** Reading is harmless to repeat, so a file is noted as read only afterwards. */
async function readResultFile(
  context: Context,
  path: string,
  pass: Pass,
  earlier?: ResultFile,
): Promise<void> {
  const { db, clock, settings } = context;
  const stats = await watched(() => stat(pathOnDisk(settings.turnkey.dir, path)));
  const version = `${stats.size} ${stats.mtimeMs}`;
  const stuck = version === earlier?.version;
  if (stuck && earlier.stuck && !pass.thorough) return;

  const predatesUs = stats.mtime < (await stampedAt(settings));
  const problem = await recordContents(context, path, predatesUs, pass).then(() => null, problemOf);
  await db('resultFiles')
    .insert({ path, version, problem: predatesUs ? null : problem, stuck, readAt: clock() })
    .onConflict('path')
    .merge(stuck ? ['problem', 'stuck'] : undefined);
}

/** Reads Turnkey's new result files and allocations, and those again that could not be read. */
export function createResultReader(context: Context): Step {
  const { db, settings, installation } = context;
  const watcher = watchInbound(settings.turnkey.dir);

  async function readNew(paths: string[], pass: Pass): Promise<void> {
    let failure: unknown;
    for (const batch of inBatches(paths.filter(mayBeInbound))) {
      const known = new Set(
        await db('resultFiles').whereRaw('path = any (?)', [batch]).pluck('path'),
      );
      for (const path of batch.filter((path) => !known.has(path))) {
        // A file that cannot even be looked at must not hold up those after it.
        await readResultFile(context, path, pass).catch((error) => {
          if (!isFileError(error)) throw error;
          failure ??= error;
        });
      }
    }
    if (failure) throw failure;
  }

  async function readAgain(file: ResultFile, pass: Pass): Promise<void> {
    const isGone = (await readResultFile(context, file.path, pass, file).catch(ifMissing)) === null;
    if (!isGone) return;
    // This fails if it is the whole folder that has gone.
    await checkFolder(settings, installation);
    await db('resultFiles').where({ path: file.path }).delete();
  }

  return async (pass) => {
    await checkFolder(settings, installation);
    // A file is read once, so it must wait until a restored database knows what was sent.
    if (await isDatabaseBehind(context)) return;
    for (const file of await unreadableFiles(context, pass.thorough ? undefined : HOUR)) {
      await readAgain(file, pass);
    }
    await watcher.scan((paths) => readNew(paths, pass), pass.signal);
  };
}
