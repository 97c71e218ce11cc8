import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describeAlert, type AlertFacts } from '@einvoice/core/alerts/describe';
import { periodOf } from '@einvoice/core/period';
import { databaseBehind, missingAmong, trackAlerts } from '../../alerts/number-alerts';
import { schemaState } from '../../db/migrate';
import { labelPeriod } from '../../periods/numbers';
import { talliesAgree } from '../../periods/tallies';
import { numbersLeft } from '../../tracks/numbering';
import { fault, ok, warning, type Check, type Finding } from './finding';
import { ofEachSeller } from './sellers';

function findingOf(facts: AlertFacts): Finding {
  const { severity, message, action } = describeAlert(facts);
  return severity === 'critical' ? fault(message, action) : warning(message, action);
}

const checkSupply = ofEachSeller(async function* (context) {
  // Reading the marks would make their folder.
  const hasMarks = existsSync(join(context.settings.stateDir, context.installation.id));
  const alerts = [
    ...(hasMarks ? await databaseBehind(context) : []),
    ...(await trackAlerts(context)),
  ];
  yield* alerts.map(findingOf);
  if (alerts.length > 0) return;
  const period = periodOf(context.clock());
  yield ok(`Period ${period} has ${await numbersLeft(context, period)} numbers left.`);
});

export const checkTracks: Check = async function* (setup) {
  const findings = await Array.fromAsync(checkSupply(setup));
  if (findings.length > 0) return yield* findings;
  yield (await schemaState(setup.database)) === 'old'
    ? warning('They are checked after the upgrade.', 'Start the server, and run this again.')
    : warning('There are none yet.', 'Start the server, and import them under Tracks.');
};

/** Reads every invoice, where the screens and the alerts go by the tallies. */
export const checkBooks = ofEachSeller(async function* (context) {
  const findings: Finding[] = [];
  for (const period of await context.store.closedPeriods.withOpenOnes()) {
    if (!(await talliesAgree(context.store, period))) {
      const text = `The figures of period ${period} differ from its invoices and allowances.`;
      findings.push(fault(text, 'Run the command "tallies rebuild".'));
    }
    const tracks = await context.store.snapshot((store) => labelPeriod(store, period));
    findings.push(...missingAmong(tracks).map(findingOf));
  }
  yield* findings.length > 0
    ? findings
    : [ok('The figures agree with the invoices, and no number is missing.')];
});
