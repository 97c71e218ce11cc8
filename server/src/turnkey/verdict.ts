import type { MessageType } from '@einvoice/core/api/message';
import { isDate } from '@einvoice/core/time';
import type { Outcome } from '../db/column-types';

export interface Rejection {
  code: string | null;
  reason: string | null;
}

export const NO_REJECTION: Rejection = { code: null, reason: null };

/** Turnkey's own codes are negative. */
export const isTurnkeysOwn = (code: string): boolean => code.startsWith('-');

const MAX_JOINED_REJECTIONS = 5;

/** For a batch's failures that name no document. Which had which cannot be known, so each gets them all. */
export function joinRejections(rejections: Rejection[]): Rejection | null {
  const distinct = [
    ...new Map(rejections.map((rejection) => [rejection.code, rejection])).values(),
  ];
  if (!distinct[0]) return null;
  if (distinct.length === 1) return { code: distinct[0].code, reason: distinct[0].reason };
  const texts = distinct
    .slice(0, MAX_JOINED_REJECTIONS)
    .map(({ code, reason }) => `[${code}] ${reason ?? ''}`);
  return { code: null, reason: texts.join(' ') };
}

/** Messages of one type that Turnkey sent together. */
export interface Batch {
  id: string;
  /** By Turnkey's clock. */
  sentAt: Date | null;
}

export interface Verdict extends Rejection {
  outcome: Outcome;
  batch: Batch | null;
}

/** A verdict on one of our files. */
interface FileVerdict extends Verdict {
  attemptId: string;
}

/** A verdict that names a document at most, and must be matched to an attempt. */
export interface BatchVerdict extends Verdict {
  batch: Batch;
  type: MessageType;
  /** The invoice or allowance number. A blank report has none. */
  reference: string | null;
  /** The document's date, if it is given. */
  date: string | null;
}

export type AnyVerdict = FileVerdict | BatchVerdict;

export const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Result files give a batch a long name, and Turnkey's database only the UUID in it. */
export const batchIdOf = (name: string): string => UUID.exec(name)?.[0].toLowerCase() ?? name;

/** From Turnkey's `yyyyMMdd`. */
export function readDate(digits = ''): string | null {
  const date = digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return isDate(date) ? date : null;
}

/** Finds Turnkey's `yyyyMMddHHmmssSSS`, which a batch's name splits with a hyphen. */
export function readTime(text: string): Date | null {
  const [, day, hour, minute, second, milli] =
    /(\d{8})-?([01]\d|2[0-3])([0-5]\d)([0-5]\d)(\d{3})/.exec(text) ?? [];
  const date = readDate(day);
  return date ? new Date(`${date}T${hour}:${minute}:${second}.${milli}+08:00`) : null;
}
