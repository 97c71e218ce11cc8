import { MINUTE } from '@einvoice/core/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice, useSession } from '../state';
import { amendConnection } from '../state/connection';
import { queryClientOf } from '../state/query-client';
import { useSessionStore } from '../state/session';
import { showSeller } from '../state/switching';

/** For what is about all sellers. A switch keeps it, and a sale does not have it read again. */
export const allSellersClient = queryClientOf('all');
// No provider holds it, and it must hear when the app comes to the front.
allSellersClient.mount();

export const SELLERS_KEY = ['sellers'];

/** Keeps the saved list of sellers up to date, and leaves a seller that has been deleted. */
export function useSellersWatch(): void {
  const device = useDevice();
  const { backend, credentials, health } = useSession();

  async function queryFn({ signal }: { signal: AbortSignal }): Promise<null> {
    const { items: sellers } = await backend.listSellers({});
    if (signal.aborted || !credentials) return null;
    await amendConnection(device, credentials, { sellers });
    const shown = useSessionStore.getState().session?.health.sellerTaxId;
    if (!sellers.some(({ taxId }) => taxId === shown)) {
      showSeller(device, sellers[0]?.taxId, { name: 'Sellers' });
    }
    return null;
  }

  const enabled = health.allSellers === true;
  const { refetch } = useQuery(
    { queryKey: SELLERS_KEY, queryFn, enabled, refetchInterval: MINUTE },
    allSellersClient,
  );
  useEffect(() => {
    if (enabled) void refetch({ cancelRefetch: false });
  }, [enabled, credentials, refetch]);
}
