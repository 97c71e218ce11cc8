import type { ListedPrize } from '@einvoice/core/winners/claim';
import { readAllocation, type AssignedRange } from './allocations';
import type { Element } from './element';
import { readPrizeRow, readPrizes, type PrizeRow } from './prizes';
import { readProcessResult, readSummaryMessage, type BatchResult } from './results';

export type Inbound =
  /** `taxIds` are the businesses between which it was routed. */
  | { kind: 'result'; result: BatchResult; taxIds: string[] }
  | { kind: 'allocation'; ranges: AssignedRange[] }
  | { kind: 'winners'; prizes: ListedPrize[] }
  /** A kind of message that has no reader yet, such as `A0101`. */
  | { kind: 'unknown'; name: string };

/** What a file holds of one kind. */
interface Contents<Digest> {
  /** The root element of each message. An envelope may hold many. */
  messages: Element[];
  /** The elements that the reader names as its `part`. Only using these reads them from disk. */
  parts: AsyncIterable<Element>;
  digests: Digest[];
  taxIds: string[];
}

export interface Reader<Digest = unknown> {
  /** Its name in its namespace. */
  kind: string;
  /** Its root element, which tells a message that has lost its namespace. */
  root: string;
  /** An element of which there may be too many to hold at once. */
  part?: string;
  /** Makes a part small enough to be held, so that the file need not be read a second time. */
  digest?(part: Element, index: number): Digest;
  read(contents: Contents<Digest>): AsyncIterable<Inbound> | Iterable<Inbound>;
}

async function* results(
  elements: AsyncIterable<Element> | Element[],
  read: (element: Element) => BatchResult | null,
  taxIds: string[],
): AsyncGenerator<Inbound> {
  for await (const element of elements) {
    const result = read(element);
    if (result) yield { kind: 'result', result, taxIds };
  }
}

/** Every kind of message that we can read. */
export const READERS: Reader[] = [
  {
    kind: 'ProcessResult',
    root: 'ProcessResult',
    read: ({ messages, taxIds }) => results(messages, readProcessResult, taxIds),
  },
  {
    kind: 'SummaryResult',
    root: 'SummaryResult',
    part: 'Message',
    read: ({ parts, taxIds }) => results(parts, readSummaryMessage, taxIds),
  },
  {
    kind: 'E0501',
    root: 'InvoiceAssignNo',
    read: ({ messages }) => [{ kind: 'allocation', ranges: messages.map(readAllocation) }],
  },
  {
    kind: 'E0504',
    root: 'Award',
    part: 'PrizeInvoice',
    digest: readPrizeRow,
    read: ({ messages, digests }) => [{ kind: 'winners', prizes: readPrizes(messages, digests) }],
  } satisfies Reader<PrizeRow>,
];
