import { access, constants, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, sep } from 'node:path';
import type { MessageType } from '@einvoice/core/api/message';
import type { Finding } from '@einvoice/core/api/setup';
import { fault, ok } from '@einvoice/core/doctor/describe';
import { typesSent } from '@einvoice/core/transmission/message-kinds';
import type { ServerSettings } from '../settings';
import { sourceDir, stagingDir, withdrawnDir } from '../turnkey/folders';
import { asUnreadable, readFolderStamp } from '../turnkey/stamp';
import { watched } from '../turnkey/watchdog';
import { failureOf, type Check } from './check';
import { hasHeadOffice, sellersOf } from './sellers';

const { R_OK, W_OK, X_OK } = constants;
const MODES = { read: R_OK | X_OK, write: R_OK | W_OK | X_OK };
type Need = keyof typeof MODES;

const exists = async (path: string): Promise<boolean> => !(await failureOf(access(path)));

async function accessFaults(path: string, need: Need): Promise<Finding[]> {
  const cause = await failureOf(access(path + sep, MODES[need]));
  return cause ? [fault('folder_closed', { need, cause, user: String(process.getuid?.()) })] : [];
}

// Turnkey's folder may hang, so each call on it is watched.
const isInTurnkey = (path: string): Promise<boolean> => watched(() => exists(path));
const deviceOf = async (path: string): Promise<number> => (await watched(() => stat(path))).dev;

const subfolderFaults = async (path: string, need: Need): Promise<Finding[]> =>
  (await isInTurnkey(path))
    ? watched(() => accessFaults(path, need))
    : [fault('turnkey_subfolder_missing', { path })];

async function layoutFaults(dir: string, types: MessageType[]): Promise<Finding[]> {
  if (!(await isInTurnkey(join(dir, 'UpCast'))))
    return [fault('turnkey_folder_wrong', { path: dir })];
  const faults: Finding[] = [];
  for (const ours of [dir, stagingDir(dir), withdrawnDir(dir)]) {
    if (await isInTurnkey(ours)) faults.push(...(await subfolderFaults(ours, 'write')));
  }
  for (const path of types.map((type) => sourceDir(dir, type))) {
    faults.push(...(await subfolderFaults(path, 'write')));
    if ((await isInTurnkey(path)) && (await deviceOf(path)) !== (await deviceOf(dir))) {
      faults.push(fault('turnkey_folder_split', { path }));
    }
  }
  return [...faults, ...(await subfolderFaults(join(dir, 'Unpack'), 'read'))];
}

/** Gives up on a folder that hangs, and says so. */
export async function* turnkeyFolderFaults(
  settings: ServerSettings,
  withHeadOffice: boolean,
): AsyncIterable<Finding> {
  const { dir } = settings.turnkey;
  const faults = await readFolderStamp(settings)
    .then(() => layoutFaults(dir, typesSent(withHeadOffice)))
    .catch(asUnreadable);
  yield* faults instanceof Error
    ? [fault('turnkey_folder_unreadable', { path: dir, cause: faults.message })]
    : faults;
}

export const checkTurnkeyFolder: Check = async function* (subject) {
  const { settings } = subject;
  // A database that cannot be read is another check's finding.
  const withHeadOffice = await sellersOf(subject).then(hasHeadOffice, () => false);
  const faults = await Array.fromAsync(turnkeyFolderFaults(settings, withHeadOffice));
  yield* faults.length > 0 ? faults : [ok('turnkey_folder_ready', { path: settings.turnkey.dir })];
};

const nearestExisting = async (path: string): Promise<string> =>
  (await exists(path)) ? path : nearestExisting(dirname(path));

/** The server makes STATE_DIR when it needs it. Exports pass through the temporary folder. */
export const checkOwnFolders: Check = async function* ({ settings }) {
  for (const path of [settings.stateDir, tmpdir()]) {
    const [closed] = await accessFaults(await nearestExisting(path), 'write');
    yield closed ?? ok('folder_writable', { path });
  }
};
