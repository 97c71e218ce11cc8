import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describeAlert, type AlertFacts } from '@einvoice/core/alerts/describe';
import { periodOf } from '@einvoice/core/period';
import { pino } from 'pino';
import { databaseBehind, missingAmong, trackAlerts } from '../../alerts/number-alerts';
import { forFirstSeller, type Context } from '../../context';
import { schemaState } from '../../db/migrate';
import { labelPeriod } from '../../periods/numbers';
import { talliesAgree } from '../../periods/tallies';
import { numbersLeft } from '../../tracks/numbering';
import { fault, ok, warning, type Check, type Finding, type Setup } from './finding';

/** Null until this release has started on the database. */
async function contextOf(setup: Setup): Promise<Context | null> {
  if ((await schemaState(setup.database)) !== 'current') return null;
  const installation = await setup.store.installation.find();
  if (!installation) return null;
  const secrets = await setup.store.installation.secrets();
  return forFirstSeller({
    ...setup,
    environment: setup.settings,
    installation,
    secrets,
    log: pino(),
  });
}

function findingOf(facts: AlertFacts): Finding {
  const { severity, message, action } = describeAlert(facts);
  return severity === 'critical' ? fault(message, action) : warning(message, action);
}

export const checkTracks: Check = async function* (setup) {
  const context = await contextOf(setup);
  if (!context) {
    yield (await schemaState(setup.database)) === 'old'
      ? warning('They are checked after the upgrade.', 'Start the server, and run this again.')
      : warning('There are none yet.', 'Start the server, and import them under Tracks.');
    return;
  }
  // Reading the marks would make their folder.
  const hasMarks = existsSync(join(setup.settings.stateDir, context.installation.id));
  const alerts = [
    ...(hasMarks ? await databaseBehind(context) : []),
    ...(await trackAlerts(context)),
  ];
  yield* alerts.map(findingOf);
  if (alerts.length > 0) return;
  const period = periodOf(setup.clock());
  yield ok(`Period ${period} has ${await numbersLeft(context, period)} numbers left.`);
};

/** Reads every invoice, where the screens and the alerts go by the tallies. */
export const checkBooks: Check = async function* (setup) {
  const context = await contextOf(setup);
  if (!context) return;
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
};
