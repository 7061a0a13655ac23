import type { Schema } from '../../core/api/types';
import { isFailed } from '../../core/queue/entries';
import { useQueuedEntries } from '../offline';
import { isDeparture } from '../sof/rows';

/** Whether the voyage is in progress, or will be once the sailing in the queue has synced. */
export function useIsUnderway({ id, status }: Schema<'VoyageResponse'>): boolean {
  // A sailing cannot be undone, so a synced one counts whenever the voyage was fetched.
  const hasQueuedDeparture = useQueuedEntries(id, 'sof').some(
    (entry) => isDeparture(entry.item) && !isFailed(entry),
  );
  const canSail = status === 'published' || status === 'closed';
  return status === 'in_progress' || (canSail && hasQueuedDeparture);
}
