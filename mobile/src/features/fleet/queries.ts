import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

const VESSEL_URL = '/api/v1/vessels/{vessel_id}';
const MAX_QUERY_LENGTH = 120;

export type Vessel = Schema<'VesselResponse'>;

/** Lists the fleet by name. `searchText` is part of a name or IMO number. */
export function useVessels(searchText = ''): PagedQuery<'/api/v1/vessels'> {
  return usePagedQuery('/api/v1/vessels', {
    query: { query: searchText.trim().slice(0, MAX_QUERY_LENGTH) },
    keepPreviousData: true,
  });
}

/** Disabled while `vesselId` is empty. */
export function useVessel(vesselId: string): ApiQuery<typeof VESSEL_URL> {
  return useApiQuery(VESSEL_URL, { path: { vessel_id: vesselId }, enabled: vesselId !== '' });
}

function useCacheVessel(): (vessel: Vessel) => void {
  const cache = useApiCache();
  return (vessel) => cache.setData(VESSEL_URL, { path: { vessel_id: vessel.id } }, vessel);
}

export function useCreateVessel(): ApiMutation<Vessel, Schema<'VesselRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post('/api/v1/vessels', { body, idempotencyKey }),
    {
      onSuccess: useCacheVessel(),
    },
  );
}

export function useUpdateVessel(vesselId: string): ApiMutation<Vessel, Schema<'VesselPatch'>> {
  return useApiMutation(
    (api, body) => api.patch(VESSEL_URL, { path: { vessel_id: vesselId }, body }),
    { onSuccess: useCacheVessel() },
  );
}

export function useArchiveVessel(vesselId: string): ApiMutation<Vessel> {
  return useApiMutation(
    (api) => api.post('/api/v1/vessels/{vessel_id}/archive', { path: { vessel_id: vesselId } }),
    { errorToast: false },
  );
}
