import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ResponseCache } from '../../core/cache/responseCache';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../session';
import { persistQuery, restoreQuery } from './queryPersistence';

/**
 * Persists the signed-in user's queries and deletes everyone else's.
 * Returns whether the stored responses have been read.
 */
export function useReadCache(isSessionRestored: boolean): boolean {
  const { storage, reportError } = usePlatform();
  const queryCache = useQueryClient().getQueryCache();
  const userId = useSession()?.account.user.id ?? null;
  const [cache] = useState(() => new ResponseCache(storage));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    cache
      .load()
      .catch(reportError)
      .finally(() => setIsLoaded(true));
    return queryCache.subscribe((event) => restoreQuery(cache, event));
  }, [cache, queryCache, reportError]);

  useEffect(() => {
    if (!isSessionRestored || !isLoaded) return undefined;
    cache.retainUser(userId).catch(reportError);
    if (userId === null) return undefined;
    return queryCache.subscribe((event) => {
      persistQuery(cache, event, userId).catch(reportError);
    });
  }, [cache, queryCache, reportError, isSessionRestored, isLoaded, userId]);

  return isLoaded;
}
