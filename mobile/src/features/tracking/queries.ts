import type { Schema } from '../../core/api/types';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

export const TRACKING_URL = '/api/v1/voyages/{voyage_id}/tracking';
const LINKS_URL = '/api/v1/voyages/{voyage_id}/tracking-links';

export type Tracking = Schema<'TrackingResponse'>;
export type Position = Schema<'LatestPositionResponse'>;
export type TrackingLink = Schema<'TrackingLinkResponse'>;
export type TrackedVoyage = Pick<
  Schema<'VoyageListItem'>,
  'id' | 'status' | 'loadPortDetails' | 'dischargePortDetails' | 'etaAt'
> &
  Partial<Pick<Tracking, 'latestPosition' | 'remainingNm'>> & { vessel: { name: string } };

export function useTracking(voyageId: string): ApiQuery<typeof TRACKING_URL> {
  return useApiQuery(TRACKING_URL, { path: { voyage_id: voyageId } });
}

export function useTrackingLinks(voyageId: string): PagedQuery<typeof LINKS_URL> {
  return usePagedQuery(LINKS_URL, { path: { voyage_id: voyageId } });
}

export function useCreateTrackingLink(
  voyageId: string,
): ApiMutation<Schema<'CreatedTrackingLinkResponse'>, Schema<'TrackingLinkRequest'>> {
  return useApiMutation(
    (api, body) => api.post(LINKS_URL, { path: { voyage_id: voyageId }, body }),
    { invalidates: [LINKS_URL] },
  );
}

export function useRevokeTrackingLink(): ApiMutation<unknown, string> {
  return useApiMutation(
    (api, linkId) => api.delete('/api/v1/tracking-links/{link_id}', { path: { link_id: linkId } }),
    { invalidates: [LINKS_URL], errorToast: false },
  );
}
