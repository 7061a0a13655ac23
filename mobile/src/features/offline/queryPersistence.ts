import type { InfiniteData, Query, QueryCacheNotifyEvent } from '@tanstack/react-query';

import { ApiError } from '../../core/api/errors';
import { getByteLength } from '../../core/byteLength';
import { MAX_RESPONSE_BYTES, type ResponseCache } from '../../core/cache/responseCache';

const SEARCH_URL_PATTERN = /^\/api\/v1\/(market\/|ports$)|\/matches/;
/** Leaves room for the key and the metadata of a response. */
const MAX_PAGES_BYTES = MAX_RESPONSE_BYTES * 0.9;
/** Reopening a record within this interval causes no write. */
const USE_RESOLUTION_MS = 60_000;

/** Keeps the leading pages of a list that fit one cached response, or one page of a search. */
function truncatePages(data: InfiniteData<unknown>, isSearchResult: boolean): unknown {
  let byteCount = 0;
  const excessIndex = data.pages.findIndex((page, index) => {
    byteCount += getByteLength(JSON.stringify(page));
    return index > 0 && (isSearchResult || byteCount > MAX_PAGES_BYTES);
  });
  if (excessIndex === -1) return data;
  return {
    pages: data.pages.slice(0, excessIndex),
    pageParams: data.pageParams.slice(0, excessIndex),
  };
}

function storeQuery(cache: ResponseCache, query: Query, userId: string): Promise<void> {
  const { data, dataUpdatedAt } = query.state;
  const isSearchResult = SEARCH_URL_PATTERN.test(String(query.queryKey[2]));
  const isPaged = query.queryKey.at(-1) === 'pages';
  return cache.set(query.queryHash, {
    userId,
    data: isPaged ? truncatePages(data as InfiniteData<unknown>, isSearchResult) : data,
    updatedAt: dataUpdatedAt,
    usedAt: Date.now(),
    isSearchResult,
  });
}

/** Gives a new query its cached response, so that its first render has data. */
export function restoreQuery(cache: ResponseCache, { type, query }: QueryCacheNotifyEvent): void {
  const response = type === 'added' && cache.get(query.queryHash);
  if (!response) return;
  query.setState({
    status: 'success',
    data: response.data,
    dataUpdatedAt: response.updatedAt,
    // The query may have missed invalidations while it was out of memory.
    isInvalidated: true,
  });
}

/** Applies a change of one of `userId`'s queries to `cache`. */
export async function persistQuery(
  cache: ResponseCache,
  event: QueryCacheNotifyEvent,
  userId: string,
): Promise<void> {
  const query = event.query as Query;
  if (query.queryKey[0] !== userId) return;

  if (event.type === 'observerAdded') {
    const response = cache.get(query.queryHash);
    if (response && Date.now() - response.usedAt > USE_RESOLUTION_MS) {
      await cache.set(query.queryHash, { ...response, usedAt: Date.now() });
    }
  } else if (event.type === 'updated' && event.action.type === 'success') {
    await storeQuery(cache, query, userId);
  } else if (event.type === 'updated' && event.action.type === 'error') {
    const error: unknown = event.action.error;
    const isAccessLost = error instanceof ApiError && [403, 404].includes(error.status);
    if (isAccessLost) await cache.remove([query.queryHash]);
  }
}
