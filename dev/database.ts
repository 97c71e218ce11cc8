import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export const serverUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;

/** Runs SQL on a connection of its own, so that no setting that it changes outlasts it. */
export async function runSql<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

async function administer(statement: string): Promise<void> {
  try {
    await runSql(serverUrl, statement);
  } catch (cause) {
    throw new Error(
      'Cannot make a database on PostgreSQL. Set DATABASE_URL to a user who may create ' +
        'databases, such as DATABASE_URL=postgres://postgres:password@localhost:5432/postgres',
      { cause },
    );
  }
}

const quotedNameIn = (url: string): string => pg.escapeIdentifier(new URL(url).pathname.slice(1));

export const dropDatabase = (url: string): Promise<void> =>
  administer(`drop database if exists ${quotedNameIn(url)} with (force)`);

/** A new database on the server that `DATABASE_URL` names: empty, or a copy of an unused one. */
export async function createDatabase(label: string, copyOfUrl?: string): Promise<ScratchDatabase> {
  const name = `einvoice_${label}_${randomBytes(4).toString('hex')}`;
  const quoted = pg.escapeIdentifier(name);
  const template = copyOfUrl ? quotedNameIn(copyOfUrl) : 'template0';
  await administer(`create database ${quoted} template ${template} encoding 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => dropDatabase(url.href) };
}
