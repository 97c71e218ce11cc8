import { truncateSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ResultFile } from '../../../dev/turnkey/folders';
import { until } from '../waiting';
import { untilAlert, type Fault, type Scene } from './fault';

const INBOX = 'Unpack/BAK';

/** Keeps back Turnkey's next result about invoices, which `tamper` must deliver. */
const withNextResult =
  (tamper: (scene: Scene, file: ResultFile) => Promise<unknown>): Fault =>
  async (scene) => {
    const { folders } = scene;
    const { unpack } = folders;
    let kept: ResultFile | undefined;
    folders.unpack = (file) => {
      if (kept || !file.path.includes('F0401')) unpack.call(folders, file);
      else kept = file;
    };
    await until(() => kept);
    folders.unpack = unpack;
    return kept && tamper(scene, kept);
  };

/** Delivers it, and waits until a server has read it. */
function deliver({ folders, db }: Scene, file: ResultFile) {
  folders.unpack(file);
  const read = { path: `${INBOX}/${file.path}`, problem: null };
  return until(() => db('resultFiles').where(read).first(), 100);
}

/** The sound file takes the damaged one's place only once the servers have raised the alert. */
const damaged = (damage: (text: string) => string, size?: number) =>
  withNextResult(async (scene, file) => {
    scene.folders.unpack({ ...file, text: damage(file.text) });
    // A sparse file, which takes no room.
    if (size) truncateSync(join(scene.dir, INBOX, file.path), size);
    const struck = await untilAlert(scene, 'result_unreadable', basename(file.path));
    return (await deliver(scene, file)) && struck;
  });

const repeated = withNextResult(async (scene, file) => {
  await deliver(scene, file);
  return deliver(scene, { ...file, path: `ProcessResult/again/${basename(file.path)}` });
});

const late = withNextResult(async (scene, file) => {
  const overtaken = await withNextResult(deliver)(scene);
  return (await deliver(scene, file)) && overtaken;
});

export const RESULT_FAULTS: Record<string, Fault> = {
  'result file: half written': damaged((text) => text.slice(0, text.length / 2)),
  'result file: not XML': damaged((text) => Buffer.from(text).toString('base64')),
  'result file: huge (1 GB)': damaged((text) => text, 2 ** 30),
  'result file: repeated': repeated,
  'result file: late': late,
};
