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

const VOYAGE_URL = '/api/v1/voyages/{voyage_id}';

export type Voyage = Schema<'VoyageResponse'>;
export type VoyageListItem = Schema<'VoyageListItem'>;

export function useVoyages(
  query: GetParameters<'/api/v1/voyages'>['query'] = {},
): PagedQuery<'/api/v1/voyages'> {
  return usePagedQuery('/api/v1/voyages', { query });
}

/** Disabled while `voyageId` is empty. */
export function useVoyage(voyageId: string): ApiQuery<typeof VOYAGE_URL> {
  return useApiQuery(VOYAGE_URL, { path: { voyage_id: voyageId }, enabled: voyageId !== '' });
}

/** Returns a function that stores a mutation's voyage, so that its screen is current at once. */
export function useCacheVoyage(): (voyage: Voyage) => void {
  const cache = useApiCache();
  return (voyage) => cache.setData(VOYAGE_URL, { path: { voyage_id: voyage.id } }, voyage);
}

/** Updates the voyage `voyageId`, or creates a draft if it is undefined. */
export function useSaveVoyage(voyageId?: string): ApiMutation<Voyage, Schema<'VoyageRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) =>
      voyageId
        ? api.patch(VOYAGE_URL, { path: { voyage_id: voyageId }, body })
        : api.post('/api/v1/voyages', { body, idempotencyKey }),
    { onSuccess: useCacheVoyage() },
  );
}

/** The mutation takes the voyage's id. The caller shows the `error` of a cancellation. */
export function useVoyageCommand(
  command: 'publish' | 'close' | 'cancel',
): ApiMutation<Voyage, string> {
  return useApiMutation(
    (api, voyageId) => api.post(`${VOYAGE_URL}/${command}`, { path: { voyage_id: voyageId } }),
    { onSuccess: useCacheVoyage(), errorToast: command !== 'cancel' },
  );
}
