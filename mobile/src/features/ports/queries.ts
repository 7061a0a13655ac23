import type { Schema } from '../../core/api/types';
import { useApiCache, useApiQuery, type ApiQuery } from '../session';

const SEARCH_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;
/** Ports change only with a server release. */
const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export type Port = Schema<'PortSummary'>;

/** Returns the best matches for `text`, or the major ports if it is blank. */
export function usePortSearch(text: string): ApiQuery<'/api/v1/ports'> {
  return useApiQuery('/api/v1/ports', {
    query: { query: text.trim().slice(0, MAX_QUERY_LENGTH), limit: SEARCH_RESULT_COUNT },
    staleTime: STALE_TIME_MS,
    keepPreviousData: true,
  });
}

/** Disabled while `code` is empty. */
export function usePort(code: string): ApiQuery<'/api/v1/ports/{code}'> {
  return useApiQuery('/api/v1/ports/{code}', {
    path: { code },
    enabled: code !== '',
    staleTime: STALE_TIME_MS,
  });
}

/** Returns a function that makes a port available to `usePort` without a request. */
export function useCachePort(): (port: Port) => void {
  const cache = useApiCache();
  return (port) => cache.setData('/api/v1/ports/{code}', { path: { code: port.code } }, port);
}
