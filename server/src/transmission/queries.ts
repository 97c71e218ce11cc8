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
import { settlementsOf } from '@einvoice/core/transmission/settlement';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { pageOf, readPage } from '../db/paging';
import { notFound } from '../http/problems';
import { chainOf, messagesAbout, type MessageRow } from '../outbox/messages';
import { xmlWriter } from './hand-off/message-xml';

export const OTHER_TYPES = MESSAGE_TYPES.filter((type) => type !== 'F0401');

/** `chain` is all the messages about its invoice. */
function toMessage({ settings }: Context, row: MessageRow, chain: MessageRow[]): Message {
  const { position, content, withdrawing, attemptId, stagingOrder, ...message } = row;
  const advice = adviceKey(row.rejectCode);
  const due = verdictDueAt(row.type, row.updatedAt, settings.turnkey.databaseUrl !== null);
  return {
    ...message,
    verdictDueAt: row.state === 'taken' ? due.toISOString() : null,
    reason: content && 'reason' in content ? content.reason : null,
    settlements: settlementsOf(row, chain),
    ...(advice && { advice: ADVICE[advice] }),
  };
}

async function toMessages(context: Context, rows: MessageRow[]): Promise<Message[]> {
  const invoiceIds = rows.flatMap(({ invoiceId }) => invoiceId ?? []);
  const chains = Map.groupBy(
    await messagesAbout(context.db, invoiceIds),
    ({ invoiceId }) => invoiceId,
  );
  return rows.map((row) => toMessage(context, row, chains.get(row.invoiceId) ?? []));
}

function typesOf(type: MessageQuery['type']): MessageType[] {
  if (type === 'others') return OTHER_TYPES;
  return type ? [type] : [...MESSAGE_TYPES];
}

/** A page of each state and type that is asked for, so that one index serves every filter. */
function pageOfEach(db: Knex, query: MessageQuery): Knex.QueryBuilder {
  const pages = db.raw(
    'unnest(?::text[]) as states (name), unnest(?::text[]) as types (name), lateral ? as messages',
    [
      query.state ? [query.state] : [...MESSAGE_STATES],
      typesOf(query.type),
      pageOf(db('messages').whereRaw('state = states.name and type = types.name'), query),
    ],
  );
  return db.from(pages);
}

export async function listMessages(context: Context, query: MessageQuery): Promise<Page<Message>> {
  const { db } = context;
  const { invoiceId, state, type } = query;
  const messages = invoiceId
    ? db('messages')
        .where({ invoiceId, ...(state && { state }) })
        .whereIn('type', typesOf(type))
    : pageOfEach(db, query);
  const page = await readPage<MessageRow>(messages.select('messages.*'), query);
  return { ...page, items: await toMessages(context, page.items) };
}

async function getRow(db: Knex, id: string): Promise<MessageRow> {
  const row = await db('messages').where({ id }).first();
  if (!row) throw notFound('message');
  return row;
}

export async function getMessage(context: Context, id: string, db = context.db): Promise<Message> {
  const row = await getRow(db, id);
  return toMessage(context, row, await chainOf(db, row));
}

/** What Turnkey was given last, or until then, what it would be given now. */
export async function getMessageXml({ db, settings }: Context, id: string): Promise<string> {
  const message = await getRow(db, id);
  const sent = await db('attemptFiles').where({ id: message.attemptId }).first('xml');
  if (sent) return sent.xml;
  const xmlOf = await xmlWriter(db, settings.seller, [message]);
  return xmlOf(message);
}
