import { useEffect, useMemo, useState } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useQueuedEntries } from '../offline';
import { useSocketEvent, useVoyageRoom } from '../realtime';
import { useApiCache, useIsForeground, type ApiQuery } from '../session';
import { TRACKING_URL, useTracking, type Position, type TrackedVoyage } from './queries';

const STALE_AFTER_MS = 6 * 60 * 60 * 1000;
const CLOCK_TICK_MS = 30_000;

export interface LiveTracking {
  query: ApiQuery<typeof TRACKING_URL>;
  /** The newest of the server's position and those that this phone has queued. */
  position: Position | null;
  etaAt: string | null;
  remainingNm: number | null;
  isPending: boolean;
  isStale: boolean;
  age: string | null;
}

function useNow(): number {
  const [now, setNow] = useState(Date.now);
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return undefined;
    const updateNow = (): void => setNow(Date.now());
    // Time has passed in the background.
    const resumeTimer = setTimeout(updateNow);
    const timer = setInterval(updateNow, CLOCK_TICK_MS);
    return () => {
      clearTimeout(resumeTimer);
      clearInterval(timer);
    };
  }, [isForeground]);
  return now;
}

/** Follows a voyage's position. Only the calling component renders when it changes. */
export function useLiveTracking(voyage: TrackedVoyage): LiveTracking {
  const voyageId = voyage.id;
  const format = useFormat();
  const cache = useApiCache();
  const query = useTracking(voyageId);
  const queuedEntries = useQueuedEntries(voyageId, 'position', { query });
  const now = useNow();

  useVoyageRoom(voyageId);
  useSocketEvent('position', (event) => {
    if (event.voyageId !== voyageId) return;
    const parameters = { path: { voyage_id: voyageId } };
    if (query.data) cache.setData(TRACKING_URL, parameters, { ...query.data, ...event });
    // The event has no track, which a late batch can change anywhere.
    void query.refetch();
  });

  // The voyage has a copy of these, so only the lines depend on the tracking response.
  const { latestPosition: serverPosition = null, etaAt, remainingNm = null } = query.data ?? voyage;
  const newest = useMemo(() => {
    let result = { position: serverPosition, isPending: false };
    for (const { item, state } of queuedEntries) {
      // A synced entry is left to the server, which may have flagged it as a jump.
      if (state.status !== 'pending') continue;
      if (result.position && Date.parse(item.reportedAt) < Date.parse(result.position.reportedAt))
        continue;
      const position: Position = { speedKn: null, courseDeg: null, source: 'manual', ...item };
      result = { position, isPending: true };
    }
    return result;
  }, [serverPosition, queuedEntries]);

  const reportedAt = newest.position && Date.parse(newest.position.reportedAt);
  return {
    ...newest,
    query,
    etaAt,
    remainingNm,
    isStale: reportedAt !== null && now - reportedAt > STALE_AFTER_MS,
    age: reportedAt === null ? null : format.age(reportedAt, now),
  };
}
