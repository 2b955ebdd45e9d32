import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../components/ListStates';

/** The loading, offline or error state of `query`. Renders nothing once it has loaded. */
export function QueryStatus({ query }: { query: UseQueryResult }): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.isPending && <LoadingState />;
}
