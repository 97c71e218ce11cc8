import { splitNumber } from '@einvoice/core/invoice-number';
import { reportNumbers } from '../../periods/blank-reports';
import { whileClosing } from '../../periods/closing';
import type { MessageRow } from '../../store/messages/messages';
import type { Check, Round } from './round';
import { PLAIN_SALE, VOLUME, type Scenario } from './scenarios';
import { advanceShares, numbersToShare } from './shares';

const VOLUME_SALES = Array.from({ length: VOLUME }, (_, index) => `volume-${index + 1}`);
const spareSale = (attempt: number): string => `blank-${attempt}`;

export const isUploaded = ({ state }: MessageRow): boolean => state === 'uploaded';

const references = (messages: MessageRow[]): string[] => [
  ...new Set(messages.map(({ reference }) => reference)),
];

/** A step waits until all before it is uploaded, so that a void is never a withdrawal. */
async function advanceScenario(round: Round, scenario: Scenario): Promise<Check> {
  const { id, title, sale, steps } = scenario;
  const [invoiceId = ''] = await round.invoices([id], sale);
  const messages = await round.context.store.messages.about([invoiceId]);
  const next = steps.find((step) => !messages.some(({ type }) => type === step));
  if (next && messages.every(isUploaded)) {
    await round.take(next, invoiceId);
    return advanceScenario(round, scenario);
  }
  return { id, title, numbers: references(messages).join(', allowance '), messages };
}

/** A number made blank by withdrawing its invoice. If Turnkey is quicker, it tries another. */
async function spareNumber(round: Round, attempt = 1): Promise<string> {
  const [invoiceId = ''] = await round.invoices([spareSale(attempt)], PLAIN_SALE);
  await round.take('F0501', invoiceId);
  const { number, transmission } = await round.context.store.invoices.getHead(invoiceId);
  return transmission === 'withdrawn' ? number : spareNumber(round, attempt + 1);
}

/** Reports one number and leaves the period open, so that testing can go on whatever the verdict. */
async function advanceBlankReport(round: Round): Promise<Check> {
  const { context, period } = round;
  const number = await spareNumber(round);
  const { prefix, serial } = splitNumber(number);
  const blank = { period, prefix, ranges: [{ startNo: serial, endNo: serial }] };
  await whileClosing(context, (trx) => reportNumbers(context, trx, blank));

  const reports = await context.store.blankReports.statesIn(period);
  const last = reports.findLast((report) => report.prefix === prefix);
  const messages = last ? [await context.store.messages.get(last.id)] : [];
  return { id: 'A7', title: 'Blank number report (E0402)', numbers: number, messages };
}

async function advanceVolume(round: Round): Promise<Check> {
  const ids = await round.invoices(VOLUME_SALES, PLAIN_SALE);
  const messages = await round.context.store.messages.about(ids);
  const numbers = references(messages);
  const title = `${VOLUME} invoices`;
  return { id: 'Volume', title, numbers: `${numbers[0]} to ${numbers.at(-1)}`, messages };
}

export const numbersNeeded = async (round: Round, scenarios: Scenario[]): Promise<number> =>
  (await round.unissued([...scenarios.map(({ id }) => id), spareSale(1), ...VOLUME_SALES])) +
  (await numbersToShare(round));

/** Does whatever can be done now, and says where each check stands. */
export async function advance(round: Round, scenarios: Scenario[]): Promise<Check[]> {
  const checks: Check[] = [];
  for (const scenario of scenarios) checks.push(await advanceScenario(round, scenario));
  return [
    ...checks,
    await advanceBlankReport(round),
    ...(await advanceShares(round)),
    await advanceVolume(round),
  ];
}
