import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { v4 as uuid } from 'uuid';
import { SetupError, type ServerSettings } from '../settings';
import type { Installation } from '../store/installation';
import { ifMissing, isFileError } from './fs-errors';
import { watched } from './watchdog';

const stampPath = ({ turnkey }: ServerSettings): string => join(turnkey.dir, 'einvoice-stamp.json');

/** So that no test track numbers a real sale, and no seller's track another's. */
export function checkStamp(place: string, stamp: Installation, settings: ServerSettings): void {
  if (stamp.platform !== settings.platform) {
    throw new SetupError(
      `${place} is stamped for the ${stamp.platform} platform, but EINVOICE_PLATFORM is ` +
        `${settings.platform}. Each platform needs its own database and Turnkey folder.`,
    );
  }
  if (stamp.sellerTaxId !== settings.stampTaxId) {
    throw new SetupError(
      `${place} belongs to seller ${stamp.sellerTaxId}, but SELLER_TAX_ID is ` +
        `${settings.stampTaxId}. The first seller cannot change. Add another with "sellers add".`,
    );
  }
}

class DamagedStamp extends SetupError {}

/** For `catch`: gives the error of a stamp that cannot be read, and throws that of a wrong one. */
export function asUnreadable(error: Error): Error {
  if (error instanceof DamagedStamp || isFileError(error)) return error;
  throw error;
}

function parseStamp(text: string, path: string): Installation {
  try {
    return JSON.parse(text) as Installation;
  } catch {
    throw new DamagedStamp(`${path} is damaged. Delete it, and the server writes it again.`);
  }
}

/** The folder's stamp, checked against the settings. Null if it is new, or not mounted. */
export async function readFolderStamp(settings: ServerSettings): Promise<Installation | null> {
  const text = await watched(() => readFile(stampPath(settings), 'utf8')).catch(ifMissing);
  if (text === null) return null;
  const stamp = parseStamp(text, stampPath(settings));
  checkStamp("Turnkey's folder", stamp, settings);
  return stamp;
}

/** Stamps a new folder, and checks the stamp of a used one. A bare mount point is refused. */
export async function stampFolder(
  settings: ServerSettings,
  installation: Installation,
): Promise<void> {
  if (await readFolderStamp(settings)) return;
  await watched(() => stat(join(settings.turnkey.dir, 'UpCast')));
  const draft = `${stampPath(settings)}.${uuid()}`;
  await watched(() => writeFile(draft, JSON.stringify(installation), { flush: true }));
  await watched(() => rename(draft, stampPath(settings)));
}

/** When we began to use the folder, by the clock that dates its other files. */
export const stampedAt = async (settings: ServerSettings): Promise<Date> =>
  (await watched(() => stat(stampPath(settings)))).mtime;
