import { stat } from 'node:fs/promises';
import { Refusal } from '@einvoice/core/refusal';
import { HOUR, later } from '@einvoice/core/time';
import { forAllSellers, type ServerContext } from '../../context';
import { eachInTurn, type Job, type Pass } from '../../scheduler/job';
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
import type { Watcher } from '../../turnkey/watcher';
import { inChunks } from '../chunks';
import { createJointRecorder } from './joint-recorder';
import { settleReports } from './reports/settling';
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
  const recorder = createJointRecorder(context, sellers, predatesUs);
  const recorded = earlier?.unreadKind === UNNOTED ? RECORDED_UNNOTED : [];
  const readAt = stuck && earlier.problem ? earlier.readAt : clock().toISOString();
  const file: ResultFile = { path, version, stuck, readAt, ...NO_FINDINGS };
  try {
    for await (const inbound of readInbound(settings.turnkey.dir, path, pass.signal)) {
      pass.signal.throwIfAborted();
      if (inbound.kind === 'unknown') file.unreadKind = inbound.name;
      else if (!recorded.includes(inbound.kind)) {
        await recorder.take(inbound);
      }
    }
    await recorder.finish();
  } catch (error) {
    const problem = problemOf(error as Error);
    if (!predatesUs) file.problem = problem;
    if (error instanceof Unreadable) file.damagedKind = error.kind;
  }
  await store.resultFiles.save(file);
}

/** Leaves the files for a later pass. */
class DatabaseBehind extends Error {}

/** Reads Turnkey's new result files and allocations, and those again that could not be read. */
async function readInbox(context: ServerContext, watcher: Watcher, pass: Pass): Promise<void> {
  const { store, settings, installation } = context;
  // Asked only once there is a file to read, since it takes every seller's marks.
  let isBehind: Promise<boolean> | undefined;

  async function read(path: string, earlier?: ResultFile): Promise<void> {
    // A file is read once, so it must wait until a restored database knows what was sent.
    if (await (isBehind ??= isDatabaseBehind(context))) throw new DatabaseBehind();
    pass.signal.throwIfAborted();
    await readResultFile(context, path, pass, earlier);
  }

  // A file that cannot be looked at, or that fails for one seller, must not hold up those after it.
  const readNew = (paths: string[]): Promise<void> =>
    eachInTurn(inChunks(paths.filter(mayBeInbound)), async (chunk) => {
      const known = new Set(await store.resultFiles.knownAmong(chunk));
      await eachInTurn(
        chunk.filter((path) => !known.has(path)),
        read,
      );
    });

  async function readAgain(file: ResultFile): Promise<void> {
    const isGone = (await read(file.path, file).catch(ifMissing)) === null;
    if (!isGone) return;
    // This fails if it is the whole folder that has gone.
    await checkFolder(settings, installation);
    await store.resultFiles.remove(file.path);
  }

  await checkFolder(settings, installation);
  const unreadable = pass.thorough
    ? await unreadableFiles(context)
    : await store.resultFiles.unreadableSince(later(context.clock(), -HOUR));
  for (const file of unreadable) await readAgain(file);
  await watcher.scan(readNew, pass.signal);
  if (!pass.thorough) return;
  await settleReports(context, await forAllSellers(context));
  // An earlier release has passed over the kinds that it could not read.
  for (const file of await store.resultFiles.passedOver([...READABLE_KINDS, UNNOTED])) {
    await readAgain(file);
  }
}

export function createResultReader(context: ServerContext): Job {
  const watcher = watchInbound(context.settings.turnkey.dir);
  return (pass) =>
    readInbox(context, watcher, pass).catch((error: unknown) => {
      if (!(error instanceof DatabaseBehind)) throw error;
    });
}
