import type { Invoice } from '@einvoice/core/api/invoice';
import { awaitsPrint } from '@einvoice/core/invoices/issuing';
import { taiwanDate } from '@einvoice/core/time';
import type { ReactNode } from 'react';
import { MemberLink } from '../../components/MemberLink';
import { useTexts, useWords } from '../../i18n';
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
  const words = useWords();
  const { customsClearance, zeroTaxReason, payment } = invoice;
  const card = invoice.carrierType === 'card' && invoice.carrierTypeCode;
  const cardNames: Record<string, string> = term.cards;
  const reallyAt = backdatedOn(invoice);
  return (
    <Stack gap="xs">
      <Fact label={term.voidReason} value={invoice.voidReason} />
      <Fact label={term.voidConsent} value={invoice.voidConsent} />
      <Fact figure label={t.issuedAt} value={formatDateTime(invoice.issuedAt)} />
      {reallyAt !== null && <FieldNote hint={t.backdated(formatDateTime(reallyAt))} />}
      <Fact figure label={t.randomCode} value={invoice.randomCode} />
      <Fact label={t.type} value={words.invoiceType[invoice.type]} />
      <Fact figure label={term.buyerTaxId} value={invoice.buyerTaxId} />
      <Fact label={term.buyerName} value={invoice.buyerName} />
      <Fact label={term.buyerEmail} value={invoice.buyerEmail?.replace(/,\s*/g, '\n') ?? null} />
      <Fact label={term.buyerAddress} value={invoice.buyerAddress} />
      <Fact label={t.carrier} value={words.carrier[invoice.carrierType]} />
      <Fact figure label={term.memberId} value={invoice.memberId} />
      <Fact label={term.cardType} value={card && `${cardNames[card] ?? ''} ${card}`.trim()} />
      <Fact figure label={term.carrierCode} value={invoice.carrierCode} />
      <Fact figure label={term.donationCode} value={invoice.donationCode} />
      <Fact label={t.paper} value={t.paperStates[paperState(invoice)]} />
      <Fact label={term.taxType} value={words.taxType[invoice.taxType]} />
      <Fact
        label={term.pricesIncludeTax}
        value={invoice.type === 'B2B' && term.priceBasis(invoice.pricesIncludeTax)}
      />
      <Fact
        label={term.customsClearance}
        value={customsClearance !== null && term.customs(customsClearance)}
      />
      <Fact
        label={term.zeroTaxReason}
        value={zeroTaxReason && term.zeroTaxReasons[zeroTaxReason]}
      />
      <Fact figure label={term.orderId} value={invoice.orderId} />
      <Fact label={term.payment} value={payment && term.payments[payment]} />
      <Fact label={term.remark} value={invoice.remark} />
      <Fact label={t.issuedBy} value={invoice.issuedBy} />
      <MemberLink memberId={invoice.memberId} />
    </Stack>
  );
}
