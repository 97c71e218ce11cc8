import assert from 'node:assert';
import type { Knex } from 'knex';

const OLDEST_POSTGRES = 15;
const EXTENSIONS = ['btree_gist', 'pg_trgm'];

export interface DatabaseFacts {
  version: number;
  encoding: string;
  isReadOnly: boolean;
  isDurable: boolean;
  isVacuumed: boolean;
  mayCreate: boolean;
  extensions: string[];
  now: string;
}

const FACTS = /* sql */ `
  select current_setting('server_version_num')::integer / 10000 as version,
    current_setting('server_encoding') as encoding,
    current_setting('transaction_read_only')::boolean as is_read_only,
    'off' not in (current_setting('fsync'), current_setting('synchronous_commit')) as is_durable,
    current_setting('autovacuum')::boolean as is_vacuumed,
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege(current_schema(), 'create') is true as may_create,
    array(select name::text from pg_available_extensions) as extensions,
    now()
`;

export const readFacts = async (db: Knex): Promise<DatabaseFacts> =>
  (await db.raw<DatabaseFacts[]>(FACTS))[0] ?? assert.fail();

/** Why the server cannot run on this database. */
export function* unmetRequirements(
  facts: DatabaseFacts,
): Generator<[cause: string, remedy: string]> {
  const { version, encoding, isReadOnly, extensions } = facts;
  if (version < OLDEST_POSTGRES) {
    yield [`PostgreSQL ${version} is too old.`, `Use ${OLDEST_POSTGRES} or later.`];
  }
  if (encoding !== 'UTF8') {
    yield [
      `The database's encoding is ${encoding}, not UTF8.`,
      'Make one with "createdb --encoding=UTF8 --template=template0", and restore any data into it.',
    ];
  }
  if (isReadOnly) {
    yield [
      'The database is read-only.',
      'Point DATABASE_URL at the primary, and see that default_transaction_read_only is off.',
    ];
  }
  for (const name of EXTENSIONS.filter((needed) => !extensions.includes(needed))) {
    yield [`The extension ${name} is missing.`, "Install PostgreSQL's contrib package."];
  }
}
