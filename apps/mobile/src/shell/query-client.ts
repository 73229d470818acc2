import { QueryClient } from '@tanstack/react-query';

/** Returns a client that keeps a result only while a screen shows it, and never retries by itself. */
export function createQueryClient(): QueryClient {
  const defaults = { networkMode: 'always', gcTime: 0, retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}
