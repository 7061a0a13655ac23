import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import type { QueryState } from './queryState';
import { SkeletonList } from './SkeletonList';

export interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryFallback<Data>({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps<Data>): ReactNode {
  if (query.isPaused) return <ErrorState kind="offline" />;
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
