import type { EntryQueue } from './entryQueue';
import { getRetryDelayMs, syncQueue, type SyncOptions } from './syncQueue';

interface SchedulerOptions extends Pick<SyncOptions, 'createClient'> {
  reportError(error: unknown): void;
}

/** Syncs now, after each new entry, and with backoff after a failure. Returns its stop function. */
export function startSyncing(
  queue: EntryQueue,
  { createClient, reportError }: SchedulerOptions,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let failureCount = 0;
  let isSyncing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSync(): Promise<void> {
    clearTimeout(retryTimer);
    isSyncing = true;
    const isComplete = await syncQueue(queue, { createClient, failureCount, signal }).catch(
      (error: unknown) => {
        reportError(error);
        return false;
      },
    );
    isSyncing = false;
    if (signal.aborted) return;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (isComplete) syncPendingEntries();
    else retryTimer = setTimeout(() => void runSync(), getRetryDelayMs(failureCount));
  }

  function syncPendingEntries(): void {
    const hasPendingEntry = queue.getEntries().some(({ state }) => state.status === 'pending');
    if (hasPendingEntry && !isSyncing) void runSync();
  }

  const unsubscribe = queue.subscribe(syncPendingEntries);
  void runSync();
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
