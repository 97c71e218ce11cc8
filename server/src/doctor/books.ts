import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { describeAlert, type AlertFacts } from '@einvoice/core/alerts/describe';
import type { Finding } from '@einvoice/core/api/setup';
import { fault, ok, warning } from '@einvoice/core/doctor/describe';
import { periodOf } from '@einvoice/core/period';
import { databaseBehind, missingAmong, trackAlerts } from '../alerts/number-alerts';
import { schemaState } from '../db/migrate';
import { labelPeriod } from '../periods/numbers';
import { talliesAgree } from '../periods/tallies';
import { numbersLeft } from '../tracks/numbering';
import { failureOf, type Check } from './check';
import { ofEachSeller } from './sellers';

function findingOf(facts: AlertFacts): Finding {
  const { severity, kind, count, period, subject, message, action } = describeAlert(facts);
  return (severity === 'critical' ? fault : warning)('alert', {
    ...{ kind, message, action },
    ...{ count: String(count ?? 0), period: period ?? '', subject: subject ?? '' },
  });
}

const checkSupply = ofEachSeller(async function* (context) {
  // Reading the marks would make their folder.
  const hasMarks = !(await failureOf(
    access(join(context.settings.stateDir, context.installation.id)),
  ));
  const alerts = [
    ...(hasMarks ? await databaseBehind(context) : []),
    ...(await trackAlerts(context)),
  ];
  yield* alerts.map(findingOf);
  if (alerts.length > 0) return;
  const period = periodOf(context.clock());
  yield ok('numbers_left', { period, count: String(await numbersLeft(context, period)) });
});

export const checkTracks: Check = async function* (subject) {
  const findings = await Array.fromAsync(checkSupply(subject));
  if (findings.length > 0) return yield* findings;
  yield (await schemaState(subject.database)) === 'old'
    ? warning('tracks_await_upgrade')
    : warning('tracks_await_start');
};

/** Reads every invoice, where the screens and the alerts go by the tallies. */
export const checkBooks = ofEachSeller(async function* (context) {
  const findings: Finding[] = [];
  for (const period of await context.store.closedPeriods.withOpenOnes()) {
    if (!(await talliesAgree(context.store, period))) {
      findings.push(fault('tallies_differ', { period }));
    }
    const tracks = await context.store.snapshot((store) => labelPeriod(store, period));
    findings.push(...missingAmong(tracks).map(findingOf));
  }
  yield* findings.length > 0 ? findings : [ok('books_agree')];
});
