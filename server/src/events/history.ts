import type { StatusEvent } from '@einvoice/core/api/event';
import type { Context } from '../context';
import type { Transaction } from '../store/store';

type EventDraft = Pick<StatusEvent, 'invoiceId' | 'at' | 'subject' | 'to'> & Partial<StatusEvent>;

/** From a draft, or from a stored row. */
export const toEvent = (event: EventDraft): StatusEvent => ({
  invoiceId: event.invoiceId,
  allowanceId: event.allowanceId ?? null,
  at: event.at,
  subject: event.subject,
  from: event.from ?? null,
  to: event.to,
  note: event.note ?? null,
  by: event.by ?? null,
});

/** Mail and webhooks are made from the stored events afterwards, so they cost the change nothing. */
export function recordEvents(
  { settings }: Context,
  trx: Transaction,
  drafts: EventDraft[],
): Promise<void> {
  // A shop that sets up mail later does not send its whole past.
  const awaitsNotices = settings.mail !== null || settings.webhook !== null;
  return trx.events.add(drafts.map((draft) => ({ awaitsNotices, ...toEvent(draft) })));
}
