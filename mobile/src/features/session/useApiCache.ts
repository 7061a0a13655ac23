import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { UntypedOptions } from '../../core/api/client';
import type { ApiPath, GetParameters, PagedPath, ResponseBody } from '../../core/api/types';
import { useApi } from './useApi';
import { createPagedQueryOptions, createQueryKey, type UntypedGet } from './useApiQuery';

export interface ApiCache {
  /** Refetches the queries whose URL starts with one of `urlPrefixes`, or all if it is omitted. */
  invalidate(urlPrefixes?: readonly string[]): void;
  /** Fetches a response for a later `useApiQuery`, unless a fresh one is cached. */
  prefetch<Path extends ApiPath<'get'>>(url: Path, parameters: GetParameters<Path>): void;
  /** Like `prefetch`, for the first page of a later `usePagedQuery`. */
  prefetchPage<Path extends PagedPath>(url: Path, parameters: GetParameters<Path>): void;
  /** Replaces the data of the `useApiQuery` that has this URL and these parameters. */
  setData<Path extends ApiPath<'get'>>(
    url: Path,
    parameters: GetParameters<Path>,
    data: ResponseBody<'get', Path>,
  ): void;
}

/** The cached responses of the active user and organization. */
export function useApiCache(): ApiCache {
  const queryClient = useQueryClient();
  const { api, scopeKey } = useApi();

  return useMemo(
    () => ({
      invalidate(urlPrefixes) {
        // Every organization of the user is included: a broker can be both parties to one record.
        // The promise never rejects, because each query reports its own error.
        void queryClient.invalidateQueries({
          queryKey: [scopeKey[0]],
          predicate: ({ queryKey: [, , url] }) =>
            urlPrefixes?.some((prefix) => String(url).startsWith(prefix)) ?? true,
        });
      },
      prefetch(url, parameters) {
        const options = parameters as UntypedOptions;
        // The promise never rejects. The screen that reads a failed query fetches it again.
        void queryClient.prefetchQuery({
          queryKey: createQueryKey(scopeKey, url, options),
          queryFn: ({ signal }) => (api.get as UntypedGet<unknown>)(url, { ...options, signal }),
        });
      },
      prefetchPage(url, parameters) {
        void queryClient.prefetchInfiniteQuery(
          createPagedQueryOptions({ api, scopeKey }, url, parameters as UntypedOptions),
        );
      },
      setData(url, parameters, data) {
        queryClient.setQueryData(createQueryKey(scopeKey, url, parameters as UntypedOptions), data);
      },
    }),
    [queryClient, api, scopeKey],
  );
}
