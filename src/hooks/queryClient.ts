import {QueryClient} from '@tanstack/react-query';

/** First element of the key of every query that depends on a connection. */
export const REMOTE_QUERY_KEY = 'remote';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries would multiply the request timeout, and the default network mode
    // would pause local reads while offline.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnWindowFocus: false,
      staleTime: Infinity,
      gcTime: 0,
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
