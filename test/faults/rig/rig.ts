import { openDatabase } from '@einvoice/server/db/database';
import { createKey } from '@einvoice/server/keys/keys';
import { FIRST_SELLER_ID } from '@einvoice/server/store/sellers';
import { openStore } from '@einvoice/server/store/store';
import { preparePremises } from '../../../dev/shop';
import { install } from '../../../dev/turnkey/installation';
import { Turnkey } from '../../../dev/turnkey/turnkey';
import type { Bundle } from '../server/bundle';
import { timeAt } from '../server/conditions';
import { until } from '../waiting';
import { createClient } from './client';
import { openDatabaseProxy } from './database-proxy';
import { startFleet } from './fleet';

const START = new Date('2027-01-15T10:00:00+08:00');

const offsetFor = (time: Date) => time.getTime() - timeAt(0).getTime();

/** Server processes on one database and one folder, with all that the harness has around them. */
export async function openRig(servers: number, bundle?: Bundle) {
  await using parts = new AsyncDisposableStack();
  let clockOffset = offsetFor(START);
  const clock = () => timeAt(clockOffset);

  const { env, close } = await preparePremises({ clock, env: { TURNKEY_POLL_MS: '300' } });
  parts.defer(close);
  // A Turnkey of our own making, so that its result files can be tampered with on their way.
  const site = await install({ dir: env.TURNKEY_DIR, sellerTaxId: env.SELLER_TAX_ID, clock });
  const turnkey = parts.adopt(new Turnkey(site), (it) => it.close());
  const database = parts.adopt(openDatabase(env.DATABASE_URL), (it) => it.close());
  const store = openStore(database).ofSeller(FIRST_SELLER_ID);
  const proxy = parts.use(await openDatabaseProxy(env.DATABASE_URL));

  const envs = Array.from({ length: servers }, (_, index) => ({
    ...env,
    DATABASE_URL: proxy.urlFor(index),
  }));
  const fleet = parts.use(await startFleet(envs, { clockOffset, traps: [] }, bundle));
  if (!(await until(() => fleet.listening().length === servers))) {
    throw new Error([...fleet.seen.errors.keys()].join('\n'));
  }
  const keys = { store, settings: { secretKey: null } };
  const { key } = await createKey(keys, { name: 'owner', role: 'admin' }, clock());
  const client = parts.use(createClient(fleet, key));

  const opened = parts.move();
  return {
    ...{ clock, turnkey, store, proxy, fleet, key, client },
    db: database.db,
    dir: env.TURNKEY_DIR,
    folders: site.folders,
    /** Moves the true time: Turnkey's and the servers'. */
    setTime(time: Date) {
      clockOffset = offsetFor(time);
      fleet.impose({ clockOffset });
    },
    setServersBehind: (milliseconds: number) =>
      fleet.impose({ clockOffset: clockOffset - milliseconds }),
    [Symbol.asyncDispose]: () => opened.disposeAsync(),
  };
}

export type Rig = Awaited<ReturnType<typeof openRig>>;
