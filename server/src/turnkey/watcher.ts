import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ifMissing } from './fs-errors';

// Turnkey keeps years of files, and a network share reports no changes. So a scan looks only at the
// top folders, at those that changed last with their parents, and at a few of the others in turn.
const TOP = 24;
const LATEST = 16;
const IN_TURN = 48;
// A file added within the same tick of the file system's clock leaves its folder's time as it was.
const TICK_MS = 2500;

interface Folder {
  path: string;
  parent?: Folder;
  modified: number;
  /** When we first saw that time, and whether we have listed it since its tick ended. */
  noticedAt: number;
  settled: boolean;
  /** The files reported so far, kept only while it is among the latest. */
  reported?: Set<string>;
}

export interface Watcher {
  /**
   * Reports every file at least once, folder by folder, by its path below the root. A folder whose
   * report fails is reported again, and does not keep the others from theirs.
   */
  scan(report: (paths: string[]) => Promise<void>, signal: AbortSignal): Promise<void>;
}

const newFolder = (path: string, parent?: Folder): Folder => ({
  path,
  parent,
  modified: 0,
  noticedAt: 0,
  settled: false,
});

const withParents = (folder: Folder): Folder[] =>
  folder.parent ? [...withParents(folder.parent), folder] : [folder];

/** Watches the folders below `root` that `enters` accepts, at any depth and by any name. */
export function createWatcher(root: string, enters: (path: string) => boolean): Watcher {
  const folders = new Map([['', newFolder('')]]);
  let unsettled: Folder[] = [];
  let latest: Folder[] = [];
  let turn = folders.values();

  function nextInTurn(): Folder[] {
    const next = turn.take(IN_TURN).toArray();
    if (next.length === IN_TURN) return next;
    turn = folders.values();
    return [...next, ...turn.take(IN_TURN - next.length)];
  }

  async function look(
    folder: Folder,
    due: Set<Folder>,
    report: (paths: string[]) => Promise<void>,
  ): Promise<void> {
    const stats = await stat(join(root, folder.path)).catch(ifMissing);
    const now = performance.now();
    if (!stats && folder.parent) {
      folders.delete(folder.path);
      // Should it be back with its old times, as after a lost mount, its parent must list it again.
      folder.parent.settled = false;
      due.add(folder.parent);
    }
    if (!stats || (folder.settled && stats.mtimeMs === folder.modified)) return;
    if (stats.mtimeMs !== folder.modified) folder.noticedAt = now;
    folder.modified = stats.mtimeMs;
    folder.settled = false;

    const files: string[] = [];
    for (const entry of await readdir(join(root, folder.path), { withFileTypes: true })) {
      const path = folder.path ? `${folder.path}/${entry.name}` : entry.name;
      if (entry.isFile() && folder.parent) files.push(path);
      if (!entry.isDirectory() || folders.has(path) || !enters(path)) continue;
      const child = newFolder(path, folder);
      folders.set(path, child);
      due.add(child);
    }
    const news = files.filter((path) => !folder.reported?.has(path)).sort();
    if (news.length > 0) await report(news);
    folder.settled = now - folder.noticedAt > TICK_MS;
    folder.reported = new Set(files);
    latest = [...new Set([folder, ...latest])].sort((a, b) => b.modified - a.modified);
    for (const older of latest.splice(LATEST)) older.reported = undefined;
  }

  return {
    async scan(report, signal) {
      const due = new Set([
        ...folders.values().take(TOP),
        ...latest.flatMap(withParents),
        ...unsettled,
        ...nextInTurn(),
      ]);
      let failure: unknown;
      for (const folder of due) {
        if (signal.aborted || folders.get(folder.path) !== folder) continue;
        await look(folder, due, report).catch((error) => (failure ??= error));
      }
      unsettled = [...due].filter(
        (folder) => !folder.settled && folders.get(folder.path) === folder,
      );
      if (failure) throw failure;
    },
  };
}
