import type { ReactNode } from 'react';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { getVisibleData } from './queryState';
import { RetryNotice } from './RetryNotice';

export interface QueryViewProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders a query's data or its fallback. Cached data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {query.error ? <RetryNotice reason="refreshFailed" onRetry={query.refetch} /> : null}
      {children(data)}
    </>
  );
}
