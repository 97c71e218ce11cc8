import {
  MESSAGE_STATES,
  MESSAGE_TYPES,
  type Message,
  type MessageQuery,
  type MessageType,
} from '@einvoice/core/api/message';
import type { Page } from '@einvoice/core/api/page';
import { ADVICE, adviceKey } from '@einvoice/core/transmission/error-advice';
import { verdictDueAt } from '@einvoice/core/transmission/message';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import { settlementsOf } from '@einvoice/core/transmission/settlement';
import type { Context } from '../context';
import type { MessageRow } from '../store/messages/messages';
import { mapPage } from '../store/paging';
import type { Tables } from '../store/store';
import { xmlWriter } from './hand-off/message-xml';

export const OTHER_TYPES = MESSAGE_TYPES.filter((type) => !issuesInvoice(type));

/** `chain` is all the messages about its invoice. */
function toMessage({ settings }: Context, row: MessageRow, chain: MessageRow[]): Message {
  const advice = adviceKey(row.rejectCode);
  const due = verdictDueAt(row.type, row.updatedAt, settings.turnkey.databaseUrl !== null);
  return {
    id: row.id,
    type: row.type,
    state: row.state,
    reference: row.reference,
    shareOf: row.content && 'parts' in row.content ? row.content.sellerTaxId : undefined,
    invoiceId: row.invoiceId,
    allowanceId: row.allowanceId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    dueAt: row.dueAt,
    waiting: row.waiting,
    rejectCode: row.rejectCode,
    rejectReason: row.rejectReason,
    settledBy: row.settledBy,
    note: row.note,
    verdictDueAt: row.state === 'taken' ? due.toISOString() : null,
    reason: row.content && 'reason' in row.content ? row.content.reason : null,
    settlements: settlementsOf(row, chain),
    ...(advice && { advice: ADVICE[advice] }),
  };
}

function typesOf(type: MessageQuery['type']): readonly MessageType[] {
  if (type === 'others') return OTHER_TYPES;
  return type ? [type] : MESSAGE_TYPES;
}

export async function listMessages(context: Context, query: MessageQuery): Promise<Page<Message>> {
  const { messages } = context.store;
  const { invoiceId, state, type } = query;
  const filter = { invoiceId, states: state ? [state] : MESSAGE_STATES, types: typesOf(type) };
  const page = await messages.page(filter, query);
  const related = await messages.about(page.items.map((row) => row.invoiceId));
  const chains = Map.groupBy(related, (row) => row.invoiceId);
  return mapPage(page, (row) => toMessage(context, row, chains.get(row.invoiceId) ?? []));
}

export async function getMessage(
  context: Context,
  id: string,
  store: Tables = context.store,
): Promise<Message> {
  const row = await store.messages.get(id);
  return toMessage(context, row, await store.messages.about([row.invoiceId]));
}

/** What Turnkey was given last, or until then, what it would be given now. */
export async function getMessageXml(
  { store, seller }: Context,
  message: MessageRow,
): Promise<string> {
  const sent = message.attemptId && (await store.attemptFiles.xmlOf(message.attemptId));
  return sent ?? (await xmlWriter(store, seller, [message]))(message);
}
