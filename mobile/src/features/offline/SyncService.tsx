import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryQueue } from '../../core/queue/entryQueue';
import { startSyncing } from '../../core/queue/syncScheduler';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground, useIsOnline, useSession, useSessionActions } from '../session';
import { useQueue } from './useQueue';

const VOYAGE_QUERIES: QueryFilters = {
  predicate: ({ queryKey: [, , url] }) => String(url).startsWith('/api/v1/voyages'),
};

function getLastSyncTime(queue: EntryQueue): number {
  return queue
    .getEntries()
    .reduce((time, { state }) => Math.max(time, state.status === 'synced' ? state.syncedAt : 0), 0);
}

function useRefetchAfterSync(queue: EntryQueue): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    let handledSyncTime = Date.now() - 1;
    return queue.subscribe(() => {
      const syncTime = getLastSyncTime(queue);
      if (syncTime <= handledSyncTime) return;
      handledSyncTime = syncTime;
      // A response that is in flight may predate the entries, and would hide them on arrival.
      void queryClient
        .cancelQueries(VOYAGE_QUERIES)
        .then(() => queryClient.invalidateQueries(VOYAGE_QUERIES));
    });
  }, [queue, queryClient]);
}

/** Loads the user's queue, and sends it while the device is online. */
export function SyncService(): null {
  const { reportError } = usePlatform();
  const { createClient } = useSessionActions();
  const { language } = useTranslation().i18n;
  const token = useSession()?.token;
  const queue = useQueue();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useRefetchAfterSync(queue);

  useEffect(() => {
    queue.load().catch(reportError);
  }, [queue, reportError]);

  // `isForeground` restarts the backoff, so that opening the app syncs at once.
  useEffect(() => {
    if (!isOnline || !token) return undefined;
    return startSyncing(queue, {
      createClient: (organizationId) => createClient({ token, organizationId, language }),
      reportError,
    });
  }, [queue, token, language, isOnline, isForeground, createClient, reportError]);

  return null;
}
