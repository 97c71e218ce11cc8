import { crc32 } from 'node:zlib';
import type { MessageType } from '@einvoice/core/api/message';
import { parseXml, sumOf, type Element } from './element';
import { demand, rule } from './fault';
import { checkInvoice, type InvoiceAmounts } from './invoice-rules';
import { readBlankReport, readShareReport, type BlankReport, type ShareReport } from './reports';

interface Document {
  /** The invoice or allowance number. */
  reference: string;
  sellerId: string;
  /** The invoice's or allowance's own date, `yyyyMMdd`. */
  date: string;
  buyerId: string;
}

/** Where an invoice went. */
export interface Holding {
  carrier?: { type: string; visibleId: string; hiddenId: string };
  donated: boolean;
  printed: boolean;
}

export interface Issue extends Document, Holding {
  type: 'F0401';
  time: string;
  randomCode?: string;
  amounts: InvoiceAmounts;
  checksum: number;
}

export interface Cancellation extends Document {
  type: 'F0501' | 'F0701' | 'G0501';
  cancelDate: string;
}

export interface RefundLine {
  invoiceNumber: string;
  invoiceDate: string;
  /** With tax. */
  refund: number;
}

export interface Allowance extends Document {
  type: 'G0401';
  lines: RefundLine[];
  salesAmount: number;
  taxAmount: number;
}

export type Message = Issue | Cancellation | Allowance | BlankReport | ShareReport;

const ROOTS: Record<MessageType, string> = {
  F0401: 'Invoice',
  F0501: 'CancelInvoice',
  F0701: 'VoidInvoice',
  G0401: 'Allowance',
  G0501: 'CancelAllowance',
  E0402: 'BranchTrackBlank',
  E0401: 'BranchTrack',
};

/** A shorter one would not fit a SummaryResult. */
const ALLOWANCE_NUMBER = /^\S{10,16}$/;

/** Reads a file from a type's folder, and throws the fault that Turnkey would refuse it with. */
export function readMessage(type: MessageType, bytes: Buffer): Message {
  demand(bytes.length, '-002', 'The source file is empty');
  const root = parseXml(bytes, ROOTS[type], `urn:GEINV:eInvoiceMessage:${type}:4.1`);
  switch (type) {
    case 'F0401':
      return readIssue(root, crc32(bytes));
    case 'G0401':
      return readAllowance(root);
    case 'E0402':
      return readBlankReport(root);
    case 'E0401':
      return readShareReport(root);
    default:
      return readCancellation(type, root);
  }
}

function readParties(main: Element): Pick<Document, 'sellerId' | 'buyerId'> {
  const seller = main.child('Seller');
  const buyer = main.child('Buyer');
  seller.text('Name');
  seller.text('Address');
  rule(!/^0{1,4}$/.test(buyer.text('Name')), "The buyer's Name is only zeros");
  return { sellerId: seller.partyId('Identifier'), buyerId: buyer.partyId('Identifier') };
}

function readHolding(main: Element): Holding {
  const type = main.optional('CarrierType');
  return {
    carrier: type
      ? { type, visibleId: main.text('CarrierId1'), hiddenId: main.text('CarrierId2') }
      : undefined,
    donated: main.text('DonateMark') === '1',
    printed: main.text('PrintMark') === 'Y',
  };
}

function readIssue(root: Element, checksum: number): Issue {
  const main = root.child('Main');
  return {
    type: 'F0401',
    reference: main.invoiceNumber('InvoiceNumber'),
    date: main.date('InvoiceDate'),
    time: main.time('InvoiceTime'),
    randomCode: main.optional('RandomNumber'),
    ...readParties(main),
    amounts: checkInvoice(root),
    ...readHolding(main),
    checksum,
  };
}

function readCancellation(type: Cancellation['type'], root: Element): Cancellation {
  const verb = type === 'F0701' ? 'Void' : 'Cancel';
  const ofAllowance = type === 'G0501';
  root.time(`${verb}Time`);
  root.text(`${verb}Reason`);
  return {
    type,
    reference: ofAllowance
      ? root.text('CancelAllowanceNumber', ALLOWANCE_NUMBER)
      : root.invoiceNumber(`${verb}InvoiceNumber`),
    date: root.date(ofAllowance ? 'AllowanceDate' : 'InvoiceDate'),
    sellerId: root.partyId('SellerId'),
    buyerId: root.partyId('BuyerId'),
    cancelDate: root.date(`${verb}Date`),
  };
}

function readAllowance(root: Element): Allowance {
  const main = root.child('Main');
  const lines = root.child('Details').children;
  const salesAmount = root.child('Amount').dollars('TotalAmount');
  const taxAmount = root.child('Amount').dollars('TaxAmount');
  rule(salesAmount === sumOf(lines, 'Amount'), 'TotalAmount is not the sum of its lines');
  rule(taxAmount === sumOf(lines, 'Tax'), 'TaxAmount is not the sum of its lines');
  return {
    type: 'G0401',
    reference: main.text('AllowanceNumber', ALLOWANCE_NUMBER),
    date: main.date('AllowanceDate'),
    ...readParties(main),
    lines: lines.map((line) => ({
      invoiceNumber: line.invoiceNumber('OriginalInvoiceNumber'),
      invoiceDate: line.date('OriginalInvoiceDate'),
      refund: line.dollars('Amount') + line.dollars('Tax'),
    })),
    salesAmount,
    taxAmount,
  };
}
