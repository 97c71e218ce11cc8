import type { SellerRequest } from '@einvoice/core/api/seller';
import { openDatabase } from '@einvoice/server/db/database';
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
import { setUpSellers } from './sellers';
import { openTurnkeyDatabase } from './turnkey-database';

const START = new Date('2027-01-15T10:00:00+08:00');

const offsetFor = (time: Date) => time.getTime() - timeAt(0).getTime();

interface Options {
  bundle?: Bundle;
  env?: Record<string, string>;
  branches?: SellerRequest[];
  turnkeyDatabase?: boolean;
}

/** Server processes on one database and one folder, with all that the harness has around them. */
export async function openRig(servers: number, options: Options) {
  await using parts = new AsyncDisposableStack();
  let clockOffset = offsetFor(START);
  const clock = () => timeAt(clockOffset);

  const { env, close } = await preparePremises({
    clock,
    turnkeyDatabase: options.turnkeyDatabase,
    env: { TURNKEY_POLL_MS: '300', SECRET_KEY: '5e'.repeat(32), ...options.env },
  });
  parts.defer(close);
  // A Turnkey of our own making, so that its result files can be tampered with on their way.
  const databaseUrl = env.TURNKEY_DATABASE_URL;
  const site = await install({
    dir: env.TURNKEY_DIR,
    sellerTaxId: env.SELLER_TAX_ID,
    clock,
    databaseUrl,
  });
  const turnkey = parts.adopt(new Turnkey(site), (it) => it.close());
  const database = parts.adopt(openDatabase(env.DATABASE_URL), (it) => it.close());
  const store = openStore(database);
  const proxy = parts.use(await openDatabaseProxy(env.DATABASE_URL));
  const turnkeyDatabase = databaseUrl ? parts.use(await openTurnkeyDatabase(databaseUrl)) : null;

  const envs = Array.from({ length: servers }, (_, index) => ({
    ...env,
    DATABASE_URL: proxy.urlFor(index),
    TURNKEY_DATABASE_URL: turnkeyDatabase?.proxy.urlFor(index) ?? '',
  }));
  const fleet = parts.use(await startFleet(envs, { clockOffset, traps: [] }, options.bundle));
  if (!(await until(() => fleet.listening().length === servers))) {
    throw new Error([...fleet.seen.errors.keys()].join('\n'));
  }
  const access = await setUpSellers(store, env, options.branches ?? [], clock());
  const client = parts.use(createClient(fleet, access));

  const opened = parts.move();
  return {
    ...{ clock, turnkey, turnkeyDatabase, store, proxy, fleet, client },
    sellers: access.sellers,
    db: database.db,
    longRunning: database.longRunning,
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
