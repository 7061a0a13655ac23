import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../session';

const TALLY_URL = '/api/v1/voyages/{voyage_id}/tally';
const TALLY_ENTRIES_URL = '/api/v1/voyages/{voyage_id}/tally-entries';

export function useTally(voyageId: string): ApiQuery<typeof TALLY_URL> {
  return useApiQuery(TALLY_URL, { path: { voyage_id: voyageId } });
}

export function useTallyEntries(voyageId: string): PagedQuery<typeof TALLY_ENTRIES_URL> {
  return usePagedQuery(TALLY_ENTRIES_URL, { path: { voyage_id: voyageId } });
}
