import type { Allowance } from '@einvoice/core/api/allowance';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import type { Print } from '@einvoice/core/api/print';
import type { DayClose } from '@einvoice/core/api/takings';
import type { Seller } from '@einvoice/core/api/terms';
import type { PostalAddress } from '@einvoice/core/api/winner';
import { hideIfDonated } from '@einvoice/core/invoices/donation';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { taiwanDate } from '@einvoice/core/time';
import type { Printer, Settings } from '../settings';
import { sellerAsIssued, type SellerDetails } from '../store/sellers';

/** What an invoice's paper is about. */
export interface Subject {
  invoice: InvoiceDocument;
  allowance?: undefined;
  copy: Print['copy'];
  /** Whether a consumer's detail follows the proof, as a second slip. */
  detail: boolean;
  /** A proof for which no print was recorded. */
  isPreview?: boolean;
  /** Handed to the buyer as the real thing, though the invoice was not issued for paper. */
  isForBuyer?: boolean;
  /** Shown on the detail, so that the proof goes into the right envelope. */
  postTo?: PostalAddress | null;
}

/** What a slip or an allowance's A4 form is about. */
interface AllowanceSubject {
  invoice: InvoiceHeading;
  allowance: Allowance & SellerDetails;
}

export type StoredSubject = (Subject & { invoice: SellerDetails }) | AllowanceSubject;

/** All that a layout needs. */
export interface Paper extends Subject {
  seller: Seller;
  qrAesKey: string;
  /** Warnings that this paper claims no prize. */
  marks: string[];
}

export type AllowancePaper = AllowanceSubject & Pick<Paper, 'seller' | 'marks'>;

export interface DayClosePaper extends Pick<Paper, 'seller' | 'marks'> {
  date: string;
  /** Null for all of them. */
  till: string | null;
  close: DayClose;
  printedAt: string;
}

/** Proofs with their details, one after another. */
interface BatchPaper {
  proofs: (Paper | AllowancePaper)[];
  printedAt: string;
}

/** The forms of an invoice or an allowance. */
export type Form = 'proof' | 'detail' | 'a4' | 'slip';
export type Format = 'pdf' | 'png' | 'escpos';

export type Content =
  | { form: Form; paper: Paper | AllowancePaper }
  | { form: 'day-close'; paper: DayClosePaper }
  | { form: 'batch'; paper: BatchPaper };

export type Drawing = Content & { format: Format; paperWidth?: Printer['paperWidth'] };

export const platformMarks = ({ platform }: Pick<Settings, 'platform'>): string[] =>
  platform === 'test' ? ['測試'] : [];

const voidMarks = ({ status }: Pick<Allowance, 'status'>): string[] =>
  status === 'voided' ? ['作廢'] : [];

function marksOf(subject: StoredSubject): string[] {
  if (subject.allowance) return voidMarks(subject.allowance);
  const { invoice, isPreview, isForBuyer } = subject;
  return [
    ...voidMarks(invoice),
    ...(invoice.donationCode ? ['已捐贈'] : []),
    ...(isPreview ? ['預覽 不得兌獎'] : []),
    ...(invoice.printProof || isForBuyer ? [] : ['副本 不得兌獎']),
  ];
}

interface Issuer {
  seller: Seller;
  settings: Pick<Settings, 'qrAesKey' | 'platform'>;
}

export function paperOf(context: Issuer, subject: StoredSubject): Paper | AllowancePaper {
  const { qrAesKey } = context.settings;
  const seller = sellerAsIssued(context.seller, subject.allowance ?? subject.invoice);
  const marks = [...platformMarks(context.settings), ...marksOf(subject)];
  return subject.allowance
    ? { ...subject, seller, marks }
    : { ...subject, seller, qrAesKey, marks };
}

const FOR_BUYER = { copy: 'original', detail: false, isForBuyer: true } as const;

/** A business's invoice cannot win, so it may have its A4 any number of times, with no print recorded. */
export const buyersA4 = (
  context: Issuer,
  documents: { invoice: InvoiceDocument & SellerDetails } | AllowanceSubject,
): Drawing => ({
  paper: paperOf(context, { ...documents, ...FOR_BUYER }),
  form: 'a4',
  format: 'pdf',
});

/** What its files are named after. A file's name cannot hold an asterisk. */
export function titleOf({ form, paper }: Content): string {
  if (form === 'day-close') return paper.date;
  if (form === 'batch') return taiwanDate(paper.printedAt);
  return paper.allowance?.number ?? hideIfDonated(paper.invoice, paper.invoice.number, 'xxx');
}
