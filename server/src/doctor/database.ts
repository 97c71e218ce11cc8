import { fault, ok, warning } from '@einvoice/core/doctor/describe';
import { MINUTE, taiwanDateTime } from '@einvoice/core/time';
import { schemaState } from '../db/migrate';
import { readFacts, unmetRequirements } from '../db/requirements';
import { checkStamp } from '../turnkey/stamp';
import { failureOf, type Check } from './check';

export const checkDatabase: Check = async function* ({ database, store, settings }) {
  const failure = await failureOf(store.ping());
  if (failure) return yield fault('database_unreachable', { cause: failure });
  const facts = await readFacts(database.db);
  for (const [cause, remedy] of unmetRequirements(facts)) {
    yield fault('database_unfit', { cause, remedy });
  }
  if (!facts.mayCreate) yield fault('database_not_owned');
  if (!facts.isDurable) yield warning('database_not_durable');
  if (!facts.isVacuumed) yield warning('database_not_vacuumed');

  const state = await schemaState(database);
  const stamp = state !== 'empty' && (await store.installation.find());
  if (stamp) checkStamp('The database', stamp, settings);
  yield ok(`database_${state}`, { version: String(facts.version) });
};

export const checkClock: Check = async function* ({ database, clock }) {
  const { now } = await readFacts(database.db);
  const gap = Math.abs(Date.parse(now) - clock().getTime());
  yield gap < MINUTE
    ? ok('clocks_agree', { time: taiwanDateTime(clock()) })
    : fault('clocks_differ', { minutes: String(Math.round(gap / MINUTE)) });
};
