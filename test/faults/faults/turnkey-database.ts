import { until } from '../waiting';
import { untilAlert, type Fault, type Scene } from './fault';

const ALERT = 'turnkey_database_unreachable';

/** Waits until the servers have read another result file. */
async function untilResultRead({ db }: Scene) {
  const countRead = async () => (await db('resultFiles').count())[0].count;
  const before = await countRead();
  return until(async () => (await countRead()) > before, 250);
}

/** It counts if the servers raise the alert, go on with the result files, and drop the alert afterwards. */
const down: Fault = async (scene) => {
  const mend = scene.turnkeyDatabase.proxy.goDown();
  const struck = (await untilAlert(scene, ALERT, '')) && (await untilResultRead(scene));
  mend();
  return struck && untilAlert(scene, ALERT, '', false);
};

const ASKING = { when: 'at', sends: /concluded/ } as const;

const cutInQuery: Fault = async ({ turnkeyDatabase }) => {
  const link = await turnkeyDatabase.proxy.holdAt(ASKING);
  link?.cut();
  return link;
};

/** It counts if the server gives the connection up. */
const silent: Fault = async ({ turnkeyDatabase }) => {
  const link = await turnkeyDatabase.proxy.holdAt(ASKING);
  link?.silence();
  return link && until(link.isGivenUp).finally(link.cut);
};

export const TURNKEY_DATABASE_FAULTS: Record<string, Fault> = {
  "Turnkey's database: down": down,
  "Turnkey's database: cut in a query": cutInQuery,
};

export const TURNKEY_DATABASE_SILENCES: Record<string, Fault> = {
  "Turnkey's database: silent in a query": silent,
};
