import type { Product } from '@einvoice/core/api/product';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from './server-query';

/** A menu may be long and seldom changes, so a till does not read it again for each sale. */
const POLL_MS = 60_000;

export const MENU_KEY = ['menu'];

/** Every product, in the menu's order. */
export const useMenu = (): UseQueryResult<Product[]> =>
  useServerQuery(MENU_KEY, async (backend) => (await backend.listProducts({})).items, {
    staleTime: POLL_MS,
    refetchInterval: POLL_MS,
    gcTime: Infinity,
    meta: { ownWritesOnly: true },
  });
