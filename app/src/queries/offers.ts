import { isWaiting } from '@einvoice/core/allowances/offer';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Offer, OfferQuery } from '@einvoice/core/api/offer';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useHealth } from './health';
import {
  readAllPages,
  useBackend,
  usePagedQuery,
  useServerQuery,
  type PagedQuery,
} from './server-query';

export const offerEvents = ({ events }: Invoice): StatusEvent[] =>
  events.filter(({ subject }) => subject === 'offer');

/** Newest first. They are read only when the invoice's history shows a new step of one. */
export function useInvoiceOffers(invoice: Invoice): UseQueryResult<Offer[]> {
  const steps = offerEvents(invoice).length;
  return useServerQuery(
    ['invoice-offers', invoice.id, steps],
    (backend) =>
      readAllPages((cursor) => backend.listOffers({ query: { invoiceId: invoice.id, cursor } })),
    steps > 0 ? { placeholderData: keepPreviousData } : { initialData: [], staleTime: 'static' },
  );
}

/** Gives the test of whether an offer still waits, by the server's clock. */
export function useIsWaiting(): (offer: Offer) => boolean {
  const { serverTime } = useHealth();
  return (offer) => isWaiting(offer, serverTime);
}

export const useOffers = (query: OfferQuery): PagedQuery<Offer> =>
  usePagedQuery(['offers', query], (backend, cursor) =>
    backend.listOffers({ query: { ...query, cursor } }),
  );

export function useWithdrawOffer(): (id: string) => Promise<void> {
  const backend = useBackend();
  return async (id) => void (await backend.withdrawOffer({ id }));
}
