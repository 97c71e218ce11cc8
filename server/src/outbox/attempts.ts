import type { MessageType } from '@einvoice/core/api/message';
import { taiwanDate } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context } from '../context';
import type { OutboundFile } from '../turnkey/folders';
import type { Rejection, Outcome } from '../turnkey/verdict';
import type { MessageRow } from './messages';
import { changeStates } from './states';

/** One file written for a message, and what became of it. */
export interface Attempt extends Rejection {
  id: string;
  position: number;
  messageId: string;
  type: MessageType;
  reference: string;
  stagedAt: string;
  /** When its file was seen to have left. */
  takenAt: string | null;
  /** The day of its batch, or until that is known, the day that it was seen to leave. */
  sentOn: string | null;
  batchId: string | null;
  /** By Turnkey's clock, where `stagedAt` is by ours. */
  batchSentAt: string | null;
  outcome: Outcome | null;
  /** Whether its verdict named the file. One that names only the number may be another system's. */
  judgedByFile: boolean;
}

export type StagedMessage = Pick<MessageRow, 'id' | 'type' | 'reference'> & { attemptId: string };

export const fileOf = ({ attemptId, type, reference }: StagedMessage): OutboundFile => ({
  id: attemptId,
  type,
  reference,
});

/** Notes that Turnkey has the files of these locked, pending messages. */
export async function markTaken(
  context: Context,
  trx: Knex.Transaction,
  messages: MessageRow[],
): Promise<void> {
  await changeStates(
    context,
    trx,
    messages.map((message) => ({ message, to: 'taken' })),
  );
  await trx('attempts')
    .whereRaw('id = any (?)', [messages.flatMap(({ attemptId }) => attemptId ?? [])])
    .update({ takenAt: context.clock(), sentOn: taiwanDate(context.clock()) });
}
