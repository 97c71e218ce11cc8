import { existsSync } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, sep } from 'node:path';
import type { MessageType } from '@einvoice/core/api/message';
import { typesSent } from '@einvoice/core/transmission/message-kinds';
import { sourceDir, stagingDir, withdrawnDir } from '../../turnkey/folders';
import { asUnreadable, readFolderStamp } from '../../turnkey/stamp';
import { failureOf, fault, ok, type Check, type Finding } from './finding';
import { hasHeadOffice } from './sellers';

const { R_OK, W_OK, X_OK } = constants;
const MODES = { read: R_OK | X_OK, write: R_OK | W_OK | X_OK };

async function* checkAccess(path: string, need: keyof typeof MODES): AsyncIterable<Finding> {
  const failure = await failureOf(access(path + sep, MODES[need]));
  if (!failure) return;
  yield fault(
    `Cannot ${need} there: ${failure}`,
    `Make it a folder in which user ${process.getuid?.()} may ${need}, or run the server as its owner.`,
  );
}

async function* checkTurnkeysOwn(path: string, need: keyof typeof MODES): AsyncIterable<Finding> {
  if (existsSync(path)) {
    yield* checkAccess(path, need);
    return;
  }
  yield fault(
    `${path} is missing, or lies in a closed folder.`,
    "Save Turnkey's folder settings with message version 4.1, and Turnkey makes it.",
  );
}

async function* checkSource(dir: string, type: MessageType): AsyncIterable<Finding> {
  const source = sourceDir(dir, type);
  yield* checkTurnkeysOwn(source, 'write');
  if (existsSync(source) && (await stat(source)).dev !== (await stat(dir)).dev) {
    yield fault(`${source} is on another file system.`, 'Mount TURNKEY_DIR as a whole.');
  }
}

async function* turnkeyFolderFaults(dir: string, types: MessageType[]): AsyncIterable<Finding> {
  for (const ours of [dir, stagingDir(dir), withdrawnDir(dir)].filter(existsSync)) {
    yield* checkAccess(ours, 'write');
  }
  for (const type of types) yield* checkSource(dir, type);
  yield* checkTurnkeysOwn(join(dir, 'Unpack'), 'read');
}

export const checkTurnkeyFolder: Check = async function* (setup) {
  const { settings } = setup;
  const { dir } = settings.turnkey;
  // This comes first, since it alone gives up on a folder that hangs.
  const stamp = await readFolderStamp(settings).catch(asUnreadable);
  if (stamp instanceof Error) {
    yield fault(
      `Cannot read ${dir}: ${stamp.message}`,
      'See that it is mounted, answers and is open to this user.',
    );
    return;
  }
  if (!existsSync(join(dir, 'UpCast'))) {
    yield fault(
      `There is no UpCast to be seen in ${dir}.`,
      "Set TURNKEY_DIR to Turnkey's work folder, and see that it is mounted and open to this user.",
    );
    return;
  }
  // A database that cannot be read is another check's finding.
  const types = typesSent(await hasHeadOffice(setup).catch(() => false));
  const faults = await Array.fromAsync(turnkeyFolderFaults(dir, types));
  yield* faults.length > 0 ? faults : [ok(`${dir} takes every kind of message.`)];
};

const nearestExisting = (path: string): string =>
  existsSync(path) ? path : nearestExisting(dirname(path));

/** The server makes STATE_DIR when it needs it. Exports pass through the temporary folder. */
export const checkOwnFolders: Check = async function* ({ settings }) {
  for (const path of [settings.stateDir, tmpdir()]) {
    const [closed] = await Array.fromAsync(checkAccess(nearestExisting(path), 'write'));
    yield closed ?? ok(`${path} can be written.`);
  }
};
