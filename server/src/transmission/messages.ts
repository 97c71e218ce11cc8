import {
  MESSAGE_STATES,
  MESSAGE_TYPES,
  type Message,
  type MessageQuery,
  type MessageType,
} from '@einvoice/core/api/message';
import type { Page } from '@einvoice/core/api/page';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import { toMessage } from '@einvoice/core/transmission/record';
import type { Context } from '../context';
import type { MessageRow } from '../store/messages/messages';
import { mapPage } from '../store/paging';
import type { Tables } from '../store/store';
import { xmlWriter } from './hand-off/message-xml';

export const OTHER_TYPES = MESSAGE_TYPES.filter((type) => !issuesInvoice(type));

const hasDatabase = ({ settings }: Context): boolean => settings.turnkey.databaseUrl !== null;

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
  return mapPage(page, (row) =>
    toMessage(row, chains.get(row.invoiceId) ?? [], hasDatabase(context)),
  );
}

export async function getMessage(
  context: Context,
  id: string,
  store: Tables = context.store,
): Promise<Message> {
  const row = await store.messages.get(id);
  return toMessage(row, await store.messages.about([row.invoiceId]), hasDatabase(context));
}

/** What Turnkey was given last, or until then, what it would be given now. */
export async function getMessageXml(
  { store, seller }: Context,
  message: MessageRow,
): Promise<string> {
  const sent = message.attemptId && (await store.attemptFiles.xmlOf(message.attemptId));
  return sent ?? (await xmlWriter(store, seller, [message]))(message);
}
