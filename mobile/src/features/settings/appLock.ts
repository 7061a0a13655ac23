import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../session';

export const APP_LOCK_KEY = 'appLock';
/** Long enough to pick a file or read a code in another app. */
export const GRACE_PERIOD_MS = 60_000;

/** `covered` hides the content from the app switcher without asking the user to unlock. */
export type LockStatus = 'loading' | 'off' | 'unlocked' | 'covered' | 'locked';

const useLockStore = create<{ status: LockStatus }>(() => ({ status: 'loading' }));

function setStatus(status: LockStatus): void {
  useLockStore.setState({ status });
}

/** A location update can start the app in the background, where the prompt would fail. */
function lockAtStart(): void {
  setStatus(focusManager.isFocused() ? 'locked' : 'covered');
}

export function unlockApp(): void {
  if (useLockStore.getState().status === 'locked') setStatus('unlocked');
}

export function useAppLockSetting(): [boolean, (isEnabled: boolean) => Promise<void>] {
  const { storage } = usePlatform();
  async function setIsEnabled(isEnabled: boolean): Promise<void> {
    await (isEnabled ? storage.setItem(APP_LOCK_KEY, 'on') : storage.removeItem(APP_LOCK_KEY));
    setStatus(isEnabled ? 'unlocked' : 'off');
  }
  return [useLockStore(({ status }) => status !== 'off' && status !== 'loading'), setIsEnabled];
}

/** Locks at a cold start and after `GRACE_PERIOD_MS` away. Signing out turns the lock off. */
export function useAppLockLifecycle(isSessionRestored: boolean): LockStatus {
  const { storage, reportError } = usePlatform();
  const isSignedIn = useSession() !== null;

  useEffect(() => {
    if (!isSessionRestored) return;
    if (!isSignedIn) {
      setStatus('off');
      storage.removeItem(APP_LOCK_KEY).catch(reportError);
      return;
    }
    storage.getItem(APP_LOCK_KEY).then(
      (value) => (value === null ? setStatus('off') : lockAtStart()),
      (error: unknown) => {
        lockAtStart();
        reportError(error);
      },
    );
  }, [isSessionRestored, isSignedIn, storage, reportError]);

  useEffect(() => {
    let coveredAt = 0;
    const unsubscribe = focusManager.subscribe((isForeground) => {
      const { status } = useLockStore.getState();
      if (!isForeground && status === 'unlocked') {
        coveredAt = Date.now();
        setStatus('covered');
      } else if (isForeground && status === 'covered') {
        // A negative duration means that the clock was set back.
        const elapsedMs = Date.now() - coveredAt;
        setStatus(elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS ? 'unlocked' : 'locked');
      }
    });
    return () => {
      unsubscribe();
      setStatus('loading');
    };
  }, []);

  return useLockStore((state) => state.status);
}
