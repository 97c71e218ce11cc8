import { isDropped } from '@einvoice/core/transmission/message';
import type { MessageRow } from '../../store/messages/messages';
import { isUploaded } from './checks';
import type { Check } from './round';
import { SCENARIO_COUNT } from './scenarios';

export type Outcome = 'passed' | 'waiting' | 'failed';

const wasDropped = ({ state }: MessageRow): boolean => isDropped(state);
const hasFailed = ({ state }: MessageRow): boolean => state === 'failed';

export function outcomeOf({ messages }: Pick<Check, 'messages'>): Outcome {
  if (messages.some(hasFailed) || messages.some(wasDropped)) return 'failed';
  return messages.every(isUploaded) ? 'passed' : 'waiting';
}

const messagesOf = (checks: Check[]): MessageRow[] => checks.flatMap(({ messages }) => messages);

export const overallOutcome = (checks: Check[]): Outcome =>
  outcomeOf({ messages: messagesOf(checks) });

export function progress(checks: Check[]): string {
  const passed = checks.filter((check) => outcomeOf(check) === 'passed');
  const inState = Object.groupBy(messagesOf(checks), ({ state }) => state);
  const counts = (['pending', 'taken', 'uploaded', 'failed'] as const).map(
    (state) => `${inState[state]?.length ?? 0} ${state}`,
  );
  return `${passed.length} of ${checks.length} items passed. Messages: ${counts.join(', ')}.`;
}

/** A scenario has passed once all its parts have. */
export function score(checks: Check[]): string {
  const parts = checks.filter(({ id }) => /^\d/.test(id));
  const scenarios = [...Map.groupBy(parts, ({ id }) => parseInt(id)).values()];
  const passed = scenarios.filter((scenario) => overallOutcome(scenario) === 'passed');
  return `${passed.length} of ${SCENARIO_COUNT} scenarios passed.`;
}

const row = (id: string, title: string, outcome: string, rest: string): string =>
  id.padEnd(8) + title.padEnd(32) + outcome.padEnd(9) + rest;

function rowsOf(check: Check): string[] {
  const rows = [row(check.id, check.title, outcomeOf(check), check.numbers)];
  const failure = check.messages.find(hasFailed);
  if (!failure) return rows;
  const { type, reference, rejectCode, rejectReason } = failure;
  const cause = [rejectCode, rejectReason].filter(Boolean).join(' ');
  return [...rows, `        ${type} ${reference}: ${cause}`];
}

export const table = (checks: Check[]): string[] => [
  row('Item', 'Scenario', 'Result', 'Number to enter'),
  ...checks.flatMap(rowsOf),
];

const ADVICE: [applies: (message: MessageRow) => boolean, advice: string][] = [
  [hasFailed, "Mend what failed, resend it on the app's Transmission screen, and run this again."],
  [
    (message) => hasFailed(message) && message.type === 'E0402',
    'The platform may refuse a blank report until its period has ended. The other results stand.',
  ],
  [wasDropped, 'A test invoice was withdrawn or abandoned. Start afresh with a new --round.'],
  [
    ({ state, waiting }) => state === 'pending' && !waiting,
    'Files await Turnkey. Check that its upload task is running, and run this again.',
  ],
  [({ state }) => state === 'taken', 'Verdicts are still to come. Run this again later.'],
];

export function nextSteps(checks: Check[]): string[] {
  if (overallOutcome(checks) === 'passed') {
    return ['Every item passed. Enter these numbers on the test platform.'];
  }
  const messages = messagesOf(checks);
  return ADVICE.filter(([applies]) => messages.some(applies)).map(([, advice]) => advice);
}
