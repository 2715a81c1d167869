import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Spread into a query's options to keep its data for offline use and for the next launch. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity } as const;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isServerError = error instanceof ApiError && (error.status ?? 0) >= 500;
  return isServerError && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  // networkMode 'always' makes an offline request fail at once; the default pauses it indefinitely.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: shouldRetryQuery,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
