import type { NumberRange } from '@einvoice/core/api/track';
import { eightDigits } from '@einvoice/core/invoice-number';
import { rocPeriod } from '@einvoice/core/period';
import XmlBuilder from 'fast-xml-builder';
import type { ResultFile } from './folders';
import { BOOKLET } from './platform';
import { batchId, chunks, failureText, type Batch, type LogEntry } from './records';
import { isReport } from './reports';
import { dayOf, hourOf } from './time';

export const ROUTING_ID = 'PO000000';
export const PLATFORM_ID = '00000000';
const SUCCESS = '00000';
const BATCHES_PER_SUMMARY_PART = 5000;

export interface Allocation extends NumberRange {
  period: string;
  prefix: string;
  /** If it is not for the seller that the file goes to. */
  sellerTaxId?: string;
}

/** Whose file it is, and when it arrives. */
export interface Delivery {
  sellerTaxId: string;
  stamp: string;
}

const builder = new XmlBuilder({ ignoreAttributes: false });

const xml = (root: string, content: object): string =>
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  builder.build({ [root]: { '@_xmlns': `urn:GEINV:${root}:4.1`, ...content } });

const routing = (sellerTaxId: string): object => ({
  From: { PartyId: sellerTaxId },
  FromVAC: { RoutingId: ROUTING_ID },
  To: { PartyId: PLATFORM_ID },
  ToVAC: { RoutingId: '0' },
});

const batchInfo = (batch: Batch): object => ({
  Id: batchId(batch),
  Size: batch.entries.length,
  MessageType: batch.type,
  Service: 'S',
  Action: 'B2S',
});

/** Unless it is to name each invoice, it lists only failures, or else one bare success. */
export function processResult(
  { sellerTaxId, stamp }: Delivery,
  batch: Batch,
  nameEach: boolean,
): ResultFile {
  const verdicts = batch.entries
    .map(({ reference, date, fault }, index) => ({
      Code: fault?.code ?? SUCCESS,
      Description: fault ? failureText(index, fault) : '訊息存證成功',
      ...(date && { Parameter0: reference, Parameter1: date }),
    }))
    .filter(({ Code, Parameter0 }) => Code !== SUCCESS || (nameEach && Parameter0));
  const bareSuccess = { Code: SUCCESS, Description: '全部發票處理成功' };
  return {
    path: `ProcessResult/${dayOf(stamp)}/${hourOf(stamp)}/${batchId(batch)}.ProcessResult`,
    text: xml('ProcessResult', {
      RoutingInfo: routing(sellerTaxId),
      MessageInfo: batchInfo(batch),
      Result: { Info: verdicts.length ? verdicts : bareSuccess },
    }),
  };
}

/** Blank reports are counted, but not listed. */
function tally(entries: LogEntry[]): object {
  const Invoice = entries
    .filter(({ date }) => date)
    .map(({ reference, date }) => ({ ReferenceNumber: reference, InvoiceDate: date }));
  const Invoices = Invoice.length ? { Invoice } : undefined;
  return { ResultDetailType: { Count: entries.length, Invoices } };
}

const batchSummary = (batch: Batch): object => ({
  Info: batchInfo(batch),
  ResultType: {
    Total: tally(batch.entries),
    Good: tally(batch.entries.filter(({ fault }) => !fault)),
    Failed: tally(batch.entries.filter(({ fault }) => fault)),
  },
});

/** A sending day's numbered parts, and the companion that closes the set with a bare count. */
export function summaryResults(
  { sellerTaxId, stamp }: Delivery,
  day: string,
  batches: Batch[],
): ResultFile[] {
  const folder = `SummaryResult/${day}/${dayOf(stamp)}${hourOf(stamp)}`;
  const stem = `${folder}/${sellerTaxId}-${ROUTING_ID}-${PLATFORM_ID}-0-${day}-${stamp}`;
  const parts = chunks(batches, BATCHES_PER_SUMMARY_PART).map((part, index) => ({
    path: `${stem}-${index + 1}.SummaryResult`,
    text: xml('SummaryResult', {
      RoutingInfo: routing(sellerTaxId),
      DetailList: { Message: part.map(batchSummary) },
    }),
  }));
  const count = batches
    .filter(({ type }) => !isReport(type))
    .reduce((sum, { entries }) => sum + entries.length, 0);
  return [...parts, { path: `${stem}-Final.SummaryResult`, text: String(count) }];
}

export function allocationFile({ sellerTaxId, stamp }: Delivery, ranges: Allocation[]): ResultFile {
  const name = `v41-${sellerTaxId}-${dayOf(stamp)}-${stamp.slice(8)}.E0501`;
  return {
    path: `E0501/${dayOf(stamp)}/${hourOf(stamp)}/${name}`,
    text: xml('InvoiceEnvelope', {
      ...routing(sellerTaxId),
      InvoicePack: {
        '@_count': ranges.length,
        '@_messageType': 'E0501',
        '@_version': '4.1',
        InvoiceAssignNo: ranges.map(({ period, prefix, startNo, endNo, ...range }) => ({
          '@_xmlns': 'urn:GEINV:E0501:4.1',
          Ban: range.sellerTaxId ?? sellerTaxId,
          InvoiceType: '07',
          YearMonth: rocPeriod(period),
          InvoiceTrack: prefix,
          InvoiceBeginNo: eightDigits(startNo),
          InvoiceEndNo: eightDigits(endNo),
          InvoiceBooklet: Math.ceil((endNo - startNo + 1) / BOOKLET),
        })),
      },
    }),
  };
}
