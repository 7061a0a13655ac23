import type { GetParameters, Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

const ORDER_URL = '/api/v1/cargo-orders/{cargo_order_id}';

export type CargoOrder = Schema<'CargoOrderResponse'>;
export type CargoOrderListItem = Schema<'CargoOrderListItem'>;

export function useCargoOrders(
  query: GetParameters<'/api/v1/cargo-orders'>['query'] = {},
): PagedQuery<'/api/v1/cargo-orders'> {
  return usePagedQuery('/api/v1/cargo-orders', { query });
}

/** Disabled while `orderId` is empty. */
export function useCargoOrder(orderId: string): ApiQuery<typeof ORDER_URL> {
  return useApiQuery(ORDER_URL, { path: { cargo_order_id: orderId }, enabled: orderId !== '' });
}

function useCacheCargoOrder(): (order: CargoOrder) => void {
  const cache = useApiCache();
  return (order) => cache.setData(ORDER_URL, { path: { cargo_order_id: order.id } }, order);
}

/** Updates the order `orderId`, or creates a draft if it is undefined. */
export function useSaveCargoOrder(
  orderId?: string,
): ApiMutation<CargoOrder, Schema<'CargoOrderRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) =>
      orderId
        ? api.patch(ORDER_URL, { path: { cargo_order_id: orderId }, body })
        : api.post('/api/v1/cargo-orders', { body, idempotencyKey }),
    { onSuccess: useCacheCargoOrder() },
  );
}

/** The mutation takes the order's id. The caller shows the `error` of a cancellation. */
export function useCargoOrderCommand(
  command: 'open' | 'close' | 'reopen' | 'repost' | 'cancel',
): ApiMutation<CargoOrder, string> {
  return useApiMutation(
    (api, orderId, idempotencyKey) =>
      api.post(`${ORDER_URL}/${command}`, { path: { cargo_order_id: orderId }, idempotencyKey }),
    { onSuccess: useCacheCargoOrder(), errorToast: command !== 'cancel' },
  );
}
