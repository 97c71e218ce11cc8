import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { InvoiceOffers } from '../../components/offers/InvoiceOffers';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Loading, Notice, toast } from '../../ui';
import { refundTexts } from './refund-texts';
import { useShowAllowance } from './showing';

interface OfferMadeProps {
  id: string;
  invoice: Invoice;
  offers: Offer[];
}

/** Follows the offer that was just made, and turns to its allowance when the buyer agrees. */
export function OfferMade({ id, invoice, offers }: OfferMadeProps): ReactNode {
  const t = useTexts(refundTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const state = offers.find((offer) => offer.id === id)?.state;

  const agreed = state === 'agreed';
  useEffect(() => {
    if (agreed && focused) toast(t.agreed);
  }, [agreed, focused, t]);
  useShowAllowance(agreed ? id : undefined);

  const done = <Button kind="main" label={words.done} onPress={() => navigation.goBack()} />;
  return (
    <Screen title={t.offered} subtitle={invoice.number} width="narrow" footer={done}>
      {state === 'waiting' && <Notice text={t.nothingYet} />}
      {state ? <InvoiceOffers invoice={invoice} offers={offers} /> : <Loading />}
    </Screen>
  );
}
