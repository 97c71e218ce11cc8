import type { StatusEvent } from '@einvoice/core/api/event';
import type { MessageType } from '@einvoice/core/api/message';
import type { Knex } from 'knex';
import { chunks } from '../../../dev/turnkey/records';
import { orderIdOf, type Sale } from '../journal';
import { digest, type Taken } from '../receivers/inbox';
import { mailWording, webhookWording } from '../receivers/wording';

const SALES_AT_ONCE = 2000;

/** What the request behind each message adds to the history, and the title of its mail. */
const STEPS: Partial<Record<MessageType, { event: string; title: string }>> = {
  F0401: { event: 'invoice.issued', title: '電子發票開立通知' },
  F0501: { event: 'invoice.voided', title: '電子發票作廢通知' },
  G0401: { event: 'allowance.issued', title: '電子發票折讓證明單開立通知' },
  G0501: { event: 'allowance.voided', title: '電子發票折讓證明單作廢通知' },
};

const messagesOf = ({ corrections = [] }: Sale): MessageType[] => ['F0401', ...corrections];

export function mailsOwedFor(sale: Sale) {
  const { buyerEmail, seller, number } = sale;
  if (!buyerEmail) return [];
  // An annulment is news to the buyer only if it brings a voided invoice back.
  const isNews = (type: MessageType, index: number, all: MessageType[]) =>
    type in STEPS && (all[index - 1] !== 'F0701' || all[index - 2] === 'F0501');
  return messagesOf(sale)
    .filter(isNews)
    .map((type) => mailWording(buyerEmail, `${seller.name} ${STEPS[type].title} ${number}`));
}

/** The events that the webhook is promised: all but mail that was sent or deferred. */
export const promisedEvents = (db: Knex) =>
  db<StatusEvent>('events').whereRaw(`not (subject = 'mail' and "to" in ('sent', 'deferred'))`);

const typeOf = ({ subject, to }: StatusEvent) => `${subject}.${to}`;

/** Each must have come under one id. What is found is struck from the receiver's records. */
function* strikeOff(kind: string, owed: string[], { copies }: Taken) {
  for (const [wording, { length }] of Map.groupBy(owed, (one) => one)) {
    const key = digest(wording);
    const came = copies.get(key) ?? 0;
    copies.delete(key);
    if (came < length) yield `A ${kind} never came: ${wording}`;
    if (came > length) yield `A ${kind} was repeated under another id: ${wording}`;
  }
}

function* checkRest(kind: string, { copies, clashes }: Taken) {
  if (copies.size > 0) yield `Nobody was owed ${copies.size} of the ${kind}s`;
  for (const wording of clashes) yield `A ${kind} had another's id: ${wording}`;
}

export function* checkMail(sales: Sale[], taken: Taken) {
  for (const sale of sales) yield* strikeOff('mail', mailsOwedFor(sale), taken);
  yield* checkRest('mail', taken);
}

/** The history is the server's own record, so it is first held against the journal. */
function* checkHistory(sale: Sale, history: StatusEvent[]) {
  const asked = messagesOf(sale).map((type) => STEPS[type]?.event ?? 'invoice.annulled');
  const told = history.filter(({ subject }) => ['invoice', 'allowance'].includes(subject));
  const [expected, found] = [asked.join(' '), told.map(typeOf).join(' ')];
  if (found !== expected) yield `${sale.number} has the history "${found}", not "${expected}"`;
}

export async function* checkWebhooks(sales: Sale[], db: Knex, taken: Taken) {
  for (const some of chunks(sales, SALES_AT_ONCE)) {
    const ids = some.map(({ id }) => id);
    const events = await promisedEvents(db)
      .whereRaw('invoice_id = any (?)', [ids])
      .orderBy('position');
    const histories = Map.groupBy(events, ({ invoiceId }) => invoiceId);
    for (const sale of some) {
      const history = histories.get(sale.id) ?? [];
      const about = {
        sellerTaxId: sale.seller.taxId,
        invoiceNumber: sale.number,
        orderId: orderIdOf(sale),
      };
      const owed = history.map((event) => webhookWording(typeOf(event), { ...event, ...about }));
      yield* checkHistory(sale, history);
      yield* strikeOff('webhook', owed, taken);
    }
  }
  yield* checkRest('webhook', taken);
}
