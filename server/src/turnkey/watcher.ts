import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path/posix';
import { DAY } from '@einvoice/core/time';
import { nameAsText, pathOnDisk } from './file-names';
import { ifMissing } from './fs-errors';
import { watched } from './watchdog';

// Turnkey keeps years of files, and a network share reports no changes. So a scan looks only at the
// top folders, at those that changed last with their parents, and at a few others, round-robin.
const TOP = 32;
const LATEST = 16;
const OTHERS = 32;
// A file added within the same tick of the file system's clock leaves its folder's time as it was.
const TICK_MS = 2500;
const ROOT = '.';

interface Folder {
  path: string;
  modified: number;
  /** When we first saw that time. */
  noticedAt: number;
  /** The files reported so far, kept only while it is among the latest. */
  reported?: Set<string>;
}

type Report = (paths: string[]) => Promise<void>;

export interface Watcher {
  /**
   * Reports every file at least once, folder by folder, by its path below the root. A folder whose
   * report fails is reported again, and does not keep the others from theirs.
   */
  scan(report: Report, signal: AbortSignal): Promise<void>;
}

const withParents = (path: string): string[] =>
  path === ROOT ? [ROOT] : [...withParents(dirname(path)), path];

/** Watches the folders below `root` that `enters` accepts, at any depth and by any name. */
export function createWatcher(root: string, enters: (path: string) => boolean): Watcher {
  const folders = new Map<string, Folder>();
  /** Those to list again even if their time is the same. */
  const unsettled = new Set<string>();
  let top: string[] = [];
  let latest: Folder[] = [];
  let cursor = folders.keys();

  function add(path: string): void {
    folders.set(path, { path, modified: 0, noticedAt: 0 });
    unsettled.add(path);
    const depth = (path: string): number => path.split('/').length;
    top = [...new Set([...top, path])].sort((a, b) => depth(a) - depth(b)).slice(0, TOP);
  }

  function forget(path: string): void {
    folders.delete(path);
    unsettled.delete(path);
    // Should it come back with its old times, as after a lost mount, its parent must find it again.
    if (folders.has(dirname(path))) unsettled.add(dirname(path));
  }

  function nextOthers(): string[] {
    const next = cursor.take(OTHERS).toArray();
    if (next.length < OTHERS) cursor = folders.keys();
    return [...next, ...cursor.take(OTHERS - next.length)];
  }

  /** Reports its new files, and adds its new folders to those that are due. */
  async function list(folder: Folder, due: Set<string>, report: Report): Promise<void> {
    const files: string[] = [];
    const entries = await watched(() =>
      readdir(pathOnDisk(root, folder.path), { withFileTypes: true, encoding: 'buffer' }),
    );
    for (const entry of entries) {
      const path = join(folder.path, nameAsText(entry.name));
      if (entry.isFile()) {
        if (folder.path !== ROOT) files.push(path);
      } else if (!folders.has(path) && enters(path)) {
        add(path);
        due.add(path);
      }
    }
    const news = files.filter((path) => !folder.reported?.has(path)).sort();
    if (news.length > 0) await report(news);
    folder.reported = new Set(files);
    latest = [...new Set([folder, ...latest])].sort((a, b) => b.modified - a.modified);
    for (const older of latest.splice(LATEST)) older.reported = undefined;
  }

  async function look(folder: Folder, due: Set<string>, report: Report): Promise<void> {
    const { path } = folder;
    const stats = await watched(() => stat(pathOnDisk(root, path))).catch(ifMissing);
    if (!stats?.isDirectory()) {
      if (path !== ROOT) forget(path);
      return;
    }
    const now = performance.now();
    if (stats.mtimeMs !== folder.modified) {
      folder.modified = stats.mtimeMs;
      folder.noticedAt = now;
      unsettled.add(path);
    }
    if (!unsettled.has(path)) return;
    await list(folder, due, report);
    if (now - folder.noticedAt > TICK_MS || Date.now() - folder.modified > DAY) {
      unsettled.delete(path);
    }
  }

  add(ROOT);
  return {
    async scan(report, signal) {
      const busy = latest.flatMap(({ path }) => withParents(path));
      const due = new Set([...top, ...busy, ...unsettled, ...nextOthers()]);
      let failure: Error | undefined;
      for (const path of due) {
        const folder = folders.get(path);
        if (folder && !signal.aborted) {
          await look(folder, due, report)
            .catch(ifMissing)
            .catch((error: Error) => (failure ??= error));
        }
      }
      if (failure) throw failure;
    },
  };
}
