import type { UseQueryResult } from '@tanstack/react-query';

import { useApiCache } from '../session';

/**
 * Returns a pull-to-refresh handler that waits for `query`. In parallel it refetches the queries
 * under `urlPrefixes`, or every query if that is omitted.
 */
export function useRefreshScreen(
  query: Pick<UseQueryResult, 'refetch'>,
  urlPrefixes?: readonly string[],
): () => Promise<unknown> {
  const cache = useApiCache();
  return () => {
    cache.invalidate(urlPrefixes);
    return query.refetch({ cancelRefetch: false });
  };
}
