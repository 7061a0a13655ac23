import { getByteLength } from '../byteLength';
import { createSerialExecutor } from '../serialExecutor';
import type { EnumerableStorage } from '../storage';

const KEY_PREFIX = 'cache:';
/** Increment when screens can no longer draw the responses that an earlier release stored. */
const VERSION_PREFIX = `${KEY_PREFIX}1:`;

/** A third of AsyncStorage's default capacity on Android. The rest is left to the entry queue. */
export const MAX_CACHE_BYTES = 2 * 2 ** 20;
export const MAX_RESPONSE_BYTES = MAX_CACHE_BYTES / 8;

export interface CachedResponse {
  userId: string;
  data: unknown;
  updatedAt: number;
  usedAt: number;
  /** Search results are evicted before any record. */
  isSearchResult: boolean;
}

interface CacheItem {
  response: CachedResponse;
  byteCount: number;
}

function compareEvictionOrder(first: CachedResponse, second: CachedResponse): number {
  return (
    Number(second.isSearchResult) - Number(first.isSearchResult) || first.usedAt - second.usedAt
  );
}

/** A size-bounded copy of API responses that is read from memory and written through to storage. */
export class ResponseCache {
  private readonly items = new Map<string, CacheItem>();
  private readonly runSerially = createSerialExecutor();

  constructor(private readonly storage: EnumerableStorage) {}

  /** Reads the stored responses into memory, and deletes those of other versions. */
  load(): Promise<void> {
    return this.runSerially(async () => {
      const storageKeys = await this.storage.getAllKeys();
      await Promise.all(
        storageKeys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => this.loadItem(key)),
      );
    });
  }

  get(key: string): CachedResponse | undefined {
    return this.items.get(key)?.response;
  }

  /** Stores `response` and evicts others until the cache fits. An oversized one is not stored. */
  set(key: string, response: CachedResponse): Promise<void> {
    const json = JSON.stringify(response);
    const byteCount = getByteLength(VERSION_PREFIX + key + json);
    if (byteCount > MAX_RESPONSE_BYTES) return this.remove([key]);

    this.items.set(key, { response, byteCount });
    const evictedKeys = this.selectEvictedKeys();
    const eviction = this.remove(evictedKeys);
    if (evictedKeys.includes(key)) return eviction;
    const write = this.runSerially(() => this.storage.setItem(VERSION_PREFIX + key, json));
    return Promise.all([eviction, write]).then(() => undefined);
  }

  remove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.items.delete(key));
    return this.runSerially(async () => {
      await Promise.all(keys.map((key) => this.storage.removeItem(VERSION_PREFIX + key)));
    });
  }

  /** Removes the responses of every user but `userId`. */
  retainUser(userId: string | null): Promise<void> {
    const otherItems = [...this.items].filter(([, { response }]) => response.userId !== userId);
    return this.remove(otherItems.map(([key]) => key));
  }

  private async loadItem(storageKey: string): Promise<void> {
    if (!storageKey.startsWith(VERSION_PREFIX)) return this.storage.removeItem(storageKey);
    const json = await this.storage.getItem(storageKey);
    if (json === null) return;
    this.items.set(storageKey.slice(VERSION_PREFIX.length), {
      response: JSON.parse(json) as CachedResponse,
      byteCount: getByteLength(storageKey + json),
    });
  }

  private selectEvictedKeys(): string[] {
    const items = [...this.items];
    let excessBytes = items.reduce((sum, [, item]) => sum + item.byteCount, -MAX_CACHE_BYTES);
    if (excessBytes <= 0) return [];
    items.sort(([, first], [, second]) => compareEvictionOrder(first.response, second.response));
    const evictedKeys: string[] = [];
    for (const [key, { byteCount }] of items) {
      if (excessBytes <= 0) break;
      evictedKeys.push(key);
      excessBytes -= byteCount;
    }
    return evictedKeys;
  }
}
