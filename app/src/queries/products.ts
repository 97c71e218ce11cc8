import type { Product } from '@einvoice/core/api/product';
import { MINUTE } from '@einvoice/core/time';
import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import { useServerQuery } from './server-query';

// A menu may be long and seldom changes. So after each sale, and in between, a till asks only for its version.
const VERSION_POLL_MS = 10_000;
const MENU_POLL_MS = 5 * MINUTE;

export const MENU_KEY = ['menu'];
const VERSION_KEY = ['menu-version'];

async function followVersion(backend: Backend, queryClient: QueryClient): Promise<string> {
  const { version } = await backend.getMenuVersion({});
  const known = queryClient.getQueryData(VERSION_KEY) ?? version;
  if (version !== known) void queryClient.invalidateQueries({ queryKey: MENU_KEY });
  return version;
}

/** Every product, in the menu's order. */
export function useMenu(): UseQueryResult<Product[]> {
  const queryClient = useQueryClient();
  useServerQuery(VERSION_KEY, (backend) => followVersion(backend, queryClient), {
    refetchInterval: VERSION_POLL_MS,
    gcTime: Infinity,
  });
  return useServerQuery(MENU_KEY, async (backend) => (await backend.listProducts({})).items, {
    staleTime: MENU_POLL_MS,
    refetchInterval: MENU_POLL_MS,
    gcTime: Infinity,
    meta: { ownWritesOnly: true },
  });
}
