import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { mailEvents } from '../../queries/mail';
import { useIsWaiting, useWithdrawOffer } from '../../queries/offers';
import { useReachable } from '../../state';
import { Card, FieldNote, formatMoney, ListRow, Notice, Stack } from '../../ui';
import { BuyerLink } from '../BuyerLink';
import { ConfirmButton } from '../ConfirmButton';
import { OfferRow } from './OfferRow';
import { offerTexts } from './texts';

/** Leaves out those that were agreed to, which are allowances now. Draws nothing if none is left. */
export function InvoiceOffers({
  invoice,
  offers,
}: {
  invoice: Invoice;
  offers: Offer[];
}): ReactNode {
  const t = useTexts(offerTexts);
  const cashier = useCan('cashier');
  const reachable = useReachable();
  const isWaiting = useIsWaiting();
  const withdraw = useWithdrawOffer();
  const shown = offers.filter(({ state }) => state !== 'agreed');
  if (shown.length === 0) return null;
  return (
    <Card rows title={t.title}>
      {shown.map((offer) => (
        <OfferRow key={offer.id} offer={offer}>
          {cashier && (
            <ConfirmButton
              label={t.withdraw}
              disabled={!reachable}
              question={{
                title: t.withdrawTitle,
                text: t.withdrawText(formatMoney(offer.totalAmount)),
              }}
              onConfirm={() => withdraw(offer.id)}
            />
          )}
        </OfferRow>
      ))}
      {shown.some(isWaiting) && <HowAsked invoice={invoice} />}
    </Card>
  );
}

function HowAsked({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(offerTexts);
  const { mail } = useHealth().features;
  const { buyerEmail, buyerUrl } = invoice;
  if (mail && buyerEmail && mailEvents(invoice).at(-1)?.to !== 'refused') {
    return (
      <ListRow>
        <FieldNote hint={t.byMail(buyerEmail)} />
      </ListRow>
    );
  }
  return (
    <Stack padding="lg">
      <Notice tone="warn" text={t.byHand} />
      {buyerUrl !== undefined && <BuyerLink url={buyerUrl} />}
    </Stack>
  );
}
