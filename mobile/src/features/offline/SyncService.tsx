import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../core/api/errors';
import type { EntryQueue } from '../../core/queue/entryQueue';
import { startSyncing } from '../../core/queue/syncScheduler';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground, useIsOnline, useSession, useSessionActions } from '../session';
import { useQueue } from './useQueue';

const VOYAGE_URL_PATTERN = /^\/api\/v1\/(voyages|home)/;
const VOYAGE_QUERIES: QueryFilters = {
  predicate: ({ queryKey: [, , url] }) => VOYAGE_URL_PATTERN.test(String(url)),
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

/** Counts the times that the API answered again, which a ship's Wi-Fi does not report. */
function useRecoveryCount(): number {
  const queryClient = useQueryClient();
  const [recoveryCount, setRecoveryCount] = useState(0);
  useEffect(() => {
    let isUnreachable = false;
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action } = event;
      if (action.type === 'error' && action.error instanceof NetworkError) isUnreachable = true;
      if (action.type === 'success' && !action.manual && isUnreachable) {
        isUnreachable = false;
        setRecoveryCount((count) => count + 1);
      }
    });
  }, [queryClient]);
  return recoveryCount;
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
  const recoveryCount = useRecoveryCount();
  useRefetchAfterSync(queue);

  useEffect(() => {
    queue.load().catch(reportError);
  }, [queue, reportError]);

  // `isForeground` and `recoveryCount` restart the backoff, so that the queue syncs at once.
  useEffect(() => {
    if (!isOnline || !token) return undefined;
    return startSyncing(queue, {
      createClient: (organizationId) => createClient({ token, organizationId, language }),
      reportError,
    });
  }, [queue, token, language, isOnline, isForeground, recoveryCount, createClient, reportError]);

  return null;
}
