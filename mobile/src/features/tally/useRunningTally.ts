import { useMemo } from 'react';

import { isFailed, type EntryItemOf, type QueuedEntry } from '../../core/queue/entries';
import { useQueuedEntries } from '../offline';
import { getPagedItems } from '../session';
import { isDeparture } from '../sof/rows';
import type { useTallyEntries } from './queries';
import { computeAdjustments, type Subtotal, type Tally, type TallyItem } from './totals';

export interface TallyRow extends TallyItem {
  /** Only the server's rows have it. */
  holdNumber?: number;
  queued?: QueuedEntry<EntryItemOf<'tally'>>;
}

export interface LoadedTally {
  data: Tally;
  dataUpdatedAt: number;
}

/** The server's tally, combined with the entries in the queue. */
export interface RunningTally extends Tally {
  /** Newest first. */
  rows: TallyRow[];
  /** The last new entry that the user made on this device. */
  lastItem?: TallyItem;
  /** The time of a sailing that is still in the queue. */
  queuedSailedAt?: string;
}

function listAcceptedItems<Item>(entries: readonly (QueuedEntry & { item: Item })[]): Item[] {
  return entries.filter((entry) => !isFailed(entry)).map(({ item }) => item);
}

export function useRunningTally(
  voyageId: string,
  query: LoadedTally,
  entriesQuery: ReturnType<typeof useTallyEntries>,
): RunningTally {
  const tally = query.data;
  const entriesData = entriesQuery.data;
  const serverRows = useMemo(() => getPagedItems({ data: entriesData }), [entriesData]);
  const allEntries = useQueuedEntries(voyageId, 'tally');
  const unlisted = useQueuedEntries(voyageId, 'tally', { query: entriesQuery, items: serverRows });
  const unconfirmed = useQueuedEntries(voyageId, 'tally', { query });
  const sofItems = listAcceptedItems(useQueuedEntries(voyageId, 'sof', { query }));

  // After a lost response, stored entries are still pending. The queue is sent in order, so the
  // server's totals include every entry up to the last one that it names.
  const lastStoredIndex = unconfirmed.findLastIndex(({ item }) =>
    tally.recentEntryIds.includes(item.id),
  );
  const allItems = listAcceptedItems(allEntries);
  const adjustments: Subtotal[] = computeAdjustments(
    listAcceptedItems(unconfirmed.slice(lastStoredIndex + 1)),
    [...serverRows, ...allItems],
  );

  const replacedIds = new Set([...serverRows, ...allItems].map((item) => item.replacesId));
  const queuedRows = unlisted.map((queued) => ({ ...queued.item, queued })).reverse();
  const rows = [...queuedRows, ...serverRows]
    .filter(({ id }) => !replacedIds.has(id))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));

  const queuedDischargeEnd = sofItems.findLast(({ type }) => type === 'discharge_end');
  return {
    ...tally,
    subtotals: [...tally.subtotals, ...adjustments],
    hasDischargeEnded: queuedDischargeEnd ? !queuedDischargeEnd.isVoid : tally.hasDischargeEnded,
    rows,
    lastItem: allItems.findLast(({ replacesId }) => !replacesId),
    queuedSailedAt: sofItems.findLast(isDeparture)?.at,
  };
}
