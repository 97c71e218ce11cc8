import type { Health } from '@einvoice/core/api/health';
import type { SellerProfile } from '@einvoice/core/api/seller';
import type { Credentials } from '@einvoice/core/connection';
import { createContext, use } from 'react';
import { create } from 'zustand';
import type { Backend } from '../backend/backend';
import type { Contact } from '../backend/client';
import type { Place } from '../navigation/routes';
import { HEALTH_QUERY_KEY, queryClientOf, queryClients } from './query-client';
import { memoryStores, useStores } from './stores';

/** This window's tie to one seller on a server, or to the demo. */
export interface Session {
  /** Stays the same through a new key, a new address or another seller on the same server. */
  id: string;
  backend: Backend;
  /** Null in the demo. */
  credentials: Credentials | null;
  /** As last saved, so that the app knows its shop and role when it opens offline. */
  health: Health;
  /** The tax ID of the seller that the device was first connected to. */
  home: string;
}

interface SessionState {
  session: Session | null;
  contact: Contact;
  /** When the server last fell silent, in milliseconds by the device's clock. */
  silentSince: number;
  /** As last saved. Empty unless the key is for all sellers. */
  sellers: SellerProfile[];
  /** Where the screens start after a change of seller. Null is wherever the address leads. */
  opening: Place | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  contact: 'answered',
  silentSince: 0,
  sellers: [],
  opening: null,
}));

/** Sets apart what each seller keeps. The home seller's is empty, as in version 0.1.0. */
export const scopeOf = (session: Session | null): string =>
  !session || session.health.sellerTaxId === session.home ? '' : `${session.health.sellerTaxId} `;

export const shownScope = (): string => scopeOf(useSessionStore.getState().session);

// Handed down as context, so that screens are gone before their session is.
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a server or the demo.');
  return session;
}

export const useScope = (): string => scopeOf(use(SessionContext));

/** Only then does the app mention sellers. */
export const hasSeveralSellers = ({ sellers }: SessionState): boolean => sellers.length > 1;

export const useSeveralSellers = (): boolean => useSessionStore(hasSeveralSellers);

export const useSellers = (): SellerProfile[] => useSessionStore(({ sellers }) => sellers);

export const useSeller = (taxId: string | null): SellerProfile | undefined =>
  useSellers().find((seller) => seller.taxId === taxId);

export const useIsDemo = (): boolean => use(SessionContext)?.credentials === null;

export const useReachable = (): boolean => useSessionStore(({ contact }) => contact !== 'silent');

export const useKeyRefused = (): boolean =>
  useSessionStore(({ contact }) => contact === 'key_refused');

export function begin(session: Session | null, opening: Place | null = null): void {
  const sameShop = session && session.id === useSessionStore.getState().session?.id;
  for (const client of queryClients.values()) {
    if (sameShop) {
      // Under a new key, screens keep their data until it is read again, and so what was typed.
      void client.cancelQueries();
      client.removeQueries({ queryKey: HEALTH_QUERY_KEY });
    } else {
      client.clear();
    }
  }
  useSessionStore.setState({ session, contact: 'answered', opening });
}

export function noteContact(credentials: Credentials, contact: Contact): void {
  const before = useSessionStore.getState();
  // A reply may come after its session has ended, or after a later call was refused.
  if (before.session?.credentials !== credentials || before.contact === 'key_refused') return;
  const fallsSilent = contact === 'silent' && before.contact !== 'silent';
  useSessionStore.setState({ contact, silentSince: fallsSilent ? Date.now() : before.silentSince });
  if (before.contact === 'silent' && contact === 'answered')
    void queryClientOf(shownScope()).invalidateQueries();
}

export async function startDemo(): Promise<void> {
  const { demoBackend } = await import('../demo/demo-backend');
  const backend = demoBackend(() => new Date());
  const health = await backend.getHealth({});
  useStores.setState(memoryStores());
  begin({ id: 'demo', backend, credentials: null, health, home: health.sellerTaxId });
}
