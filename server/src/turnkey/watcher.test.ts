import { mkdirSync, readdirSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { scratchFolder } from '../../../test/support/scratch';
import { createWatcher } from './watcher';

vi.mock('node:fs/promises', { spy: true });

/** A tree of that many folders, each with a file, all last changed long ago. */
function watchOldTree(size: number) {
  const root = scratchFolder();
  function put(path: string) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), '');
  }
  for (let index = 0; index < size; index += 1) put(`results/${index % 50}/${index}/old`);
  for (const path of readdirSync(root, { recursive: true })) utimesSync(join(root, path), 1e9, 1e9);

  const watcher = createWatcher(root, () => true);
  async function scan(report = async (_: string[]) => void _) {
    const found: string[] = [];
    await watcher.scan(
      (paths) => report(paths).then(() => void found.push(...paths)),
      new AbortController().signal,
    );
    return found;
  }
  return { root, put, scan };
}

describe('the watcher', () => {
  it('looks at few of a thousand old folders, and still finds a late file in one', async () => {
    const { put, scan } = watchOldTree(1000);
    expect(await scan()).toHaveLength(1000);
    vi.mocked(fs.stat).mockClear();
    expect(await scan()).toEqual([]);
    expect(vi.mocked(fs.stat).mock.calls.length).toSatisfy((calls) => calls > 0 && calls < 120);

    put('results/new/folder/fresh');
    expect(await scan()).toEqual(['results/new/folder/fresh']);
    put('results/33/733/late');
    const later = [];
    for (let poll = 0; poll < 35; poll += 1) later.push(...(await scan()));
    expect(later).toContain('results/33/733/late');
  });

  it('reports a folder again after a failure, and the others meanwhile', async () => {
    const { scan } = watchOldTree(2);
    await expect(
      scan(vi.fn(async () => {}).mockRejectedValueOnce(new Error('away'))),
    ).rejects.toThrow('away');
    expect(await scan()).toEqual(['results/0/0/old']);
  });

  it('finds what came while the tree was away', async () => {
    const { root, put, scan } = watchOldTree(2);
    await scan();
    put('results/1/1/new');
    renameSync(root, `${root}.away`);
    await scan().finally(() => renameSync(`${root}.away`, root));
    expect(await scan()).toContain('results/1/1/new');
  });
});
