import { copyFile, glob, mkdir, readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { MessageType } from '@einvoice/core/api/message';
import type { Context, ServerContext } from '../../context';
import { adoptFile } from '../../outbox/adoption';
import { attemptIdIn, stagingDir, withdrawnDir, type OutboundFile } from '../../turnkey/folders';
import { isInErrorFolder } from '../../turnkey/error-folders';

/** A message that this server wrote after the backup was made. */
export interface UnknownFile {
  type: MessageType;
  reference: string;
  fate: 'handed to Turnkey' | 'refused by Turnkey' | 'withdrawn' | 'never sent';
  /** Our copy of it, since Turnkey clears its own out. */
  copy: string;
}

/** In each of our messages, the first of these elements has the seller's tax ID. */
const SELLER = /<(?:Identifier|SellerId|BranchBan)>(\d{8})</;
/** But a head office sends the E0401 about each of its branches. */
const HEAD_OFFICE = /<HeadBan>(\d{8})</;

export const recoveredDir = ({ settings }: Context): string => join(settings.stateDir, 'recovered');

function fateOf(dir: string, path: string): UnknownFile['fate'] {
  if (dirname(path) === stagingDir(dir)) return 'never sent';
  if (dirname(path) === withdrawnDir(dir)) return 'withdrawn';
  return isInErrorFolder(path) ? 'refused by Turnkey' : 'handed to Turnkey';
}

type FoundFile = OutboundFile & { path: string };

/** Our files in Turnkey's folders that the database does not know, by their sellers' tax IDs. */
export type FoundFiles = Map<string, FoundFile[]>;

export async function findUnknownFiles({ settings, store }: ServerContext): Promise<FoundFiles> {
  const { dir } = settings.turnkey;
  const paths = new Map<string, string>();
  for (const cwd of [stagingDir(dir), withdrawnDir(dir), join(dir, 'UpCast')]) {
    for await (const path of glob('**/*.xml', { cwd })) {
      const id = attemptIdIn(path);
      if (id) paths.set(id, join(cwd, path));
    }
  }
  const known = await store.allSellers.attempts.knownAmong([...paths.keys()]);
  for (const id of known) paths.delete(id);

  const files = await Array.fromAsync(paths, async ([id, path]) => {
    const [type, reference] = basename(path).split('-') as [MessageType, string];
    const sender = type === 'E0401' ? HEAD_OFFICE : SELLER;
    const [, taxId] = sender.exec(await readFile(path, 'utf8')) ?? [];
    return { id, type, reference, path, taxId };
  });
  // A file that was cut short names nobody, and goes into the first seller's report.
  return Map.groupBy(files, ({ taxId }) => taxId ?? settings.stampTaxId);
}

/** Gives the seller's files back to their messages, and keeps copies of those that have none. */
export async function recoverFiles(context: Context, found: FoundFiles): Promise<UnknownFile[]> {
  await mkdir(recoveredDir(context), { recursive: true });
  const files: UnknownFile[] = [];
  for (const { id, type, reference, path } of found.get(context.seller.taxId) ?? []) {
    if (await adoptFile(context, { id, type, reference }, await readFile(path, 'utf8'))) continue;
    const copy = join(recoveredDir(context), basename(path));
    await copyFile(path, copy);
    files.push({ type, reference, fate: fateOf(context.settings.turnkey.dir, path), copy });
  }
  return files.sort((a, b) => a.copy.localeCompare(b.copy));
}
