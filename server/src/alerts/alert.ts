import type { Alert } from '@einvoice/core/api/alert';
import type { Context } from '../context';

/** Looks at the present state, so that what it finds clears by itself. */
export type AlertCheck = (context: Context) => Promise<Alert[]>;

type AlertDraft = Pick<Alert, 'kind' | 'severity' | 'message' | 'action'> & Partial<Alert>;

export const newAlert = (draft: AlertDraft): Alert => ({
  id: draft.period ? `${draft.kind}:${draft.period}` : draft.kind,
  count: null,
  period: null,
  subject: null,
  dueAt: null,
  ...draft,
});

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
