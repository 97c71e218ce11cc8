import type { StatusEvent } from '@einvoice/core/api/event';
import type { Knex } from 'knex';
import { insertRows } from '../db/insert-rows';

type EventDraft = Pick<StatusEvent, 'invoiceId' | 'at' | 'subject' | 'to'> & Partial<StatusEvent>;

/** Runs inside the transaction that records the events, so what it queues is never lost. */
type EventListener = (trx: Knex.Transaction, events: StatusEvent[]) => Promise<void>;

export interface History {
  record(trx: Knex.Transaction, drafts: EventDraft[]): Promise<void>;
  /** Tells the listeners of events that the transaction has inserted by itself. */
  announce: EventListener;
  listen(listener: EventListener): void;
  hasListeners(): boolean;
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
  const announce: EventListener = async (trx, events) => {
    if (events.length === 0) return;
    for (const listener of listeners) await listener(trx, events);
  };
  return {
    announce,
    listen: (listener) => void listeners.push(listener),
    hasListeners: () => listeners.length > 0,
    async record(trx, drafts) {
      if (drafts.length === 0) return;
      const events = drafts.map(newEvent);
      await insertRows(trx, 'events', events);
      await announce(trx, events);
    },
  };
}

export const eventsOf = (db: Knex, invoiceId: string): Promise<StatusEvent[]> =>
  db('events')
    .where({ invoiceId })
    .orderBy('position')
    .select('invoiceId', 'allowanceId', 'at', 'subject', 'from', 'to', 'note', 'by');
