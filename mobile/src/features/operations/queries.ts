import type { Schema } from '../../core/api/types';
import { useApiCache, useApiMutation, type ApiMutation } from '../session';

export function useCompleteVoyage(voyageId: string): ApiMutation<Schema<'VoyageResponse'>> {
  const cache = useApiCache();
  const path = { voyage_id: voyageId };
  return useApiMutation((api) => api.post('/api/v1/voyages/{voyage_id}/complete', { path }), {
    errorToast: false,
    onSuccess: (voyage) => cache.setData('/api/v1/voyages/{voyage_id}', { path }, voyage),
  });
}
