import type { Allowance } from '@einvoice/core/api/allowance';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import type { Print } from '@einvoice/core/api/print';
import type { Seller } from '@einvoice/core/api/terms';
import type { Printer, Settings } from '../settings';

/** What a paper is about. With an allowance, it is that allowance's slip. */
export interface Subject {
  invoice: InvoiceDocument;
  allowance?: Allowance;
  copy: Print['copy'];
  /** Whether a consumer's detail follows the proof, as a second slip. */
  detail: boolean;
}

/** All that a layout needs. */
export interface Paper extends Subject {
  seller: Seller;
  qrAesKey: string;
  /** Warnings that this paper claims no prize. */
  marks: string[];
}

export type Form = 'proof' | 'detail' | 'a4' | 'slip';
export type Format = 'pdf' | 'png' | 'escpos';

export interface Drawing {
  paper: Paper;
  form: Form;
  format: Format;
  paperWidth?: Printer['paperWidth'];
}

export function paperOf(
  { seller, qrAesKey, platform }: Pick<Settings, 'seller' | 'qrAesKey' | 'platform'>,
  subject: Subject,
): Paper {
  const { invoice, allowance } = subject;
  const marks = [];
  if (platform === 'test') marks.push('測試');
  if ((allowance ?? invoice).status === 'voided') marks.push('作廢');
  if (!allowance && !invoice.printProof) marks.push('副本 不得兌獎');
  return { ...subject, seller, qrAesKey, marks };
}
