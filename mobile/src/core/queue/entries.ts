import type { RequestOptions } from '../api/types';

export const ENTRIES_URL = '/api/v1/voyages/{voyage_id}/entries';

/** An item of the entries route. */
export type EntryItem = RequestOptions<'post', typeof ENTRIES_URL>['body']['items'][number];
export type EntryKind = EntryItem['kind'];
export type EntryItemOf<Kind extends EntryKind> = Extract<EntryItem, { kind: Kind }>;

export interface EntryFailure {
  /** The server's reason, in the user's language. */
  message: string;
  /**
   * False if the server refused the whole batch. An earlier attempt may then have stored the
   * entry, and the server would ignore an edit as a duplicate.
   */
  isEditable: boolean;
}

export interface NewEntry<Item extends EntryItem = EntryItem> {
  organizationId: string;
  voyageId: string;
  item: Item;
  /** Describes the entry in the list of unsent entries. */
  label: string;
}

export type EntryState =
  | { status: 'pending' }
  | { status: 'failed'; failure: EntryFailure }
  /** On the server, and kept for cached lists that were fetched before `syncedAt`. */
  | { status: 'synced'; syncedAt: number };

export type QueuedEntry<Item extends EntryItem = EntryItem> = NewEntry<Item> & {
  /** Orders the queue. It follows the clock but never decreases. */
  sequence: number;
  createdAt: number;
  state: EntryState;
};

/** `entry` is undefined for a row that came from the server. */
export function isFailed(entry: QueuedEntry | undefined): boolean {
  return entry?.state.status === 'failed';
}

/** Whether `entry` is pending or failed. */
export function isUnsent(entry: QueuedEntry | undefined): boolean {
  return entry !== undefined && entry.state.status !== 'synced';
}

const MAX_SYNCED_COUNT = 1000;
const SYNCED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns the synced entries that are too old, too many, or not a voyage's latest position. */
export function selectExpiredEntries(entries: readonly QueuedEntry[], now: number): QueuedEntry[] {
  const voyageIdsWithPosition = new Set<string>();
  let retainedCount = 0;
  return [...entries].reverse().filter(({ state, item, voyageId }) => {
    if (state.status !== 'synced') return false;
    if (item.kind === 'position') {
      if (voyageIdsWithPosition.has(voyageId)) return true;
      voyageIdsWithPosition.add(voyageId);
    }
    return now - state.syncedAt > SYNCED_RETENTION_MS || ++retainedCount > MAX_SYNCED_COUNT;
  });
}

/** What a screen already shows from the server. */
export interface ServerSnapshot {
  /** The ids of the loaded rows. */
  listedIds: ReadonlySet<string>;
  /** When the data was fetched; 0 without data. */
  fetchedAt: number;
}

/** Whether the server's data includes `entry`, so that showing both would count it twice. */
export function isInSnapshot({ item, state }: QueuedEntry, snapshot: ServerSnapshot): boolean {
  return (
    snapshot.listedIds.has(item.id) ||
    (state.status === 'synced' && state.syncedAt < snapshot.fetchedAt)
  );
}
