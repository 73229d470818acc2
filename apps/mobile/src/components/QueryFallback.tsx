import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/error-messages';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Stands in for a query's content while the query loads or after it has failed. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  if (query.isError) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <LoadingState />;
}
