import { useEffect, useState } from 'react';

import { useApi, useApiCache } from '../session';
import { TRACKING_URL } from '../tracking';

/**
 * Caches the first voyage's tracking in parallel with the first Home response, which would
 * otherwise have to supply the voyage's id. Returns whether that request is in flight.
 */
export function useInitialTracking(isHomeCached: boolean): boolean {
  const { api } = useApi();
  const cache = useApiCache();
  const [isLoading, setIsLoading] = useState(!isHomeCached);

  useEffect(() => {
    if (!isLoading) return;
    api
      .get('/api/v1/home/tracking')
      .then(({ tracking }) => {
        if (!tracking) return;
        cache.setData(TRACKING_URL, { path: { voyage_id: tracking.voyageId } }, tracking);
      })
      // After a failure the hero requests the tracking itself, and that query reports the error.
      .catch(() => undefined)
      .finally(() => setIsLoading(false));
  }, [api, cache, isLoading]);

  return isLoading;
}
