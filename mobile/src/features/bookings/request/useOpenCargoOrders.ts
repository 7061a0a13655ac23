import type { QueryState } from '../../../ui/queryState';
import { useAllItems, usePagedQuery } from '../../session';
import type { CargoOrder } from './bookingTarget';

/** Loads every page of the open cargo orders, newest first, since any of them may fit best. */
export function useOpenCargoOrders(): QueryState<CargoOrder[]> {
  return useAllItems(
    usePagedQuery('/api/v1/cargo-orders', { query: { group: 'open', limit: 100 } }),
  );
}
