import { QueryClient } from '@tanstack/react-query';

export const queryClients = new Map<string, QueryClient>();

/** Each seller has its own, so that no reply can show under another's name. */
export function queryClientOf(scope: string): QueryClient {
  const client =
    queryClients.get(scope) ??
    new QueryClient({
      // A server in the shop may answer while the browser believes that it is offline.
      defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    });
  queryClients.set(scope, client);
  return client;
}

/** The health reply holds the API key's name and role, so a session drops it with the key. */
export const HEALTH_QUERY_KEY = ['health'];
