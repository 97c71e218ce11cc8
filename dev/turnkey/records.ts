import type { MessageType } from '@einvoice/core/api/message';
import type { Fault } from './fault';
import type { Message } from './messages';

/** One file that Turnkey collected. */
export interface LogEntry {
  file: string;
  type: MessageType;
  /** Null if the file broke a rule before it was read to the end. */
  reference: string | null;
  /** The invoice's or allowance's date, `yyyyMMdd`. */
  date: string | null;
  /** `refused`: by Turnkey, so never sent. `rejected`: by the platform. */
  verdict: 'waiting' | 'accepted' | 'rejected' | 'refused';
  fault: Fault | null;
}

/** Messages of one type that went to the platform together. */
export interface Batch {
  uuid: string;
  type: MessageType;
  /** The tax ID of the party that sent it. */
  sender: string;
  /** When it was sent. */
  stamp: string;
  entries: LogEntry[];
}

export const batchId = ({ type, stamp, uuid }: Batch): string =>
  `v41-${type}-${stamp.slice(0, 8)}-${stamp.slice(8)}-${uuid}`;

/** The platform's text for a failure starts with the message's place in its batch. */
export const failureText = (index: number, fault: Fault): string =>
  `No. ${index + 1} ${fault.reason}`;

export const chunks = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** A collected file while it is under way. Only its entry is kept afterwards. */
export interface Parcel {
  /** Its place in the log, counted from 1. */
  serial: number;
  path: string;
  message: Message | null;
  entry: LogEntry;
}
