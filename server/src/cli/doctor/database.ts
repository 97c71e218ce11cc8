import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describeAlert } from '@einvoice/core/alerts/describe';
import type { Alert } from '@einvoice/core/api/alert';
import { periodOf } from '@einvoice/core/period';
import { MINUTE, taiwanDateTime } from '@einvoice/core/time';
import type { Knex } from 'knex';
import { pino } from 'pino';
import { databaseBehind, trackAlerts } from '../../alerts/number-alerts';
import { checkStamp, type Installation } from '../../db/installation';
import { createHistory } from '../../events/history';
import { numbersLeft } from '../../tracks/queries';
import { failureOf, fault, ok, warning, type Check, type Finding } from './finding';

const OLDEST_POSTGRES = 15;

const FACTS = /* sql */ `
  select current_setting('server_version_num')::integer / 10000 as version,
    current_setting('server_encoding') = 'UTF8' as is_utf8,
    'off' not in (current_setting('fsync'), current_setting('synchronous_commit')) as is_durable,
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create') as may_create,
    exists (select from pg_available_extensions where name = 'btree_gist') as has_extension
`;

const readStamp = async (db: Knex): Promise<Installation | undefined> =>
  (await db.schema.hasTable('installation')) ? db('installation').first() : undefined;

export const checkDatabase: Check = async function* ({ db, settings }) {
  const failure = await failureOf(db.raw('select 1'));
  if (failure) {
    yield fault(
      `Cannot connect: ${failure}`,
      "Start PostgreSQL, and check DATABASE_URL's host, name, user and password.",
    );
    return;
  }
  const [{ version, isUtf8, isDurable, mayCreate, hasExtension }] = await db.raw(FACTS);
  if (version < OLDEST_POSTGRES) {
    yield fault(`PostgreSQL ${version} is too old.`, `Use ${OLDEST_POSTGRES} or later.`);
  }
  if (!isUtf8) yield fault('Its encoding is not UTF8.', 'Make it with: createdb --encoding=UTF8');
  if (!mayCreate) yield fault('This user may not create tables.', "Make it the database's owner.");
  if (!hasExtension) {
    yield fault('btree_gist is missing.', "Install PostgreSQL's contrib package.");
  }
  if (!isDurable) {
    yield warning('A power cut could lose sales.', 'Turn on fsync and synchronous_commit.');
  }
  const stamp = await readStamp(db);
  if (stamp) checkStamp('The database', stamp, settings);
  yield ok(`PostgreSQL ${version} answers.${stamp ? '' : ' The first start will set it up.'}`);
};

export const checkClock: Check = async function* ({ db, clock }) {
  const [{ now }] = await db.raw('select now()');
  const gap = Math.abs(Date.parse(now) - clock().getTime());
  yield gap < MINUTE
    ? ok(`${taiwanDateTime(clock())} in Taiwan. Compare it with your phone.`)
    : fault(
        `This clock and the database's are ${Math.round(gap / MINUTE)} min apart.`,
        'Keep both machines on network time: timedatectl set-ntp true',
      );
};

const findingOf = ({ severity, message, action }: Alert): Finding =>
  severity === 'critical' ? fault(message, action) : warning(message, action);

export const checkTracks: Check = async function* (setup) {
  const installation = await readStamp(setup.db);
  if (!installation) {
    yield warning('There are none yet.', 'Start the server, and import them under Tracks.');
    return;
  }
  const context = { ...setup, installation, log: pino(), history: createHistory() };
  // Reading the marks would make their folder.
  const hasMarks = existsSync(join(setup.settings.stateDir, installation.id));
  const alerts = [
    ...(hasMarks ? await databaseBehind(context) : []),
    ...(await trackAlerts(context)),
  ];
  if (alerts.length > 0) {
    yield* alerts.map(describeAlert).map(findingOf);
    return;
  }
  const period = periodOf(setup.clock());
  yield ok(`Period ${period} has ${await numbersLeft(context, period)} numbers left.`);
};
