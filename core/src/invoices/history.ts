import type { StatusEvent } from '../api/event';
import type { VoidRequest } from '../api/terms';

export type NewEvent = Pick<StatusEvent, 'invoiceId' | 'at' | 'subject' | 'to'> &
  Partial<Omit<StatusEvent, 'consent'>> &
  Pick<VoidRequest, 'consent'>;

/** The API's form of an event, which may be a new one or a stored row. */
export const toEvent = (event: NewEvent): StatusEvent => ({
  invoiceId: event.invoiceId,
  allowanceId: event.allowanceId ?? null,
  at: event.at,
  subject: event.subject,
  from: event.from ?? null,
  to: event.to,
  note: event.note ?? null,
  consent: event.consent ?? undefined,
  by: event.by ?? null,
});
