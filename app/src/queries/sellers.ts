import type {
  SellerChanges,
  SellerOverview,
  SellerProfile,
  SellerRequest,
} from '@einvoice/core/api/seller';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { allSellersClient, SELLERS_KEY } from './seller-list';
import { useBackend } from './server-query';

const OVERVIEW_KEY = ['overview'];

/** The server works it out seller by seller, so it is read only once it is `maxAgeMs` old. */
export function useOverview(maxAgeMs: number, subscribed = true): UseQueryResult<SellerOverview[]> {
  const backend = useBackend();
  return useQuery(
    {
      queryKey: OVERVIEW_KEY,
      queryFn: async () => (await backend.getSellersOverview({})).items,
      staleTime: maxAgeMs,
      refetchInterval: maxAgeMs,
      subscribed,
    },
    allSellersClient,
  );
}

export const rereadOverview = (): void =>
  void allSellersClient.invalidateQueries({ queryKey: OVERVIEW_KEY });

/** Resolves once the device has the new list. */
export function rereadSellers(): Promise<void> {
  rereadOverview();
  return allSellersClient.invalidateQueries({ queryKey: SELLERS_KEY });
}

interface SellerWrites {
  add: (body: SellerRequest) => Promise<SellerProfile>;
  change: (taxId: string, body: SellerChanges) => Promise<SellerProfile>;
  retire: (taxId: string) => Promise<SellerProfile>;
  reinstate: (taxId: string) => Promise<SellerProfile>;
  remove: (taxId: string) => Promise<void>;
}

export function useSellerWrites(): SellerWrites {
  const backend = useBackend();
  return {
    add: (body) => backend.addSeller({ body }).finally(rereadSellers),
    change: (taxId, body) => backend.changeSeller({ taxId, body }).finally(rereadSellers),
    retire: (taxId) => backend.retireSeller({ taxId }).finally(rereadSellers),
    reinstate: (taxId) => backend.reinstateSeller({ taxId }).finally(rereadSellers),
    remove: (taxId) => backend.deleteSeller({ taxId }).finally(rereadSellers),
  };
}

/** It runs with the period. `onSaved` gets the file's name once the device has taken it. */
export function useSaveSellersFiles(onSaved: (name: string) => void): Action<string> {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async (period) => {
    const file = await backend.getSellersFiles({ period });
    if ((await device.save(file)) === 'done') onSaved(file.name);
  });
}
