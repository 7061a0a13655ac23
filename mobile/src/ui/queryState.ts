import type { UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from './errorMessage';

/** The part of a TanStack Query result, plain or infinite, that the state components read. */
export interface QueryState<Data> extends Pick<UseQueryResult, 'isPaused' | 'isFetching'> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Returns the cached data, unless the server has since answered 403 or 404. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isRefusal(error) ? undefined : data;
}
