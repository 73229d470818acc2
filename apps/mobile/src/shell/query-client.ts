import { QueryCache, QueryClient } from '@tanstack/react-query';

import { RequestError } from '@/api/request-error';

function logUnexpectedError(error: Error): void {
  if (!(error instanceof RequestError)) {
    console.warn('A query failed', error, error.cause);
  }
}

/** Returns a client that keeps a result only while a screen shows it, and never retries by itself. */
export function createQueryClient(): QueryClient {
  const defaults = { networkMode: 'always', gcTime: 0, retry: false } as const;
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    defaultOptions: { queries: defaults, mutations: defaults },
  });
}
