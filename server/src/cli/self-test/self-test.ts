import { setTimeout as sleep } from 'node:timers/promises';
import { rocPeriodLabel } from '@einvoice/core/period';
import { MINUTE, taiwanTime } from '@einvoice/core/time';
import { BOOKLET } from '@einvoice/core/tracks/track';
import { listAlerts } from '../../alerts/alerts';
import { forSellerWithId, type Context } from '../../context';
import { createServer, type Server, type ServerOptions } from '../../server';
import { SetupError, type Settings } from '../../settings';
import { numbersLeft } from '../../tracks/numbering';
import { sellerIdOf } from '../with-context';
import { advance, numbersNeeded } from './checks';
import {
  nextSteps,
  outcomeOf,
  overallOutcome,
  progress,
  score,
  table,
  type Outcome,
} from './results';
import { openRound, type Check, type Round } from './round';
import { scenariosWith, type BuyerCodes } from './scenarios';

export interface SelfTestOptions extends BuyerCodes {
  /** Its tax ID, if it is not the first. */
  seller?: string;
  round: number;
  /** Minutes without news, after which it stops. */
  wait: number;
}

type WriteLine = (line: string) => void;

const FILES_ONLY =
  'TURNKEY_DATABASE_URL is not set, so a verdict may come only near 01:00 the next night.\n' +
  'If none comes now, run this again each morning: scenario 4-1 then takes four nights.';

const NO_MEMBER_CARRIER =
  'Scenarios 11 and 12 were skipped, since MEMBER_CARRIER_TYPE is not set.\n' +
  'Skip them on the platform too, with the reason that you use no member carrier.';

function refuseProduction({ platform }: Settings): void {
  if (platform === 'test') return;
  throw new SetupError(
    'The self-test issues made-up invoices, so it needs EINVOICE_PLATFORM=test.',
  );
}

async function refuseTooFewNumbers({ context, period }: Round, needed: number): Promise<void> {
  const left = await numbersLeft(context, period);
  if (left >= needed) return;
  throw new SetupError(
    `The self-test needs ${needed} numbers for ${rocPeriodLabel(period)}, and ${left} are free. ` +
      `Take ${Math.ceil((needed - left) / BOOKLET)} more booklet(s) on the test platform, add or ` +
      "start them on the app's Tracks screen, and run this again.",
  );
}

async function turnkeyTroubles(context: Context): Promise<string[]> {
  const alerts = await listAlerts(context);
  return alerts
    .filter(({ kind }) => kind.startsWith('turnkey_'))
    .map(({ message, action }) => `${message} ${action}`);
}

/** Runs the background jobs itself, so that no server is needed. It can also run beside one. */
async function follow(
  { context, scheduler }: Server,
  step: () => Promise<Check[]>,
  patienceMs: number,
  print: WriteLine,
): Promise<Check[]> {
  let shown = { news: '', at: 0 };
  await step();
  while (true) {
    await scheduler.run();
    const checks = await step();
    const news = [progress(checks), ...(await turnkeyTroubles(context))].join('\n');
    if (news !== shown.news) {
      print(`${taiwanTime(context.clock())}  ${news}`);
      shown = { news, at: performance.now() };
    } else if (performance.now() - shown.at >= patienceMs) {
      return checks;
    }
    if (checks.every((check) => outcomeOf(check) !== 'waiting')) return checks;
    await sleep(context.settings.turnkey.pollMs);
  }
}

async function run(server: Server, options: SelfTestOptions, print: WriteLine): Promise<Outcome> {
  const sellerId = await sellerIdOf(server.context.store, options.seller);
  const context = await forSellerWithId(server.context, sellerId);
  const round = openRound(context, options.round);
  const hasMemberCarrier = context.settings.memberCarrierType !== null;
  const scenarios = scenariosWith(options, hasMemberCarrier);
  await refuseTooFewNumbers(round, await numbersNeeded(round, scenarios));

  print('You can stop this at any time. Run again, it carries on where it was.');
  if (!context.settings.turnkey.databaseUrl) print(FILES_ONLY);
  const checks = await follow(
    { ...server, context },
    () => advance(round, scenarios),
    options.wait * MINUTE,
    print,
  );
  const skipped = hasMemberCarrier ? [] : [NO_MEMBER_CARRIER];
  print(['', ...table(checks), '', score(checks), ...skipped, ...nextSteps(checks)].join('\n'));
  return overallOutcome(checks);
}

export async function selfTest(
  setup: ServerOptions,
  options: SelfTestOptions,
  print: WriteLine,
): Promise<Outcome> {
  // Before the database is opened, which would stamp a new one for production.
  refuseProduction(setup.settings);
  const server = await createServer(setup);
  try {
    return await run(server, options, print);
  } finally {
    await server.app.close();
  }
}
