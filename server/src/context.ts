import { readdir } from 'node:fs/promises';
import type { Knex } from 'knex';
import { destination, pino, type Logger } from 'pino';
import { openDatabase } from './db/database';
import { stampDatabase, type Installation } from './db/installation';
import { migrate } from './db/migrate';
import { createHistory, type History } from './events/history';
import { SetupError, type Settings } from './settings';
import { ifMissing } from './turnkey/fs-errors';
import { asUnreadable, readFolderStamp, stampFolder } from './turnkey/stamp';

/** The one source of time. SQL's clock is never used. */
export type Clock = () => Date;

/** What every feature works with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  db: Knex;
  log: Logger;
  installation: Installation;
  history: History;
}

/** Work that the background loop repeats, on one server at a time. */
export type Job = (context: Context) => Promise<void>;

// A database error's other fields quote the row, with the buyer's details in it.
const loggedError = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({
  name,
  message,
  stack,
  code,
});

/**
 * An empty database takes its id from the folder's stamp, and with it the marks in STATE_DIR. With a
 * new id it would pass the marks by, and could give out the same numbers again.
 */
async function refuseIfIdIsNeeded(db: Knex, settings: Settings, cause: Error): Promise<void> {
  if (await db('installation').first('id')) return;
  const earlierIds = await readdir(settings.stateDir).catch(ifMissing);
  if (!earlierIds?.length) return;
  throw new SetupError(
    `The database is empty, STATE_DIR is not, and only Turnkey's folder can tell whether they belong together. It cannot be read: ${cause.message}`,
  );
}

/** Only a stamp that says something else stops the start. The loop raises the alert for the rest. */
async function openInstallation(db: Knex, settings: Settings): Promise<Installation> {
  const stamp = await readFolderStamp(settings).catch(asUnreadable);
  await migrate(db);
  if (!(stamp instanceof Error)) return stampDatabase(db, settings, stamp?.id);
  await refuseIfIdIsNeeded(db, settings, stamp);
  return stampDatabase(db, settings);
}

/** Connects, migrates and checks the stamps. The caller ends it with `db.destroy()`. */
export async function openContext(settings: Settings, clock: Clock): Promise<Context> {
  const log = pino(
    { level: settings.logLevel, serializers: { err: loggedError } },
    // Lines go out in blocks, since a write for each slows a burst of sales.
    destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
  );
  const db = openDatabase(settings.databaseUrl, (message) => log.warn(message));
  try {
    const installation = await openInstallation(db, settings);
    // Trouble with the folder must not stop sales: the loop tries again, and raises the alert.
    await stampFolder(settings, installation).catch((err) =>
      log.warn({ err }, 'Cannot stamp folder'),
    );
    return { settings, clock, db, log, installation, history: createHistory() };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
