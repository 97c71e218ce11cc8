import { toEvent, type NewEvent } from '@einvoice/core/invoices/history';
import type { Context } from '../context';
import type { Mailing } from '../db/column-types';
import type { Tables } from '../store/store';
import type { NewRow } from '../store/table';

export type EventDraft = NewEvent & { mailing?: Mailing | null };

/** A webhook for each mail that was sent or put off would double a sale's notices, and ask nothing of anybody. */
const isNews = ({ subject, to }: EventDraft): boolean =>
  subject !== 'mail' || !['sent', 'deferred'].includes(to);

/** Mail and webhooks are made from the stored events afterwards, so they cost the change nothing. */
export function eventRows({ settings }: Context, drafts: EventDraft[]): NewRow<'events'>[] {
  // A shop that sets up mail later does not send its whole past.
  const hasNotices = settings.mail !== null || settings.webhook !== null;
  return drafts.map((draft) => ({
    awaitsNotices: hasNotices && isNews(draft),
    mailing: draft.mailing,
    ...toEvent(draft),
  }));
}

export const recordEvents = (
  context: Context,
  store: Tables,
  drafts: EventDraft[],
): Promise<void> => store.events.add(eventRows(context, drafts));
