import type { Health } from '@einvoice/core/api/health';
import { roleAllows, type Role } from '@einvoice/core/api/key';
import { later, taiwanDate } from '@einvoice/core/time';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice, useReachable, useSession } from '../state';
import { amendConnection } from '../state/connection';
import { useEquipment } from '../state/equipment';
import { HEALTH_QUERY_KEY } from '../state/query-client';
import type { Session } from '../state/session';
import { useBackend } from './server-query';

const POLL_MS = 15_000;
const OFFLINE_POLL_MS = 3_000;

const healthQuery = ({ backend, health }: Session) =>
  queryOptions({
    queryKey: HEALTH_QUERY_KEY,
    queryFn: () => backend.getHealth({}),
    initialData: health,
    // The saved reply may be days old, and must not be taken for the time.
    initialDataUpdatedAt: 0,
  });

/** Always at hand: offline, it is the last reply that was saved. */
export function useHealth(): Health {
  return useQuery({ ...healthQuery(useSession()), refetchOnMount: false }).data;
}

/** `YYYY-MM-DD` in Taiwan, by the server's clock. */
export const useToday = (): string => taiwanDate(useHealth().serverTime);

/** Tells the server's time from a recent health reply, since the device's own clock may be wrong. */
export function useServerClock(): () => Promise<Date> {
  const queryClient = useQueryClient();
  const query = healthQuery(useSession());
  return async () => {
    const { serverTime } = await queryClient.query({ ...query, staleTime: 2 * POLL_MS });
    const answeredAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt || Date.now();
    return later(serverTime, Date.now() - answeredAt);
  };
}

/** Polls the server, which also finds out when it is back, and saves what has changed. */
export function useHealthWatch(): void {
  const device = useDevice();
  const session = useSession();
  const refetchInterval = useReachable() ? POLL_MS : OFFLINE_POLL_MS;
  const health = useQuery({ ...healthQuery(session), refetchInterval }).data;

  const save = useEffectEvent(() => {
    if (session.credentials) void amendConnection(device, session.credentials, { health });
  });
  const lastingFacts = JSON.stringify({ ...health, serverTime: null });
  useEffect(() => save(), [lastingFacts]);
}

/** Reads everything again with a new key, once the screens have been handed it. */
export function useRefreshOnNewKey(): void {
  const backend = useBackend();
  const queryClient = useQueryClient();
  useEffect(
    () => void queryClient.invalidateQueries({}, { cancelRefetch: false }),
    [queryClient, backend],
  );
}

export const useCan = (role: Role): boolean => roleAllows(useHealth().role, role);

export function useManagesSellers(): boolean {
  const { allSellers, role } = useHealth();
  return allSellers === true && role === 'admin';
}

/** The chosen printer, while the server still has it. Null is the system's print dialog. */
export function usePrinter(): string | null {
  const chosen = useEquipment('printer');
  return useHealth().features.printers.find((name) => name === chosen) ?? null;
}
