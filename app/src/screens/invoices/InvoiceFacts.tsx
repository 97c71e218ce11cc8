import type { Invoice } from '@einvoice/core/api/invoice';
import { awaitsPrint } from '@einvoice/core/invoices/issuing';
import { taiwanDate } from '@einvoice/core/time';
import type { ReactNode } from 'react';
import { MemberLink } from '../../components/MemberLink';
import { SaleFacts } from '../../components/sales/SaleFacts';
import { saleTexts } from '../../components/sales/texts';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Fact, FieldNote, formatDateTime, Stack } from '../../ui';
import { detailTexts } from './detail-texts';

function paperState(invoice: Invoice): 'printed' | 'mailed' | 'waiting' | 'none' {
  if (invoice.printed) return 'printed';
  if (invoice.deliveredByMail) return 'mailed';
  return awaitsPrint(invoice) ? 'waiting' : 'none';
}

/** When it was really issued, if that was on a later day than it bears. */
function backdatedOn({ events, issuedAt }: Invoice): string | null {
  const { at = issuedAt } = events.find(({ subject }) => subject === 'invoice') ?? {};
  return taiwanDate(at) > taiwanDate(issuedAt) ? at : null;
}

export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const term = useTexts(terms);
  const { paper } = useTexts(saleTexts);
  const reallyAt = backdatedOn(invoice);
  return (
    <Stack gap="xs">
      <Fact label={term.voidReason} value={invoice.voidReason} />
      <Fact label={term.voidConsent} value={invoice.voidConsent} />
      <Fact figure label={t.issuedAt} value={formatDateTime(invoice.issuedAt)} />
      {reallyAt !== null && <FieldNote hint={t.backdated(formatDateTime(reallyAt))} />}
      <Fact figure label={t.randomCode} value={invoice.randomCode} />
      <SaleFacts sale={invoice} />
      <Fact label={paper} value={t.paperStates[paperState(invoice)]} />
      <Fact label={t.issuedBy} value={invoice.issuedBy} />
      <MemberLink memberId={invoice.memberId} />
    </Stack>
  );
}
