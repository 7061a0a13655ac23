import type { ApiClient } from '../api/client';
import { ApiError, NetworkError } from '../api/errors';
import { getByteLength } from '../byteLength';
import { ENTRIES_URL, type EntryState, type QueuedEntry } from './entries';
import type { EntryQueue } from './entryQueue';

const MAX_BATCH_SIZE = 500;
/** The server's limit of 1 MB, less the envelope. */
const MAX_BATCH_BYTES = 999_000;
/** Longer than the default, for satellite links. */
const BATCH_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** The batch has invalid content. Its halves are sent separately, to isolate the entry. */
const INVALID_BATCH_STATUSES = [400, 413, 422];
const REFUSED_BATCH_STATUSES = [403, 404, 409];

export interface SyncOptions {
  /** Returns a client of the queue's user for `organizationId`. */
  createClient(organizationId: string): ApiClient;
  /** Consecutive failed syncs. From the second on, each halves the batch, for slow links. */
  failureCount?: number;
  /** Stops the sync before its next request. */
  signal?: AbortSignal;
}

type Batch = [QueuedEntry, ...QueuedEntry[]];

function isBatch(entries: QueuedEntry[]): entries is Batch {
  return entries.length > 0;
}

function getStreamKey({ organizationId, voyageId }: QueuedEntry): string {
  return `${organizationId}:${voyageId}`;
}

/** Returns the leading entries that share the first one's voyage and fit one request. */
function selectBatch(entries: Batch, maxSize: number): QueuedEntry[] {
  const streamKey = getStreamKey(entries[0]);
  let byteCount = 0;
  return entries
    .filter((entry) => getStreamKey(entry) === streamKey)
    .slice(0, maxSize)
    .filter(({ item }, index) => {
      byteCount += getByteLength(JSON.stringify(item)) + 1;
      return index === 0 || byteCount <= MAX_BATCH_BYTES;
    });
}

function createFailedState(
  error: { message: string; fields: Record<string, string> },
  isEditable: boolean,
): EntryState {
  const message = Object.values(error.fields).join(' ') || error.message;
  return { status: 'failed', failure: { message, isEditable } };
}

async function postBatch(batch: Batch, options: SyncOptions): Promise<Map<string, EntryState>> {
  const [{ organizationId, voyageId }] = batch;
  const { results } = await options.createClient(organizationId).post(ENTRIES_URL, {
    path: { voyage_id: voyageId },
    body: { items: batch.map(({ item }) => item) },
    timeoutMs: BATCH_TIMEOUT_MS,
  });
  const syncedState: EntryState = { status: 'synced', syncedAt: Date.now() };
  // Results are in the order of the items.
  return new Map(
    batch.map(({ item }, index) => {
      const result = results[index];
      if (!result) throw new Error(`The response has no result for entry ${item.id}`);
      return [item.id, result.error ? createFailedState(result.error, true) : syncedState];
    }),
  );
}

async function sendBatch(
  queue: EntryQueue,
  batch: QueuedEntry[],
  options: SyncOptions,
): Promise<void> {
  if (!isBatch(batch) || options.signal?.aborted) return;
  try {
    await queue.setStates(await postBatch(batch, options));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const isInvalid = INVALID_BATCH_STATUSES.includes(error.status);
    if (isInvalid && batch.length > 1) {
      const middleIndex = Math.ceil(batch.length / 2);
      await sendBatch(queue, batch.slice(0, middleIndex), options);
      await sendBatch(queue, batch.slice(middleIndex), options);
    } else if (isInvalid || REFUSED_BATCH_STATUSES.includes(error.status)) {
      const state = createFailedState(error, isInvalid);
      await queue.setStates(new Map(batch.map(({ item }) => [item.id, state])));
    } else {
      throw error;
    }
  }
}

async function sendPendingEntries(queue: EntryQueue, options: SyncOptions): Promise<boolean> {
  const halvingCount = Math.max(0, (options.failureCount ?? 0) - 1);
  let maxBatchSize = Math.max(1, Math.floor(MAX_BATCH_SIZE / 2 ** halvingCount));
  const deferredStreamKeys = new Set<string>();

  while (!options.signal?.aborted) {
    const entries = queue
      .getEntries()
      .filter((entry) => entry.state.status === 'pending')
      .filter((entry) => !deferredStreamKeys.has(getStreamKey(entry)));
    if (!isBatch(entries)) return deferredStreamKeys.size === 0;
    try {
      await sendBatch(queue, selectBatch(entries, maxBatchSize), options);
      maxBatchSize = MAX_BATCH_SIZE;
    } catch (error) {
      if (error instanceof NetworkError) return false;
      if (!(error instanceof ApiError)) throw error;
      if (error.status < 500) return false;
      // A server error in one voyage must not block the others.
      deferredStreamKeys.add(getStreamKey(entries[0]));
    }
  }
  return false;
}

/**
 * Sends the pending entries, each voyage's in order. Resolves to false if some remain because of
 * the network, a 401, a 429, a server error or `signal`.
 */
export function syncQueue(queue: EntryQueue, options: SyncOptions): Promise<boolean> {
  return queue.runSync(async () => {
    await queue.load();
    const isComplete = await sendPendingEntries(queue, options);
    await queue.removeExpiredEntries();
    return isComplete;
  });
}

/** Exponential backoff with jitter, for `failureCount` of at least 1. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
