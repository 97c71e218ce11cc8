import type { ListedPrize } from '@einvoice/core/winners/claim';
import { readAllocation, type AssignedRange } from './allocations';
import type { Element } from './element';
import { readPrizes } from './prizes';
import { readProcessResult, readSummaryMessage, type BatchResult } from './results';

export type Inbound =
  /** `taxIds` are the businesses between which it was routed. */
  | { kind: 'result'; result: BatchResult; taxIds: string[] }
  | { kind: 'allocation'; ranges: AssignedRange[] }
  | { kind: 'winners'; prizes: ListedPrize[] }
  /** A kind of message that has no reader yet, such as `A0101`. */
  | { kind: 'unknown'; name: string };

/** What a file holds of one kind. */
interface Contents {
  /** The root element of each message. An envelope may hold many. */
  messages: Element[];
  /** The elements that the reader names as its `part`. Only using these reads them from disk. */
  parts: AsyncIterable<Element>;
  taxIds: string[];
}

export interface Reader {
  /** Its name in its namespace. */
  kind: string;
  /** Its root element, which tells a message that has lost its namespace. */
  root: string;
  /** An element of which there may be too many to hold at once. */
  part?: string;
  read(contents: Contents): AsyncIterable<Inbound> | Iterable<Inbound>;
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

async function* winners({ messages, parts }: Contents): AsyncGenerator<Inbound> {
  yield { kind: 'winners', prizes: await readPrizes(messages, parts) };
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
  { kind: 'E0504', root: 'Award', part: 'PrizeInvoice', read: winners },
];
