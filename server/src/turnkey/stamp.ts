import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { v4 as uuid } from 'uuid';
import { checkStamp, type Installation } from '../db/installation';
import { SetupError, type Settings } from '../settings';
import { ifMissing, isFileError } from './fs-errors';
import { watched } from './watchdog';

const stampPath = ({ turnkey }: Settings): string => join(turnkey.dir, 'einvoice-stamp.json');

class DamagedStamp extends SetupError {}

/** For `catch`: gives the error of a stamp that cannot be read, and throws that of a wrong one. */
export function asUnreadable(error: Error): Error {
  if (error instanceof DamagedStamp || isFileError(error)) return error;
  throw error;
}

function parseStamp(text: string, path: string): Installation {
  try {
    return JSON.parse(text);
  } catch {
    throw new DamagedStamp(`${path} is damaged. Delete it, and the server writes it again.`);
  }
}

/** The folder's stamp, checked against the settings. Null if it is new, or not mounted. */
export async function readFolderStamp(settings: Settings): Promise<Installation | null> {
  const text = await watched(() => readFile(stampPath(settings), 'utf8')).catch(ifMissing);
  if (text === null) return null;
  const stamp = parseStamp(text, stampPath(settings));
  checkStamp("Turnkey's folder", stamp, settings);
  return stamp;
}

/** Stamps a new folder, and checks the stamp of a used one. A bare mount point is refused. */
export async function stampFolder(settings: Settings, installation: Installation): Promise<void> {
  if (await readFolderStamp(settings)) return;
  await watched(() => stat(join(settings.turnkey.dir, 'UpCast')));
  const draft = `${stampPath(settings)}.${uuid()}`;
  await watched(() => writeFile(draft, JSON.stringify(installation), { flush: true }));
  await watched(() => rename(draft, stampPath(settings)));
}

/** When we began to use the folder, by the clock that dates its other files. */
export const stampedAt = async (settings: Settings): Promise<Date> =>
  (await watched(() => stat(stampPath(settings)))).mtime;
