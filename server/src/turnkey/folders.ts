import { access, constants, mkdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { MESSAGE_TYPES, type MessageType } from '@einvoice/core/api/message';
import { MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import type { ServerSettings } from '../settings';
import type { Installation } from '../store/installation';
import { ignoring } from './fs-errors';
import { stampFolder } from './stamp';
import { UUID } from './verdict';
import { watched } from './watchdog';

/** The file of one attempt. */
export interface OutboundFile {
  id: string;
  type: MessageType;
  reference: string;
}

export const fileName = ({ id, type, reference }: OutboundFile): string =>
  `${type}-${reference}-${id}.xml`;

const OUR_NAME = new RegExp(`(?:${MESSAGE_TYPES.join('|')})-\\w+-(${UUID.source})\\.xml`);

/** From the name of one of our files, whatever Turnkey has put before or after it. */
export const attemptIdIn = (path: string): string | null => OUR_NAME.exec(path)?.[1] ?? null;

// Ours lie beside Turnkey's own, since a rename is atomic only within one file system.
export const stagingDir = (dir: string): string => join(dir, 'einvoice-staging');
export const withdrawnDir = (dir: string): string => join(dir, 'einvoice-withdrawn');

export const sourceDir = (dir: string, type: MessageType): string =>
  join(dir, 'UpCast', MESSAGE_KINDS[type].folder, type, 'SRC');

/** Throws unless Turnkey's folder is there, is stamped as ours and has our two folders. */
export async function checkFolder(
  settings: ServerSettings,
  installation: Installation,
): Promise<void> {
  const missing: string[] = [];
  for (const path of [stagingDir(settings.turnkey.dir), withdrawnDir(settings.turnkey.dir)]) {
    await watched(() => access(path)).catch(() => missing.push(path));
  }
  // The stamp comes second, or a folder unmounted just after it would get ours in its mount point.
  await stampFolder(settings, installation);
  for (const path of missing) await watched(() => mkdir(path)).catch(ignoring('EEXIST'));
}

/** The types whose SRC is missing or closed to us, with the cause. Only Turnkey makes them. */
export async function unusableSources(dir: string): Promise<Map<MessageType, Error>> {
  const unusable = new Map<MessageType, Error>();
  for (const type of MESSAGE_TYPES) {
    const path = sourceDir(dir, type) + sep;
    await watched(() => access(path, constants.R_OK | constants.W_OK)).catch((error: Error) =>
      unusable.set(type, error),
    );
  }
  return unusable;
}
