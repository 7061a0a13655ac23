import { useEffect, useMemo, useRef } from 'react';
import { io } from 'socket.io-client';

import { usePlatform } from '../../platform/PlatformContext';
import { useIsForeground, useIsOnline, useSession, useSessionActions } from '../session';
import { openConnection } from './connection';
import { useSocketStore } from './socketStore';
import { useRecordRefresh } from './useRecordRefresh';
import { useSocketEvent } from './useSocketEvent';

const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Keeps the socket connected while the app is online and in the foreground. */
export function RealtimeService(): null {
  const { apiUrl } = usePlatform();
  const { token, organizationId } = useSession() ?? {};
  const { refreshAccountInBackground } = useSessionActions();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const refreshRecords = useRecordRefresh();
  const hasMissedEvents = useRef(false);

  const socket = useMemo(
    () =>
      io(apiUrl, {
        auth: { token, orgId: organizationId },
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        autoConnect: false,
        forceNew: true,
      }),
    [apiUrl, token, organizationId],
  );

  useEffect(() => {
    useSocketStore.setState({ socket });
    return () => useSocketStore.setState({ socket: null });
  }, [socket]);

  useEffect(() => {
    if (!isOnline || !isForeground) {
      hasMissedEvents.current = true;
      return undefined;
    }
    return openConnection(socket, {
      hasMissedEvents: hasMissedEvents.current,
      onReconnect: refreshRecords,
      onAccessChange: refreshAccountInBackground,
    });
  }, [socket, isOnline, isForeground, refreshRecords, refreshAccountInBackground]);

  useSocketEvent('notification', refreshRecords);
  useSocketEvent('status', ({ entityType }) => {
    refreshRecords();
    if (entityType === 'organization') refreshAccountInBackground();
  });

  return null;
}
