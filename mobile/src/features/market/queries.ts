import type { Schema } from '../../core/api/types';
import { useApiMutation, usePagedQuery, type ApiMutation, type PagedQuery } from '../session';
import type { MarketSearch, SavedSearch } from './types';

/** The server's limit, so one page holds every saved search. */
const MAX_SAVED_SEARCH_COUNT = 50;
const SAVED_SEARCH_SETTINGS = { invalidates: ['/api/v1/saved-searches'] };

export type ListingsQuery = PagedQuery<'/api/v1/market/vessels' | '/api/v1/market/cargo'>;

export function useListings({ tab, filters }: MarketSearch, enabled = true): ListingsQuery {
  return usePagedQuery(`/api/v1/market/${tab}`, { query: filters, enabled });
}

export function useSavedSearches(enabled = true): PagedQuery<'/api/v1/saved-searches'> {
  return usePagedQuery('/api/v1/saved-searches', {
    query: { limit: MAX_SAVED_SEARCH_COUNT },
    enabled,
  });
}

export function useCreateSavedSearch(): ApiMutation<SavedSearch, Schema<'SavedSearchRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post('/api/v1/saved-searches', { body, idempotencyKey }),
    SAVED_SEARCH_SETTINGS,
  );
}

export function useRenameSavedSearch(searchId: string): ApiMutation<SavedSearch, string> {
  return useApiMutation(
    (api, name) =>
      api.patch('/api/v1/saved-searches/{search_id}', {
        path: { search_id: searchId },
        body: { name },
      }),
    SAVED_SEARCH_SETTINGS,
  );
}

export function useDeleteSavedSearch(): ApiMutation<void, string> {
  return useApiMutation(
    (api, searchId) =>
      api.delete('/api/v1/saved-searches/{search_id}', { path: { search_id: searchId } }),
    { ...SAVED_SEARCH_SETTINGS, errorToast: false },
  );
}
