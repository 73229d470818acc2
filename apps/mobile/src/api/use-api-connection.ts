import { createContext } from 'react';

import { useRequiredContext } from '@/platform/use-required-context';

import type { ApiConnection } from './api-client';

export const ApiConnectionContext = createContext<Required<ApiConnection> | null>(null);

/** Returns the signed-in account's connection, which is stable until the account changes. */
export function useApiConnection(): Required<ApiConnection> {
  return useRequiredContext(ApiConnectionContext, 'ApiConnectionContext');
}
