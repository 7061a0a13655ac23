import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { UntypedOptions } from '../../core/api/client';
import type {
  ApiPath,
  GetParameters,
  OptionsArgument,
  Page,
  PagedPath,
  ResponseBody,
} from '../../core/api/types';
import { useApi, type ApiScope, type ScopeKey } from './useApi';

type QuerySettings<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'gcTime' | 'refetchInterval'
> & {
  /** Shows the previous result while new parameters load, within one organization only. */
  keepPreviousData?: boolean;
};

interface PagedQuerySettings {
  enabled?: boolean;
  staleTime?: number;
  keepPreviousData?: boolean;
}

export type ApiQuery<Path extends ApiPath<'get'>> = UseQueryResult<ResponseBody<'get', Path>>;
export type PagedQuery<Path extends PagedPath> = UseInfiniteQueryResult<
  InfiniteData<ResponseBody<'get', Path>>
>;

export type UntypedGet<Data> = (url: string, options: UntypedOptions) => Promise<Data>;

export function createQueryKey(
  scopeKey: ScopeKey,
  url: string,
  { path, query }: UntypedOptions = {},
): QueryKey {
  return [...scopeKey, url, { path, query }];
}

export function createPagedQueryOptions(
  { api, scopeKey }: ApiScope,
  url: string,
  { path, query }: UntypedOptions,
) {
  const fetchPage = api.get as UntypedGet<Page<unknown>>;
  return infiniteQueryOptions({
    queryKey: [...createQueryKey(scopeKey, url, { path, query }), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      fetchPage(url, { path, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

function isInScope(queryKey: QueryKey, [userId, organizationId]: ScopeKey): boolean {
  return queryKey[0] === userId && queryKey[1] === organizationId;
}

function keepDataInScope(scopeKey: ScopeKey) {
  return <Data>(data: Data | undefined, query?: { queryKey: QueryKey }): Data | undefined =>
    query && isInScope(query.queryKey, scopeKey) ? data : undefined;
}

/** Returns the items of every page that `query` has loaded. */
export function getPagedItems<Item>(query: { data?: InfiniteData<Page<Item>> }): Item[] {
  return query.data?.pages.flatMap((page) => page.items) ?? [];
}

/** Reads a GET route as the active user and organization. */
export function useApiQuery<Path extends ApiPath<'get'>>(
  url: Path,
  ...[options]: OptionsArgument<GetParameters<Path> & QuerySettings<ResponseBody<'get', Path>>>
): ApiQuery<Path> {
  type Data = ResponseBody<'get', Path>;
  const { path, query, keepPreviousData, ...settings } = (options ?? {}) as UntypedOptions &
    QuerySettings<Data>;
  const { api, scopeKey } = useApi();
  return useQuery<Data>({
    ...settings,
    queryKey: createQueryKey(scopeKey, url, { path, query }),
    queryFn: ({ signal }) => (api.get as UntypedGet<Data>)(url, { path, query, signal }),
    placeholderData: keepPreviousData ? keepDataInScope(scopeKey) : undefined,
  });
}

/** Reads a list route page by page. */
export function usePagedQuery<Path extends PagedPath>(
  url: Path,
  ...options: OptionsArgument<GetParameters<Path> & PagedQuerySettings>
): PagedQuery<Path>;
export function usePagedQuery(
  url: string,
  { path, query, keepPreviousData, ...settings }: UntypedOptions & PagedQuerySettings = {},
): UseInfiniteQueryResult<InfiniteData<unknown>> {
  const { api, scopeKey } = useApi();
  return useInfiniteQuery({
    ...settings,
    ...createPagedQueryOptions({ api, scopeKey }, url, { path, query }),
    placeholderData: keepPreviousData ? keepDataInScope(scopeKey) : undefined,
  });
}
