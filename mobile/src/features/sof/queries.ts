import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../session';

const SOF_URL = '/api/v1/voyages/{voyage_id}/sof';

export function useSof(voyageId: string): ApiQuery<typeof SOF_URL> {
  return useApiQuery(SOF_URL, { path: { voyage_id: voyageId } });
}

export function useSignOff(
  voyageId: string,
): ApiMutation<Schema<'SofResponse'>, Schema<'SofSignOffRequest'>> {
  const cache = useApiCache();
  const path = { voyage_id: voyageId };
  return useApiMutation(
    (api, body, idempotencyKey) => api.post(`${SOF_URL}/sign-offs`, { path, body, idempotencyKey }),
    { errorToast: false, onSuccess: (sof) => cache.setData(SOF_URL, { path }, sof) },
  );
}
