import { useEffect } from 'react';

import { useApiCache, usePermission } from '../session';

/**
 * Requests the data of a followed voyage's cards in parallel with the voyage itself, instead of
 * after its response. A card that the voyage turns out not to have ignores its answer.
 */
export function usePrefetchCards(voyageId: string, isEnabled: boolean): void {
  const cache = useApiCache();
  const canOperate = usePermission('operate');
  useEffect(() => {
    if (!isEnabled) return;
    const path = { voyage_id: voyageId };
    cache.prefetch('/api/v1/voyages/{voyage_id}/tracking', { path });
    cache.prefetch('/api/v1/voyages/{voyage_id}/matches', { path });
    cache.prefetchPage('/api/v1/bookings', { query: { voyageId } });
    if (canOperate) {
      cache.prefetch('/api/v1/voyages/{voyage_id}/reporting-device', { path, query: {} });
    }
  }, [cache, voyageId, isEnabled, canOperate]);
}
