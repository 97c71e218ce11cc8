import { stat } from 'node:fs/promises';
import { Refusal } from '@einvoice/core/refusal';
import { HOUR, later } from '@einvoice/core/time';
import { forAllSellers, type ServerContext } from '../../context';
import type { Job, Pass } from '../../scheduler/job';
import type { ResultFile } from '../../store/result-files';
import { isDatabaseBehind } from '../../tracks/restore-guard';
import { pathOnDisk } from '../../turnkey/file-names';
import { checkFolder } from '../../turnkey/folders';
import { ifMissing, isFileError } from '../../turnkey/fs-errors';
import { mayBeInbound, READABLE_KINDS, readInbound, watchInbound } from '../../turnkey/inbox/inbox';
import type { Inbound } from '../../turnkey/inbox/readers';
import { Unreadable } from '../../turnkey/inbox/unreadable';
import { stampedAt } from '../../turnkey/stamp';
import { watched } from '../../turnkey/watchdog';
import { inChunks } from '../chunks';
import { settleBlankReports, takeBlankResult } from './blank-results';
import { createRecorder } from './recorder';
import { unreadableFiles } from './unreadable-files';

/** The unread kind of a file that release 0.1.0 looked at. It recorded what it knew, and no kind. */
const UNNOTED = 'unnoted';
const RECORDED_UNNOTED: Inbound['kind'][] = ['result', 'allocation'];

const NO_FINDINGS = { problem: null, damagedKind: null, unreadKind: null };

/** What is wrong with the file. Any other error is not its fault, and it is simply read again. */
function problemOf(error: Error): string {
  if (error instanceof Unreadable || error instanceof Refusal || isFileError(error)) {
    return error.message;
  }
  throw error;
}

/** Reading is harmless to repeat, so a file is noted as read only afterwards. */
async function readResultFile(
  context: ServerContext,
  path: string,
  pass: Pass,
  earlier?: ResultFile,
): Promise<void> {
  const { store, clock, settings } = context;
  const stats = await watched(() => stat(pathOnDisk(settings.turnkey.dir, path)));
  const version = `${stats.size} ${stats.mtimeMs}`;
  const stuck = version === earlier?.version;
  // A damaged file stays so until it changes. Other problems, such as an overlap, are mended outside it.
  if (stuck && earlier.stuck && (earlier.damagedKind || !pass.thorough)) return;

  const predatesUs = stats.mtime < (await stampedAt(settings));
  const sellers = await forAllSellers(context);
  const recorders = sellers.map((seller) => createRecorder(seller, predatesUs));
  const recorded = earlier?.unreadKind === UNNOTED ? RECORDED_UNNOTED : [];
  const readAt = stuck && earlier.problem ? earlier.readAt : clock().toISOString();
  const file: ResultFile = { path, version, stuck, readAt, ...NO_FINDINGS };
  try {
    for await (const inbound of readInbound(settings.turnkey.dir, path, pass.signal)) {
      pass.signal.throwIfAborted();
      if (inbound.kind === 'unknown') file.unreadKind = inbound.name;
      else if (!recorded.includes(inbound.kind)) {
        if (inbound.kind === 'result' && (await takeBlankResult(context, sellers, inbound)))
          continue;
        for (const recorder of recorders) await recorder.take(inbound);
      }
    }
    for (const recorder of recorders) await recorder.finish();
  } catch (error) {
    const problem = problemOf(error as Error);
    if (!predatesUs) file.problem = problem;
    if (error instanceof Unreadable) file.damagedKind = error.kind;
  }
  await store.resultFiles.save(file);
}

/** Reads Turnkey's new result files and allocations, and those again that could not be read. */
export function createResultReader(context: ServerContext): Job {
  const { store, settings, installation } = context;
  const watcher = watchInbound(settings.turnkey.dir);

  async function readNew(paths: string[], pass: Pass): Promise<void> {
    let failure: Error | undefined;
    for (const chunk of inChunks(paths.filter(mayBeInbound))) {
      const known = new Set(await store.resultFiles.knownAmong(chunk));
      for (const path of chunk.filter((path) => !known.has(path))) {
        // A file that cannot even be looked at must not hold up those after it.
        await readResultFile(context, path, pass).catch((error: Error) => {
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
    await store.resultFiles.remove(file.path);
  }

  return async (pass) => {
    await checkFolder(settings, installation);
    // A file is read once, so it must wait until a restored database knows what was sent.
    if (await isDatabaseBehind(context)) return;
    const unreadable = pass.thorough
      ? await unreadableFiles(context)
      : await store.resultFiles.unreadableSince(later(context.clock(), -HOUR));
    for (const file of unreadable) await readAgain(file, pass);
    await watcher.scan((paths) => readNew(paths, pass), pass.signal);
    if (!pass.thorough) return;
    await settleBlankReports(context, await forAllSellers(context));
    // An earlier release has passed over the kinds that it could not read.
    for (const file of await store.resultFiles.passedOver([...READABLE_KINDS, UNNOTED])) {
      await readAgain(file, pass);
    }
  };
}
