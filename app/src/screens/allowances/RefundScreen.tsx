import { allowanceObstacle } from '@einvoice/core/allowances/allowance';
import { hasRemainder } from '@einvoice/core/allowances/refundable';
import { withReserved } from '@einvoice/core/allowances/reserved';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer } from '@einvoice/core/api/offer';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { InvoiceAllowances } from '../../components/InvoiceAllowances';
import { InvoiceOffers } from '../../components/offers/InvoiceOffers';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { refundCount, type RefundWay } from '../../queries/allowances';
import { useCan } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { useLastRead } from '../../queries/last-read';
import { useInvoiceOffers, useIsWaiting } from '../../queries/offers';
import { Button, Empty, Loading, Notice, toast } from '../../ui';
import { useRecentFrom } from './just-given';
import { OfferMade } from './OfferMade';
import { RefundForm } from './RefundForm';
import { refundTexts } from './refund-texts';
import { useShowAllowance } from './showing';

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactNode {
  const t = useTexts(refundTexts);
  const { id } = route.params;
  const query = useInvoice(id);
  const invoice = useLastRead(id, query.data);
  if (invoice) return <WithOffers key={id} invoice={invoice} />;
  return <LoadingScreen title={t.title} query={query} />;
}

function WithOffers({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(refundTexts);
  const query = useInvoiceOffers(invoice);
  if (query.data) return <Refund invoice={invoice} offers={query.data} />;
  return <LoadingScreen title={t.title} query={query} />;
}

/** Opens the form only once the cashier has seen every allowance and offer that the invoice has had. */
function Refund({ invoice, offers }: { invoice: Invoice; offers: Offer[] }): ReactNode {
  const t = useTexts(refundTexts);
  const waiting = offers.filter(useIsWaiting());
  const obstacle = useObstacle(invoice, waiting);
  const { allowances } = invoice;
  const recentFrom = useRecentFrom();
  const justGiven = allowances.filter(
    ({ status, issuedAt }) => status === 'issued' && issuedAt >= recentFrom,
  );
  const justOffered = waiting.filter(({ offeredAt }) => offeredAt >= recentFrom);
  const count = refundCount(invoice);
  const [seen, setSeen] = useState(count - justGiven.length - justOffered.length);
  const [offerId, setOfferId] = useState<string>();
  const [givenId, setGivenId] = useState<string>();
  useShowAllowance(givenId);
  const unseen = count > seen;

  function showResult(id: string, way: RefundWay): void {
    if (way === 'offer') return setOfferId(id);
    toast(t.given);
    setGivenId(id);
  }

  if (givenId) return <Loading />;
  if (offerId) return <OfferMade id={offerId} invoice={invoice} offers={offers} />;
  if (!obstacle && !unseen) {
    return <RefundForm invoice={invoice} offers={offers} onDone={showResult} />;
  }
  return (
    <Screen title={t.title} subtitle={invoice.number} width="narrow">
      {unseen && (
        <Notice
          tone="warn"
          title={justOffered.length > 0 ? t.overtakenByOffer : t.overtaken}
          text={t.overtakenText}
        >
          {!obstacle && <Button label={t.giveAnother} onPress={() => setSeen(count)} />}
        </Notice>
      )}
      <InvoiceOffers invoice={invoice} offers={offers} />
      <InvoiceAllowances title={t.earlier} allowances={allowances} />
      {obstacle !== null && <Empty icon={Ban} title={obstacle} />}
    </Screen>
  );
}

function useObstacle(invoice: Invoice, waiting: Offer[]): string | null {
  const t = useTexts(refundTexts);
  if (!useCan('cashier')) return t.readOnly;
  if (allowanceObstacle(invoice)) return t.voided;
  if (hasRemainder(withReserved(invoice, waiting))) return null;
  return waiting.length > 0 ? t.restIsOffered : t.nothingLeft;
}
