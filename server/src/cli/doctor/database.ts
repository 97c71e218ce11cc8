import { MINUTE, taiwanDateTime } from '@einvoice/core/time';
import { schemaState } from '../../db/migrate';
import { readFacts, unmetRequirements } from '../../db/requirements';
import { checkStamp } from '../../turnkey/stamp';
import { failureOf, fault, ok, warning, type Check } from './finding';

const NEXT_STEPS = {
  empty: ' The first start will set it up.',
  old: ' The next start will upgrade it.',
  current: '',
};

export const checkDatabase: Check = async function* ({ database, store, settings }) {
  const failure = await failureOf(store.ping());
  if (failure) {
    yield fault(
      `Cannot connect: ${failure}`,
      "Start PostgreSQL, and check DATABASE_URL's host, name, user and password.",
    );
    return;
  }
  const facts = await readFacts(database.db);
  for (const [cause, remedy] of unmetRequirements(facts)) yield fault(cause, remedy);
  if (!facts.mayCreate)
    yield fault('This user may not create tables.', "Make it the database's owner.");
  if (!facts.isDurable) {
    yield warning('A power cut could lose sales.', 'Turn on fsync and synchronous_commit.');
  }
  if (!facts.isVacuumed) yield warning('It will get slow as it grows.', 'Turn on autovacuum.');

  const state = await schemaState(database);
  const stamp = state !== 'empty' && (await store.installation.find());
  if (stamp) checkStamp('The database', stamp, settings);
  yield ok(`PostgreSQL ${facts.version} answers.${NEXT_STEPS[state]}`);
};

export const checkClock: Check = async function* ({ database, clock }) {
  const { now } = await readFacts(database.db);
  const gap = Math.abs(Date.parse(now) - clock().getTime());
  yield gap < MINUTE
    ? ok(`${taiwanDateTime(clock())} in Taiwan. Compare it with your phone.`)
    : fault(
        `This clock and the database's are ${Math.round(gap / MINUTE)} min apart.`,
        'Keep both machines on network time: timedatectl set-ntp true',
      );
};
