import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { sendQueuedRevocations } from './revocation';
import { useSessionActions, useSessionState } from './useSession';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/**
 * Restores the session, and refreshes it whenever the app is online and in the foreground.
 * Returns whether the stored session has been read.
 */
export function useSessionLifecycle(): boolean {
  const adapters = usePlatform();
  const actions = useSessionActions();
  const isRestored = useSessionState((state) => state.isRestored);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    onlineManager.setEventListener(adapters.subscribeToOnlineStatus);
    focusManager.setEventListener(adapters.subscribeToForegroundStatus);
    actions.restoreSession().catch(adapters.reportError);
  }, [adapters, actions]);

  useEffect(() => {
    if (!isRestored || !isOnline || !isForeground) return;
    actions.refreshAccountInBackground();
    sendQueuedRevocations(adapters).catch(adapters.reportError);
  }, [adapters, actions, isRestored, isOnline, isForeground]);

  return isRestored;
}
