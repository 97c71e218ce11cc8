import { mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { hang } from '../../support/hang';
import { until } from '../waiting';
import { saleOnOffer, untilAlert, untilSale, type Fault, type Scene } from './fault';

/** It counts if the servers raise the alert, go on selling, and drop the alert afterwards. */
async function outage(scene: Scene, code: string, mend: () => void) {
  const alert = (raised: boolean) => untilAlert(scene, 'turnkey_folder_unusable', code, raised);
  const struck = (await alert(true)) && (await untilSale(scene));
  mend();
  return struck && alert(false);
}

const missing =
  (pathIn: (scene: Scene) => string, { leaveMountPoint = false } = {}): Fault =>
  async (scene) => {
    const [path, away] = [pathIn(scene), join(scene.dir, '../away')];
    await scene.turnkey.pause();
    renameSync(path, away);
    if (leaveMountPoint) mkdirSync(path);
    return outage(scene, 'ENOENT', () => {
      // This throws, and so ends the run, if a server has written into the bare mount point.
      renameSync(away, path);
      scene.turnkey.resume();
    });
  };

/** Turnkey reads a file, the void takes it back, and Turnkey sends it all the same. */
const voidAsTurnkeyReads: Fault = async (scene) => {
  const { turnkey, staff } = scene;
  await turnkey.pause();
  const sale = await until(async () => {
    const offered = await saleOnOffer(scene);
    if (!offered) return null;
    turnkey.readAhead();
    await staff.correct(offered, ['void']);
    return offered.withdrawn && offered;
  });
  turnkey.resume();
  return sale && until(() => turnkey.ledger.find(sale.number));
};

export const FOLDER_FAULTS: Record<string, Fault> = {
  'folder: missing': missing(({ dir }) => dir),
  'folder: a bare mount point': missing(({ dir }) => dir, { leaveMountPoint: true }),
  'folder: SRC missing': missing(({ folders }) => folders.source('F0401')),
  'folder: unwritable (injected EACCES)': (scene) =>
    outage(scene, 'EACCES', scene.fleet.arm('unwritable')),
  'folder: full (injected ENOSPC after half a file)': (scene) =>
    outage(scene, 'ENOSPC', scene.fleet.arm('full')),
  'folder: a file withdrawn after Turnkey has read it': voidAsTurnkeyReads,
};

export const FOLDER_SILENCES: Record<string, Fault> = {
  'folder: hung': (scene) =>
    outage(scene, 'not answered', hang(join(scene.dir, 'einvoice-stamp.json'))),
};
