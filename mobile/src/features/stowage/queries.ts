import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../session';

const STOWAGE_URL = '/api/v1/voyages/{voyage_id}/stowage';

export function useStowage(voyageId: string): ApiQuery<typeof STOWAGE_URL> {
  return useApiQuery(STOWAGE_URL, { path: { voyage_id: voyageId } });
}

export function useSaveStowage(
  voyageId: string,
): ApiMutation<Schema<'StowageResponse'>, Schema<'StowageRequest'>> {
  const cache = useApiCache();
  const path = { voyage_id: voyageId };
  return useApiMutation((api, body) => api.put(STOWAGE_URL, { path, body }), {
    errorToast: false,
    onSuccess: (stowage) => cache.setData(STOWAGE_URL, { path }, stowage),
  });
}

/** A mutation, so that a suggestion is fetched on demand and never comes from the cache. */
export function useSuggestStowage(
  voyageId: string,
): ApiMutation<Schema<'StowageSuggestionResponse'>, void> {
  return useApiMutation(
    (api) => api.get(`${STOWAGE_URL}/suggestion`, { path: { voyage_id: voyageId } }),
    { invalidates: [] },
  );
}
