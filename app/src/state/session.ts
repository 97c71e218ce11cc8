import type { Health } from '@einvoice/core/api/health';
import type { Credentials } from '@einvoice/core/connection';
import { createContext, use } from 'react';
import { create } from 'zustand';
import type { Backend } from '../backend/backend';
import type { Contact } from '../backend/client';
import { HEALTH_QUERY_KEY, queryClient } from './query-client';
import { memoryStores, useStores } from './stores';

/** This window's tie to a server, or to the demo. */
export interface Session {
  /** Stays the same through a new key or address for the same shop. Screens last as long as it. */
  id: string;
  backend: Backend;
  /** Null in the demo. */
  credentials: Credentials | null;
  /** As last saved, so that the app knows its shop and role when it opens offline. */
  health: Health;
}

export const useSessionStore = create<{ session: Session | null; contact: Contact }>(() => ({
  session: null,
  contact: 'answered',
}));

// Handed down as context, so that screens are gone before their session is.
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a server or the demo.');
  return session;
}

export const useIsDemo = (): boolean => use(SessionContext)?.credentials === null;

export const useReachable = (): boolean => useSessionStore(({ contact }) => contact !== 'silent');

export const useKeyRefused = (): boolean =>
  useSessionStore(({ contact }) => contact === 'key_refused');

export function begin(session: Session | null): void {
  if (session && session.id === useSessionStore.getState().session?.id) {
    // Under a new key, screens keep their data until it is read again, and so what was typed.
    void queryClient.cancelQueries();
    queryClient.removeQueries({ queryKey: HEALTH_QUERY_KEY });
  } else {
    queryClient.clear();
  }
  useSessionStore.setState({ session, contact: 'answered' });
}

export function noteContact(backend: Backend, contact: Contact): void {
  const before = useSessionStore.getState();
  // A reply may come after its session has ended, or after a later call was refused.
  if (before.session?.backend !== backend || before.contact === 'key_refused') return;
  useSessionStore.setState({ contact });
  if (before.contact === 'silent' && contact === 'answered') void queryClient.invalidateQueries();
}

export async function startDemo(): Promise<void> {
  const { demoBackend } = await import('../demo/demo-backend');
  const backend = demoBackend(() => new Date());
  const health = await backend.getHealth({});
  useStores.setState(memoryStores());
  begin({ id: 'demo', backend, credentials: null, health });
}
