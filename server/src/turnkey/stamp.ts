import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { v4 as uuid } from 'uuid';
import { checkStamp, type Installation } from '../db/installation';
import type { Settings } from '../settings';

const stampPath = ({ turnkey }: Settings): string => join(turnkey.dir, 'einvoice-stamp.json');

/** The folder's stamp, checked against the settings. Null if it is new, or not mounted. */
export async function readFolderStamp(settings: Settings): Promise<Installation | null> {
  if (!existsSync(stampPath(settings))) return null;
  const stamp = JSON.parse(await readFile(stampPath(settings), 'utf8'));
  checkStamp("Turnkey's folder", stamp, settings);
  return stamp;
}

/** Stamps a new folder, and checks the stamp of a used one. A bare mount point is left alone. */
export async function stampFolder(settings: Settings, installation: Installation): Promise<void> {
  if ((await readFolderStamp(settings)) || !existsSync(join(settings.turnkey.dir, 'UpCast')))
    return;
  const draft = `${stampPath(settings)}.${uuid()}`;
  await writeFile(draft, JSON.stringify(installation), { flush: true });
  await rename(draft, stampPath(settings));
}
