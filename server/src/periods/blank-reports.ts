import type { BlankNumbers } from '@einvoice/core/api/period';
import type { NumberRange } from '@einvoice/core/api/track';
import { blankNumbers } from '@einvoice/core/periods/closing';
import { splitAtBooklets, subtract, wholeBooklets } from '@einvoice/core/tracks/ranges';
import type { Context } from '../context';
import { changeStates } from '../outbox/states';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import { assignerOf } from '../tracks/replies';
import { labelPeriod } from './numbers';
import { isUnderWay, queueReport } from './report-messages';

const MAX_RANGES = 10_000;

const rangesOf = (prefix: string, blanks: BlankNumbers[]): NumberRange[] =>
  blanks.flatMap((blank) => (blank.prefix === prefix ? blank.ranges : []));

/** Split at booklets, since the platform has been known to reject a range that crosses them. */
function* inMessages(ranges: NumberRange[]): Generator<NumberRange[]> {
  const message: NumberRange[] = [];
  for (const range of splitAtBooklets(ranges)) {
    message.push(range);
    if (message.length === MAX_RANGES) yield message.splice(0);
  }
  if (message.length > 0) yield message;
}

/**
 * A report goes wrong when an invoice that was withdrawn or abandoned turns up on the platform after
 * all. If the platform has stored the report, it no longer stands for that booklet, whose next report
 * replaces the ranges that it overlaps. Otherwise it is given up whole.
 */
async function revise(
  context: Context,
  trx: Transaction,
  message: MessageRow,
  report: BlankNumbers,
  blanks: BlankNumbers[],
): Promise<void> {
  // It is on its way, and its verdict brings us back here.
  if (isUnderWay(message)) return;
  const { prefix, ranges } = report;
  const wrong = subtract(ranges, rangesOf(prefix, blanks));
  if (wrong.length === 0) return;

  const stored = message.state === 'uploaded';
  const sound = stored ? subtract(ranges, wrong.map(wholeBooklets)) : [];
  await trx.blankReports.save(message.id, { ...report, ranges: sound });
  if (!stored) await changeStates(context, trx, [{ message, to: 'abandoned' }]);
}

/**
 * Reports those of the numbers that no report stands for yet. Reports therefore do not overlap, and
 * one that failed can be resent at any time without undoing a later one.
 */
export async function reportNumbers(
  context: Context,
  trx: Transaction,
  { period, prefix, ranges: blank }: BlankNumbers,
): Promise<void> {
  const reported = rangesOf(prefix, await trx.blankReports.of(period));
  const tracks = (await trx.tracks.of([period])).filter((track) => track.prefix === prefix);
  // A report names one head office.
  for (const [assignedBy, own] of Map.groupBy(tracks, assignerOf)) {
    const others = subtract(tracks, own);
    for (const ranges of inMessages(subtract(blank, [...reported, ...others]))) {
      const report = { period, prefix, ranges, assignedBy };
      await trx.blankReports.save(await queueReport(context, trx, 'E0402', report), report);
    }
  }
}

/** Brings a closed period's reports into line with the numbers that are blank now. */
export async function reportBlanks(
  context: Context,
  trx: Transaction,
  period: string,
): Promise<void> {
  await trx.tracks.lockPeriods([period]);
  const blanks = blankNumbers(await labelPeriod(trx, period), ({ state }) => state === 'sealed');
  const reports = await trx.blankReports.of(period);
  for (const message of await trx.messages.lock(reports.map(({ messageId }) => messageId))) {
    const report = reports.find(({ messageId }) => messageId === message.id);
    if (report) await revise(context, trx, message, report, blanks);
  }
  for (const blank of blanks) await reportNumbers(context, trx, blank);
}
