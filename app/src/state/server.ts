import type { Alert } from '@einvoice/core/api/alert';
import type { Health } from '@einvoice/core/api/health';
import { roleAllows, type Role } from '@einvoice/core/api/key';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Backend } from '../backend/backend';
import { usePreferences } from './preferences';
import { saveConnection, useSessionStore, type Session } from './session';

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

const healthQuery = ({ backend, health }: Session) =>
  queryOptions({ queryKey: ['health'], queryFn: () => backend.health(), initialData: health });

/** Always at hand: offline, it is the last reply that was saved. */
export function useHealth(): Health {
  return useQuery({ ...healthQuery(useSession()), refetchOnMount: false }).data;
}

/** Polls the server, which also finds out when it is back, and saves what has changed. */
export function useHealthWatch(): void {
  const session = useSession();
  const refetchInterval = useReachable() ? POLL_MS : OFFLINE_POLL_MS;
  const health = useQuery({ ...healthQuery(session), refetchInterval }).data;

  const save = useEffectEvent(() => {
    if (session.credentials) void saveConnection({ ...session.credentials, health });
  });
  const lastingFacts = JSON.stringify({ ...health, serverTime: null });
  useEffect(() => save(), [lastingFacts]);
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
