import type { Alert } from '@einvoice/core/api/alert';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBackend } from './server-query';

const POLL_MS = 15_000;

/** The menu shows their count, so they are read whichever screen is in front. */
export function useAlerts(): UseQueryResult<Alert[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: ['alerts'],
    queryFn: async () => (await backend.listAlerts({})).items,
    refetchInterval: POLL_MS,
  });
}
