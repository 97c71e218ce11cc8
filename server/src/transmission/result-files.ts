import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@einvoice/core/refusal';
import { DAY, later } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { importTracks } from '../tracks/import';
import type { AssignedRange } from '../turnkey/allocations';
import { checkFolder } from '../turnkey/folders';
import { ifMissing, isFileError } from '../turnkey/fs-errors';
import { mayBeResult, readInbound, watchInbound } from '../turnkey/inbound';
import { stampedAt } from '../turnkey/stamp';
import { Unreadable } from '../turnkey/xml';
import { noteStrayNumbers, recordResult } from './batch-results';
import { inBatches, type Step } from './pass';

interface ResultFile {
  /** Below Turnkey's folder. */
  path: string;
  version: string;
  problem: string | null;
  stuck: boolean;
}

/** Those of the last week. Whatever an older one left unsettled has long had an alert of its own. */
export const unreadableFiles = ({
  db,
  clock,
}: Context): Knex.QueryBuilder<ResultFile, ResultFile[]> =>
  db('resultFiles')
    .whereNotNull('problem')
    .where('readAt', '>', later(clock(), -7 * DAY))
    .orderBy('path');

/** One Turnkey may serve several sellers, and ours may have special-tax numbers for another system. */
async function importRanges(context: Context, ranges: AssignedRange[]): Promise<void> {
  const rows = ranges
    .map((range, index) => ({ ...range, row: index + 1 }))
    .filter(
      ({ sellerTaxId, invoiceType }) =>
        sellerTaxId === context.settings.seller.taxId && invoiceType !== 8,
    );
  await importTracks(context, rows, 'e0501');
}

/** `earlier` is what the last look found. Reading is harmless to repeat, so it is noted last. */
async function readFile(
  context: Context,
  path: string,
  signal: AbortSignal,
  earlier?: ResultFile,
): Promise<void> {
  const { db, clock, settings } = context;
  const stats = await stat(join(settings.turnkey.dir, path)).catch(ifMissing);
  // This fails if it is the whole folder that has gone. What came before the stamp was not for us.
  const since = await stampedAt(settings);
  if (!stats) return void (await db('resultFiles').where({ path }).delete());
  const isRecent = stats.mtime >= since;
  const noted = { path, version: `${stats.size} ${stats.mtimeMs}`, problem: null as string | null };
  const unchanged = noted.version === earlier?.version;
  if (
    unchanged &&
    !(earlier.problem && (!earlier.stuck || isFileError(new Error(earlier.problem))))
  )
    return;

  try {
    for await (const inbound of readInbound(join(settings.turnkey.dir, path))) {
      signal.throwIfAborted();
      if ('ranges' in inbound) {
        await importRanges(context, inbound.ranges);
      } else {
        await recordResult(context, inbound.result);
        if (isRecent) await noteStrayNumbers(context, inbound.result);
      }
    }
  } catch (error) {
    if (!(error instanceof Unreadable || error instanceof Refusal || isFileError(error as Error)))
      throw error;
    if (isRecent) noted.problem = (error as Error).message;
  }
  await db('resultFiles')
    .insert({ ...noted, stuck: unchanged, readAt: clock() })
    .onConflict('path')
    .merge(unchanged ? ['problem', 'stuck'] : undefined);
}

/** Reads Turnkey's new result files and allocations, and those again that could not be read. */
export function createResultReader(context: Context): Step {
  const { db, settings, installation } = context;
  const watcher = watchInbound(settings.turnkey.dir);

  async function readNew(paths: string[], signal: AbortSignal): Promise<void> {
    for (const batch of inBatches(paths.filter(mayBeResult))) {
      const known = new Set(
        await db('resultFiles').whereRaw('path = any (?)', [batch]).pluck('path'),
      );
      for (const path of batch) if (!known.has(path)) await readFile(context, path, signal);
    }
  }

  return async ({ signal }) => {
    await checkFolder(settings, installation);
    for (const file of await unreadableFiles(context))
      await readFile(context, file.path, signal, file);
    await watcher.scan((paths) => readNew(paths, signal), signal);
  };
}
