import type { StatusEvent } from '../api/event';
import type { InvoiceSummary, InvoiceType } from '../api/invoice';
import type { Message } from '../api/message';
import type { VoidRequest } from '../api/terms';
import { uploadDueAt } from '../deadline';
import { invalidField } from '../refusal';
import { latest } from '../time';
import { isAnnulment } from '../transmission/message-kinds';
import type { NewMessage } from '../transmission/record';
import type { NewEvent } from './history';
import type { AcceptedSale } from './sale';
import { annulObstacle, checkReason, correctObstacle, refuseObstacle } from './voiding';

// What a void or an annulment writes. `voiding.ts` says when one is allowed.

type Document = Pick<StatusEvent, 'invoiceId' | 'allowanceId'>;
type Voided = Pick<InvoiceSummary, 'status' | 'voidReason' | 'voidConsent' | 'voidedAt'>;

/** A message about an invoice of this `type`, or about one of its allowances. */
export const messageAbout = (
  { invoiceId, allowanceId, number, type }: Document & Pick<InvoiceSummary, 'number' | 'type'>,
  at: string,
): Omit<NewMessage, 'type' | 'content'> => ({
  invoiceId,
  allowanceId,
  reference: number,
  createdAt: at,
  dueAt: uploadDueAt(type, at).toISOString(),
});

/** Whatever the clock says, a void is never dated before its document. */
export function voidSteps(
  { invoiceId, allowanceId, issuedAt }: Document & Pick<InvoiceSummary, 'issuedAt'>,
  { reason, consent = null, by }: VoidRequest & { by: string | null },
  now: Date,
): { changes: Voided; event: NewEvent } {
  const at = latest(now, issuedAt).toISOString();
  const subject = allowanceId ? 'allowance' : 'invoice';
  return {
    changes: { status: 'voided', voidReason: reason, voidConsent: consent, voidedAt: at },
    event: {
      invoiceId,
      allowanceId,
      at,
      subject,
      from: 'issued',
      to: 'voided',
      note: reason,
      consent,
      by,
    },
  };
}

export interface AnnulmentRequest {
  reason: string;
  by: string;
  /** The whole sale as it should have been. */
  corrected?: AcceptedSale;
}

export function checkAnnulment({ reason, corrected }: AnnulmentRequest): void {
  checkReason(reason);
  if (corrected?.backdate) {
    throw invalidField('issuedAt', 'not_allowed', 'A corrected invoice keeps its time.');
  }
}

interface AnnulmentSteps {
  at: string;
  /** It is queued before the content is replaced, so that it stays with the content that it clears. */
  clearing: Omit<NewMessage, 'content'> & { content: { reason: string } };
  reissue: Omit<NewMessage, 'content'> & { content: null };
  events: NewEvent[];
}

/** Refuses, or says what annulling the invoice takes. */
export function annulmentSteps(
  invoice: Parameters<typeof correctObstacle>[0] &
    Pick<InvoiceSummary, 'id' | 'number' | 'type' | 'issuedAt' | 'voidedAt'>,
  { reason, by, corrected }: AnnulmentRequest,
  now: Date,
): AnnulmentSteps {
  refuseObstacle('annul_not_allowed', (corrected ? correctObstacle : annulObstacle)(invoice, now));
  const { id: invoiceId, number } = invoice;
  const at = latest(now, invoice.voidedAt ?? invoice.issuedAt).toISOString();
  const about = ({ type }: { type: InvoiceType }): ReturnType<typeof messageAbout> =>
    messageAbout({ invoiceId, allowanceId: null, number, type }, at);
  const event = { invoiceId, at, subject: 'invoice', by } as const;
  return {
    at,
    clearing: { ...about(invoice), type: 'F0701', content: { reason } },
    reissue: { ...about(corrected?.sale ?? invoice), type: 'F0401', content: null },
    events: [
      { ...event, from: invoice.status, to: 'annulled', note: reason },
      ...(corrected ? [{ ...event, to: 'corrected' }] : []),
      { ...event, from: 'annulled', to: 'issued' },
    ],
  };
}

/** After an annulment the platform knows the number, whatever becomes of the reissue. */
export const isWithdrawable = (
  { transmission }: Pick<InvoiceSummary, 'transmission'>,
  chain: Pick<Message, 'type'>[],
): boolean => transmission === 'pending' && !chain.some(({ type }) => isAnnulment(type));
