import type { WebhookEvent } from '@einvoice/core/api/webhook';

// What tells one notice from another, for the receivers and for the check.

export const webhookWording = (type: string, event: WebhookEvent) =>
  [
    ...[event.invoiceNumber, type, event.from, event.at],
    ...[event.sellerTaxId, event.orderId, event.invoiceId, event.allowanceId],
  ]
    .filter(Boolean)
    .join(' ');

export const mailWording = (recipients: string, subject: string) => `${subject} to ${recipients}`;
