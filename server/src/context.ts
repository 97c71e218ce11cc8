import type { Knex } from 'knex';
import { destination, pino, type Logger } from 'pino';
import { openDatabase } from './db/database';
import { stampDatabase, type Installation } from './db/installation';
import { migrate } from './db/migrate';
import { createHistory, type History } from './events/history';
import type { Settings } from './settings';
import { readFolderStamp, stampFolder } from './turnkey/stamp';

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

/** Connects, migrates and checks the stamps. The caller ends it with `db.destroy()`. */
export async function openContext(settings: Settings, clock: Clock): Promise<Context> {
  const log = pino(
    { level: settings.logLevel, serializers: { err: loggedError } },
    // Lines go out in blocks, since a write for each slows a burst of sales.
    destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
  );
  const db = openDatabase(settings.databaseUrl, (message) => log.warn(message));
  try {
    const folder = await readFolderStamp(settings);
    await migrate(db);
    // An empty database beside a used folder takes over its id, and so its marks in STATE_DIR.
    const installation = await stampDatabase(db, settings, folder?.id);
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
