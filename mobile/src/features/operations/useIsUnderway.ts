import type { Schema } from '../../core/api/types';
import { useQueuedEntries } from '../offline';
import { isDeparture } from '../sof/rows';

/** A sailing cannot be undone, so a synced one counts whenever the voyage was fetched. */
const NO_SERVER_DATA = { query: { dataUpdatedAt: 0 } };

/** Whether the voyage is in progress, or will be once the sailing in the queue has synced. */
export function useIsUnderway({ id, status }: Schema<'VoyageResponse'>): boolean {
  const hasQueuedDeparture = useQueuedEntries(id, 'sof', NO_SERVER_DATA).some(
    ({ item, state }) => isDeparture(item) && state.status !== 'failed',
  );
  const canSail = status === 'published' || status === 'closed';
  return status === 'in_progress' || (canSail && hasQueuedDeparture);
}
