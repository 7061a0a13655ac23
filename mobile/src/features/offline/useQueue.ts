import { useMemo, useSyncExternalStore } from 'react';

import {
  isInSnapshot,
  isUnsent,
  type EntryItem,
  type EntryItemOf,
  type EntryKind,
  type QueuedEntry,
} from '../../core/queue/entries';
import { getEntryQueue, type EntryQueue } from '../../core/queue/entryQueue';
import { usePlatform } from '../../platform/PlatformContext';
import { useOrganization, useUser } from '../session';

/** The signed-in user's queue, which spans their organizations. */
export function useQueue(): EntryQueue {
  return getEntryQueue(usePlatform().storage, useUser().id);
}

function useAllEntries(): readonly QueuedEntry[] {
  const { subscribe, getEntries } = useQueue();
  return useSyncExternalStore(subscribe, getEntries);
}

/** The user's pending and failed entries, oldest first. */
export function useUnsentEntries(): QueuedEntry[] {
  const entries = useAllEntries();
  return useMemo(() => entries.filter(isUnsent), [entries]);
}

interface ServerData {
  /** The query whose data the entries are added to. */
  query: { dataUpdatedAt: number };
  /** The rows that the server has listed. */
  items?: readonly { id: string }[];
}

const NO_SERVER_DATA: ServerData = { query: { dataUpdatedAt: 0 } };

/** The entries of a voyage, oldest first, except those that the server's data includes. */
export function useQueuedEntries<Kind extends EntryKind>(
  voyageId: string,
  kind: Kind,
  { query: { dataUpdatedAt }, items }: ServerData = NO_SERVER_DATA,
): QueuedEntry<EntryItemOf<Kind>>[] {
  const entries = useAllEntries();
  const organizationId = useOrganization().id;
  return useMemo(() => {
    const snapshot = { listedIds: new Set(items?.map(({ id }) => id)), fetchedAt: dataUpdatedAt };
    return entries.filter(
      (entry): entry is QueuedEntry<EntryItemOf<Kind>> =>
        entry.voyageId === voyageId &&
        entry.organizationId === organizationId &&
        entry.item.kind === kind &&
        !isInSnapshot(entry, snapshot),
    );
  }, [entries, voyageId, organizationId, kind, items, dataUpdatedAt]);
}

/** The failed entry that a form was opened to edit, while it is still editable. */
export function useEditableEntry<Kind extends EntryKind>(
  entryId: string | undefined,
  kind: Kind,
): QueuedEntry<EntryItemOf<Kind>> | undefined {
  return useAllEntries().find(
    (entry): entry is QueuedEntry<EntryItemOf<Kind>> =>
      entry.item.id === entryId &&
      entry.item.kind === kind &&
      entry.state.status === 'failed' &&
      entry.state.failure.isEditable,
  );
}

type WithoutId<Item> = Item extends unknown ? Omit<Item, 'id'> : never;

/** Each action resolves once storage has the change. `label` names the entry in Unsent entries. */
export interface EntryActions {
  enqueue(item: WithoutId<EntryItem>, label: string): Promise<void>;
  /** Replaces the content of a failed entry and sends it again, with the same id. */
  replace(entryId: string, item: WithoutId<EntryItem>, label: string): Promise<void>;
}

export function useEntryActions(voyageId: string): EntryActions {
  const queue = useQueue();
  const organizationId = useOrganization().id;
  const { createId } = usePlatform();
  return useMemo(
    () => ({
      enqueue: (item, label) =>
        queue.enqueue({ organizationId, voyageId, item: { ...item, id: createId() }, label }),
      replace: (id, item, label) => queue.replace({ ...item, id }, label),
    }),
    [queue, organizationId, voyageId, createId],
  );
}
