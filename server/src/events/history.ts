import type { StatusEvent } from '@einvoice/core/api/event';
import type { Knex } from 'knex';
import { insertRows } from '../db/insert-rows';

type EventDraft = Pick<StatusEvent, 'invoiceId' | 'at' | 'subject' | 'to'> & Partial<StatusEvent>;

/** Runs inside the transaction that records the events, so what it queues is never lost. */
export type EventListener = (trx: Knex.Transaction, events: StatusEvent[]) => Promise<void>;

export interface History {
  record(trx: Knex.Transaction, drafts: EventDraft[]): Promise<void>;
  listen(listener: EventListener): void;
}

export const newEvent = (draft: EventDraft): StatusEvent => ({
  allowanceId: null,
  from: null,
  note: null,
  by: null,
  ...draft,
});

export function createHistory(): History {
  const listeners: EventListener[] = [];
  return {
    listen: (listener) => void listeners.push(listener),
    async record(trx, drafts) {
      if (drafts.length === 0) return;
      const events = drafts.map(newEvent);
      await insertRows(trx, 'events', events);
      for (const listener of listeners) await listener(trx, events);
    },
  };
}

export const eventsOf = (db: Knex, invoiceId: string): Promise<StatusEvent[]> =>
  db('events')
    .where({ invoiceId })
    .orderBy('position')
    .select('invoiceId', 'allowanceId', 'at', 'subject', 'from', 'to', 'note', 'by');
