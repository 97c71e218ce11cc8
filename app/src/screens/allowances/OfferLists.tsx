import type { Offer } from '@einvoice/core/api/offer';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactNode } from 'react';
import { OfferRow } from '../../components/offers/OfferRow';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useOffers } from '../../queries/offers';
import { Empty, ListRow, PagedList, Rule } from '../../ui';
import { texts } from './texts';

const WAITING_SHOWN = 3;

/** An offer is dealt with on its invoice. */
function LinkedOffer({ offer }: { offer: Offer }): ReactNode {
  const navigation = useAppNavigation();
  const open = (): void => navigation.navigate('Invoice', { id: offer.invoiceId });
  return <OfferRow offer={offer} onPress={open} />;
}

/** The newest few that wait, which stand above the allowances. */
export function WaitingOffers({ onMore }: { onMore: () => void }): ReactNode {
  const t = useTexts(texts);
  const { data = [], hasNextPage } = useOffers({ state: 'waiting', limit: WAITING_SHOWN });
  return (
    <>
      {data.map((offer) => (
        <Fragment key={offer.id}>
          <LinkedOffer offer={offer} />
          <Rule />
        </Fragment>
      ))}
      {hasNextPage && (
        <>
          <ListRow chevron title={t.moreWaiting} onPress={onMore} />
          <Rule />
        </>
      )}
    </>
  );
}

export function AllOffers({ header }: { header: ReactNode }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const query = useOffers({});
  return (
    <Screen title={words.destination.Allowances} scroll={false} onRefresh={query.refetch}>
      <PagedList
        query={query}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(offer) => <LinkedOffer offer={offer} />}
        empty={<Empty icon={Clock} title={t.noOffers} text={t.noOffersHint} />}
      />
    </Screen>
  );
}
