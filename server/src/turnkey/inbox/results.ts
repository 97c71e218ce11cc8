import { MESSAGE_TYPES, type DayCounts, type MessageType } from '@einvoice/core/api/message';
import { isReport, MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import type { Outcome } from '../../db/column-types';
import {
  batchIdOf,
  joinRejections,
  NO_REJECTION,
  readDate,
  readTime,
  type Batch,
  type BatchVerdict,
  type Rejection,
} from '../verdict';
import { find, findAll, textOf, type Element } from './element';
import { Unreadable } from './unreadable';

const SUCCESS = '00000';

/** What a result file says of one batch. */
export interface BatchResult {
  batch: Batch;
  verdicts: BatchVerdict[];
  /** A ProcessResult's failure that names no document. The summary will say which ones failed. */
  rejection: Rejection | null;
  /** A SummaryResult's counts. */
  counts: DayCounts | null;
  /** How many reports the batch held, if it was one of reports. */
  reports?: number;
}

/** Null for a type that we never send. */
function readHeading(info: Element | undefined): { batch: Batch; type: MessageType } | null {
  const name = textOf(info, 'Id');
  if (!name) throw new Unreadable('It names no batch.');
  const type = MESSAGE_TYPES.find((known) => (textOf(info, 'MessageType') || name).includes(known));
  return type ? { type, batch: { id: batchIdOf(name), sentAt: readTime(name) } } : null;
}

const reportsIn = (info: Element | undefined, type: MessageType): number | undefined =>
  isReport(type) ? Number(/^\d{1,9}$/.exec(textOf(info, 'Size'))?.[0]) || 1 : undefined;

/** That Parameter0 is the document's number and Parameter1 its date is a guess, so we look wider. */
function namedIn(info: Element, type: MessageType): Pick<BatchVerdict, 'reference' | 'date'> {
  const parameters = info.children
    .filter(({ name }) => name.startsWith('Parameter'))
    .map(({ text }) => text);
  const numbers = {
    invoice: /\b[A-Z]{2}\d{8}\b/.exec([...parameters, textOf(info, 'Description')].join(' '))?.[0],
    allowance: parameters.find((text) => /^\w{10,16}$/.test(text)),
  };
  const { document } = MESSAGE_KINDS[type];
  const reference = document && numbers[document];
  return { reference: reference ?? null, date: readDate(textOf(info, 'Parameter1')) };
}

export function readProcessResult(root: Element): BatchResult | null {
  const heading = readHeading(find(root, 'MessageInfo'));
  if (!heading) return null;
  const all = findAll(find(root, 'Result'), 'Info').map((info): BatchVerdict => {
    const code = textOf(info, 'Code');
    if (!code) throw new Unreadable('One of its results has no code.');
    const verdict =
      code === SUCCESS
        ? { outcome: 'accepted' as const, ...NO_REJECTION }
        : { outcome: 'rejected' as const, code, reason: textOf(info, 'Description') || null };
    return { ...heading, ...namedIn(info, heading.type), ...verdict };
  });
  const unnamedFailures = all.filter(
    ({ reference, outcome }) => !reference && outcome === 'rejected',
  );
  // A report is alone in its batch. Of any other batch, a bare success settles nothing.
  const verdicts = isReport(heading.type)
    ? [...unnamedFailures, ...all].slice(0, 1)
    : all.filter(({ reference }) => reference);
  return {
    batch: heading.batch,
    verdicts,
    rejection: joinRejections(unnamedFailures),
    counts: null,
    reports: reportsIn(find(root, 'MessageInfo'), heading.type),
  };
}

function countIn(list: Element | undefined): number {
  const count = textOf(list, 'Count');
  if (!/^\d{0,9}$/.test(count)) throw new Unreadable('One of its counts is not a number.');
  return Number(count);
}

/** One `Message` of a SummaryResult. It has no error codes, and need not list a report. */
export function readSummaryMessage(message: Element): BatchResult | null {
  const heading = readHeading(find(message, 'Info'));
  if (!heading) return null;
  const [total, good, failed] = ['Total', 'Good', 'Failed'].map((name) => find(message, name));

  const listed = (list: Element | undefined, outcome: Outcome): BatchVerdict[] => {
    const verdict = { ...heading, ...NO_REJECTION, outcome, reference: null, date: null };
    if (isReport(heading.type)) return countIn(list) > 0 ? [verdict] : [];
    return findAll(list, 'Invoice').map((entry) => ({
      ...verdict,
      reference: textOf(entry, 'ReferenceNumber'),
      date: readDate(textOf(entry, 'InvoiceDate')),
    }));
  };
  return {
    batch: heading.batch,
    verdicts: [...listed(good, 'accepted'), ...listed(failed, 'rejected')],
    rejection: null,
    counts: isReport(heading.type)
      ? null
      : { sent: countIn(total), accepted: countIn(good), failed: countIn(failed) },
    reports: reportsIn(find(message, 'Info'), heading.type),
  };
}
