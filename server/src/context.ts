import type { Seller } from '@einvoice/core/api/terms';
import { destination, pino, type Logger } from 'pino';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { openInstallation } from './installation';
import { settingsOf } from './seller-settings';
import type { ServerSettings, Settings } from './settings';
import type { Installation, Secrets } from './store/installation';
import { FIRST_SELLER_ID, type SellerRow } from './store/sellers';
import { openStore, type SharedStore, type Store } from './store/store';
import { asUnreadable, readFolderStamp, stampFolder } from './turnkey/stamp';

/** The one source of time. SQL's clock is never used. */
export type Clock = () => Date;

/** For work that is no one seller's. Its store has none of the sellers' tables. */
export interface ServerContext {
  settings: ServerSettings;
  /** Only for making a seller's context. Anything else would get the first seller's settings from it. */
  environment: Settings;
  clock: Clock;
  log: Logger;
  installation: Installation;
  secrets: Secrets;
  store: SharedStore;
}

export type KnownSeller = Seller &
  Pick<SellerRow, 'id' | 'retiredAt'> &
  Pick<Settings, 'headTaxId'>;

/** What a feature works with. Its store holds this seller's records and no other's. */
export interface Context extends ServerContext {
  settings: Settings;
  seller: KnownSeller;
  store: Store;
}

function contextOf(
  server: ServerContext,
  settings: Settings,
  known: Pick<SellerRow, 'id' | 'retiredAt'>,
): Context {
  const seller = { ...known, ...settings.seller, headTaxId: settings.headTaxId };
  return { ...server, settings, seller, store: server.store.ofSeller(seller.id) };
}

/**
 * Our own environment describes it, even if another process has stored other details since. It lacks
 * the owner's answer about withdrawal, so whatever voids takes its context from `forSeller`.
 */
export const forFirstSeller = (server: ServerContext): Context =>
  contextOf(server, server.environment, { id: FIRST_SELLER_ID, retiredAt: null });

export const forSeller = (server: ServerContext, row: SellerRow): Context =>
  contextOf(server, settingsOf(server.environment, row), { id: row.id, retiredAt: row.retiredAt });

export const forSellerWithId = async (server: ServerContext, id: number): Promise<Context> =>
  id === FIRST_SELLER_ID
    ? forFirstSeller(server)
    : forSeller(server, await server.store.sellers.get(id));

/** The first seller comes first. */
export const forAllSellers = async (server: ServerContext): Promise<Context[]> =>
  (await server.store.sellers.all()).map((row) => forSeller(server, row));

/** For a thing that all of a server's contexts share, such as a queue. It is made at its first use. */
export function onePerServer<Thing>(create: () => Thing): (context: ServerContext) => Thing {
  const made = new WeakMap<Installation, Thing>();
  return ({ installation }) => {
    const thing = made.get(installation) ?? create();
    made.set(installation, thing);
    return thing;
  };
}

/** The same, for a thing of which each seller has its own. */
export function onePerSeller<Thing>(
  create: (context: Context) => Thing,
): (context: Context) => Thing {
  const madeFor = onePerServer(() => new Map<number, Thing>());
  return (context) => {
    const made = madeFor(context);
    const thing = made.get(context.seller.id) ?? create(context);
    made.set(context.seller.id, thing);
    return thing;
  };
}

// A database error's other fields quote the row, with the buyer's details in it.
const loggedError = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({
  name,
  message,
  stack,
  code,
});

/** Connects, migrates and checks the stamps. The caller closes the database. */
export async function openContext(
  settings: Settings,
  clock: Clock,
): Promise<{ context: ServerContext; database: Database }> {
  const log = pino(
    { level: settings.logLevel, serializers: { err: loggedError } },
    // Lines go out in blocks, since a write for each slows a burst of sales.
    destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
  );
  const database = openDatabase(settings.databaseUrl, (message) => log.warn(message));
  const store = openStore(database);
  try {
    // Only a stamp that says something else stops the start. Other trouble with the folder must not
    // stop sales: the scheduler tries again, and raises the alert.
    const folderStamp = await readFolderStamp(settings).catch(asUnreadable);
    await migrate(database);
    const installation = await openInstallation(store, settings, folderStamp);
    await stampFolder(settings, installation).catch((err: Error) =>
      log.warn({ err }, 'Cannot stamp folder'),
    );
    const secrets = await store.installation.secrets();
    return {
      context: { settings, environment: settings, clock, log, installation, secrets, store },
      database,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
