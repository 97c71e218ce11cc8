import type { Allowance } from '@einvoice/core/api/allowance';
import type { OutsideInvoiceHead } from '@einvoice/core/api/outside-invoice';
import type { ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { useOutsideInvoice } from '../../../queries/outside-invoices';
import { Card, Fact, formatMoney, Notice, Stack, ValueRow } from '../../../ui';
import { outsideTexts } from './texts';

interface Props {
  invoice: OutsideInvoiceHead;
}

/** In an allowance's detail, in place of the link to its invoice. */
export function OutsideInvoiceCard({
  invoice,
  allowance,
}: Props & { allowance: Allowance }): ReactNode {
  const t = useTexts(outsideTexts);
  // The alert for refused mail leads to the list of our own invoices, so this is the only place to say it.
  const refusal = useOutsideInvoice(invoice).data?.events.find(
    ({ allowanceId, subject, to }) =>
      allowanceId === allowance.id && subject === 'mail' && to === 'refused',
  );
  return (
    <Card title={t.invoice}>
      <Stack gap="xs">
        <ValueRow figure label={t.number} value={invoice.number} />
        <ValueRow figure label={t.date} value={invoice.date} />
        <Particulars invoice={invoice} />
      </Stack>
      {allowance.transmission === 'failed' && <Notice tone="warn" text={t.ifMistyped} />}
      {refusal && <Notice tone="warn" title={t.mailRefused} text={refusal.note ?? undefined} />}
    </Card>
  );
}

export function Particulars({ invoice }: Props): ReactNode {
  const t = useTexts(outsideTexts);
  const term = useTexts(terms);
  return (
    <Stack gap="xs">
      <ValueRow label={t.buyer} value={invoice.buyerName ?? t.buyers[invoice.type]} />
      <Fact figure label={term.buyerTaxId} value={invoice.buyerTaxId} />
      <Fact label={term.buyerEmail} value={invoice.buyerEmail} />
      <Fact label={term.orderId} value={invoice.orderId} />
      <Fact label={term.payment} value={invoice.payment && term.payments[invoice.payment]} />
      <ValueRow figure label={t.total} value={formatMoney(invoice.totalAmount)} />
    </Stack>
  );
}
