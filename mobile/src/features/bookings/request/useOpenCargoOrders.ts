import { useEffect } from 'react';

import type { QueryState } from '../../../ui/queryState';
import { getPagedItems, usePagedQuery } from '../../session';
import type { CargoOrder } from './bookingTarget';

/** Loads every page of the open cargo orders, newest first, since any of them may fit best. */
export function useOpenCargoOrders(): QueryState<CargoOrder[]> {
  const query = usePagedQuery('/api/v1/cargo-orders', { query: { group: 'open', limit: 100 } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...query, data: query.data && !hasNextPage ? getPagedItems(query) : undefined };
}
