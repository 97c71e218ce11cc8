import type { FINDINGS } from '../doctor/findings';
import type { TOPICS } from '../doctor/topics';
import type { SellerOptions } from './seller';

export type FindingCode = keyof typeof FINDINGS;
export type Topic = keyof typeof TOPICS;

/** One thing that `doctor` has found. */
export interface Finding {
  /** A warning needs a look, but stops nothing now. */
  verdict: 'ok' | 'warning' | 'fault';
  code: FindingCode;
  /** What the code's wording names, such as a folder or an error. */
  params: Record<string, string>;
  /** In English. The app words it from `code` and `params`. */
  text: string;
  remedy: string | null;
}

export interface Checkup {
  checkedAt: string;
  /** False for one seller's key among several, which is told only of that seller. */
  includesServer: boolean;
  topics: { topic: Topic; findings: Finding[] }[];
}

export const SKIPPABLE_STEPS = ['printer', 'alertMail'] as const;
export type SkippableStep = (typeof SKIPPABLE_STEPS)[number];
export type SetupStep =
  'folder' | 'track' | 'upload' | SkippableStep | 'withdrawal' | 'certificate';

/** A seller's first-day checklist. */
export interface Setup {
  /** In order. One seller's key among several does not get those that concern the whole server. */
  steps: { step: SetupStep; state: 'done' | 'skipped' | 'open' }[];
  /** Whether the app has been told to stop offering the checklist. */
  dismissed: boolean;
  /** What is wrong with Turnkey's folder. */
  folderFaults: Finding[];
  /** How far the furthest invoice has come. */
  upload: 'none' | 'pending' | 'taken' | 'failed' | 'uploaded';
  /** `ALERT_EMAIL`. Null if it is not set, or the key may not know it. */
  alertsTo: string | null;
  /** What happens to an invoice that is voided before Turnkey takes it. */
  voidBeforePickup: SellerOptions['voidBeforePickup'];
  /** What decides that. While it is the setting `VOID_BEFORE_PICKUP`, no answer is taken. */
  voidDecidedBy: 'default' | 'answer' | 'setting';
  /** When the certificate with which Turnkey signs for this seller expires, as the owner gave it. */
  certificateExpiresOn: string | null;
}

/** What is left out stays as it is. */
export interface SetupChanges {
  dismissed?: boolean;
  /** All the steps that the shop does without. */
  skipped?: SkippableStep[];
  voidBeforePickup?: SellerOptions['voidBeforePickup'];
  /** `YYYY-MM-DD`, or null for no reminder. */
  certificateExpiresOn?: string | null;
  /** The code in the test mail, which shows that it has arrived. */
  mailCode?: string;
}

export interface TestMail {
  /** Why the mail server did not take it for every address, in English. Null if it did. */
  failure: string | null;
}
