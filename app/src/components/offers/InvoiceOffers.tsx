import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import { joinEmails } from '@einvoice/core/invoices/buyer';
import type { ReactNode } from 'react';
import { isRefused } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { useIsWaiting, useWithdrawOffer } from '../../queries/offers';
import { useReachable } from '../../state';
import { Card, FieldNote, formatMoney, ListRow, Notice, Stack, toast } from '../../ui';
import { BuyerLink } from '../BuyerLink';
import { ConfirmButton } from '../ConfirmButton';
import { deliveriesOf } from '../mail/deliveries';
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

  // The dialog goes with the offer, so it cannot say this itself.
  function sayIfTooLate(error: unknown): void {
    if (!isRefused(error, 'offer_closed')) throw error;
    toast(t.tooLate);
  }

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
              onConfirm={() => withdraw(offer.id).catch(sayIfTooLate)}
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
  const { buyerUrl } = invoice;
  const addresses = deliveriesOf(invoice).flatMap(({ state, address }) =>
    state === 'refused' || state === 'deferred' ? [] : address,
  );
  if (mail && addresses.length > 0) {
    return (
      <ListRow>
        <FieldNote hint={t.byMail(joinEmails(addresses))} />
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
