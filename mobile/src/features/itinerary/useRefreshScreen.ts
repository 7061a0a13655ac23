import type { UseQueryResult } from '@tanstack/react-query';

import { useApiCache } from '../session';

/** Returns a pull-to-refresh handler that refetches every card's query and waits for `query`. */
export function useRefreshScreen(query: Pick<UseQueryResult, 'refetch'>): () => Promise<unknown> {
  const cache = useApiCache();
  return () => {
    cache.invalidate();
    return query.refetch({ cancelRefetch: false });
  };
}
