import { useEffect } from 'react';

import { useApiCache } from '../session';

/** What recording SOF, tally and position entries reads. */
const RECORDING_URLS = [
  '/api/v1/voyages/{voyage_id}',
  '/api/v1/voyages/{voyage_id}/sof',
  '/api/v1/voyages/{voyage_id}/tally',
] as const;

/** Caches the voyages, so that they take entries offline even if they were never opened. */
export function usePrefetchVoyages(voyageIds: readonly string[]): void {
  const cache = useApiCache();
  // A string, so that an equal list in a new array repeats no request.
  const joinedIds = voyageIds.join();
  useEffect(() => {
    for (const voyageId of joinedIds.split(',').filter(Boolean)) {
      RECORDING_URLS.forEach((url) => cache.prefetch(url, { path: { voyage_id: voyageId } }));
    }
  }, [cache, joinedIds]);
}
