import { QueryClient } from '@tanstack/react-query';

// A server in the shop may answer while the browser believes that it is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The health reply holds the API key's name and role, so a session drops it with the key. */
export const HEALTH_QUERY_KEY = ['health'];
