import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Page } from '../../core/api/types';
import type { QueryState } from '../../ui/queryState';
import { getPagedItems } from './useApiQuery';

/** Loads every page of `query`. The result has no `data` until the last page has arrived. */
export function useAllItems<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): QueryState<Item[]> {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...query, data: query.data && !hasNextPage ? getPagedItems(query) : undefined };
}
