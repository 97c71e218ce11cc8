import type { Alert } from '@einvoice/core/api/alert';
import type { Health } from '@einvoice/core/api/health';
import { roleAllows, type Role } from '@einvoice/core/api/key';
import { later } from '@einvoice/core/time';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Backend } from '../backend/backend';
import { amendConnection } from './connection';
import { useDevice } from './device';
import { usePreferences } from './preferences';
import { queryClient } from './query-client';
import { useSessionStore, type Session } from './session';

const POLL_MS = 15_000;
const OFFLINE_POLL_MS = 3_000;

// Handed down as context, so that screens are gone before their session is.
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a server or the demo.');
  return session;
}

export const useBackend = (): Backend => useSession().backend;

export const useIsDemo = (): boolean => use(SessionContext)?.credentials === null;

export const useReachable = (): boolean => useSessionStore(({ contact }) => contact !== 'silent');

export const useKeyRefused = (): boolean =>
  useSessionStore(({ contact }) => contact === 'key_refused');

const healthQuery = ({ backend, health }: Session) =>
  queryOptions({
    queryKey: ['health'],
    queryFn: () => backend.health(),
    initialData: health,
    // The saved reply may be days old, and must not be taken for the time.
    initialDataUpdatedAt: 0,
  });

/** Always at hand: offline, it is the last reply that was saved. */
export function useHealth(): Health {
  return useQuery({ ...healthQuery(useSession()), refetchOnMount: false }).data;
}

/** Tells the server's time from a recent health reply, since the device's own clock may be wrong. */
export function useServerClock(): () => Promise<Date> {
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
  useEffect(() => void queryClient.invalidateQueries({}, { cancelRefetch: false }), [backend]);
}

export const useCan = (role: Role): boolean => roleAllows(useHealth().role, role);

/** The chosen printer, while the server still has it. Null is the system's print dialog. */
export function usePrinter(): string | null {
  const chosen = usePreferences(({ printer }) => printer);
  return useHealth().features.printers.find((name) => name === chosen) ?? null;
}

export function useAlerts(): UseQueryResult<Alert[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: ['alerts'],
    queryFn: async () => (await backend.alerts()).items,
    refetchInterval: POLL_MS,
  });
}
