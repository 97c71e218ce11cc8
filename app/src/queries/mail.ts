import type { StatusEvent } from '@einvoice/core/api/event';
import type { Invoice } from '@einvoice/core/api/invoice';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';

export const mailEvents = ({ events }: Invoice): StatusEvent[] =>
  events.filter(({ subject }) => subject === 'mail');

/** Whether a refusal is still to be dealt with. Only the list knows if one has been given up on. */
export function useIsMailRefused(invoice: Invoice): boolean {
  const { id, number, period } = invoice;
  const events = mailEvents(invoice);
  const { data } = useServerQuery(
    ['mail-refused', id, events.length],
    (backend) => backend.listInvoices({ query: { number, period, mailRefused: true } }),
    { enabled: events.some(({ to }) => to === 'refused') },
  );
  return Boolean(data?.items.length);
}

/** It runs with the address. */
export function useMailInvoice(id: string, onDone: () => void): Action<string> {
  const backend = useBackend();
  return useAction((to, key) => backend.mailInvoice({ id, body: { to }, key }), onDone);
}

export function useDismissMailRefusal(id: string): () => Promise<void> {
  const backend = useBackend();
  return () => backend.dismissMailRefusal({ id });
}
