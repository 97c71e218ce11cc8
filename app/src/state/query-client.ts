import { QueryClient } from '@tanstack/react-query';

// A server in the shop may answer while the browser believes that it is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
