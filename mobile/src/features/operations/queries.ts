import { useApiMutation, type ApiMutation } from '../session';
import { useCacheVoyage, type Voyage } from '../voyages/queries';

export function useCompleteVoyage(voyageId: string): ApiMutation<Voyage> {
  return useApiMutation(
    (api) => api.post('/api/v1/voyages/{voyage_id}/complete', { path: { voyage_id: voyageId } }),
    { errorToast: false, onSuccess: useCacheVoyage() },
  );
}
