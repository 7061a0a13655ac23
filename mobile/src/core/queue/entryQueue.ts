import { createSerialExecutor } from '../serialExecutor';
import type { EnumerableStorage } from '../storage';
import {
  selectExpiredEntries,
  type EntryItem,
  type EntryState,
  type NewEntry,
  type QueuedEntry,
} from './entries';

/** Entries of another version are neither read nor deleted. Migrate them before incrementing. */
const FORMAT_VERSION = 1;

/**
 * One user's durable queue. Each entry has a storage key of its own, so no value grows with the
 * queue and concurrent writers cannot overwrite each other's entries.
 */
export class EntryQueue {
  /** Serializes the syncs of this queue. */
  readonly runSync = createSerialExecutor();
  private readonly runSerially = createSerialExecutor();
  private readonly entriesById = new Map<string, QueuedEntry>();
  private readonly listeners = new Set<() => void>();
  private readonly keyPrefix: string;
  private sortedEntries: readonly QueuedEntry[] = [];
  private isLoaded = false;

  constructor(
    private readonly storage: EnumerableStorage,
    userId: string,
  ) {
    this.keyPrefix = `queue:${FORMAT_VERSION}:${userId}:`;
  }

  /** Returns the entries, oldest first. The array changes identity only when the queue changes. */
  readonly getEntries = (): readonly QueuedEntry[] => this.sortedEntries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the entries that are not in memory yet, such as those of another writer. */
  load(): Promise<void> {
    return this.runSerially(() => this.readStorage());
  }

  /** Resolves once `entry` is stored. */
  enqueue(entry: NewEntry): Promise<void> {
    return this.mutate(() => {
      const createdAt = Date.now();
      const sequence = Math.max(createdAt, (this.sortedEntries.at(-1)?.sequence ?? 0) + 1);
      return [this.writeEntry({ ...entry, sequence, createdAt, state: { status: 'pending' } })];
    });
  }

  /** Replaces the rejected entry that has `item.id`. It keeps its position in the queue. */
  replace(item: EntryItem, label: string): Promise<void> {
    return this.mutate(() => {
      const entry = this.entriesById.get(item.id);
      if (entry?.state.status !== 'failed' || !entry.state.failure.isEditable) {
        throw new Error(`Entry ${item.id} is not an editable failed entry`);
      }
      return [this.writeEntry({ ...entry, item, label, state: { status: 'pending' } })];
    });
  }

  retry(ids: readonly string[]): Promise<void> {
    return this.mutate(() =>
      this.findEntries(ids)
        .filter(({ state }) => state.status === 'failed')
        .map((entry) => this.writeEntry({ ...entry, state: { status: 'pending' } })),
    );
  }

  discard(ids: readonly string[]): Promise<void> {
    return this.mutate(() => ids.map((id) => this.deleteEntry(id)));
  }

  /** Records the outcome of a request. An entry that was discarded meanwhile stays discarded. */
  setStates(statesById: ReadonlyMap<string, EntryState>): Promise<void> {
    return this.mutate(() =>
      [...statesById].flatMap(([id, state]) =>
        this.findEntries([id]).map((entry) => this.writeEntry({ ...entry, state })),
      ),
    );
  }

  removeExpiredEntries(): Promise<void> {
    return this.mutate(() =>
      selectExpiredEntries(this.sortedEntries, Date.now()).map(({ item }) =>
        this.deleteEntry(item.id),
      ),
    );
  }

  private findEntries(ids: readonly string[]): QueuedEntry[] {
    return ids.flatMap((id) => this.entriesById.get(id) ?? []);
  }

  private mutate(startWrites: () => Promise<void>[]): Promise<void> {
    return this.runSerially(async () => {
      if (!this.isLoaded) await this.readStorage();
      await this.publishAfter(startWrites());
    });
  }

  private async readStorage(): Promise<void> {
    const newIds = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length))
      .filter((id) => !this.entriesById.has(id));
    await this.publishAfter(newIds.map((id) => this.readEntry(id)));
    this.isLoaded = true;
  }

  /** Publishes the operations that succeeded, then throws the first failure. */
  private async publishAfter(operations: Promise<void>[]): Promise<void> {
    if (operations.length === 0) return;
    const results = await Promise.allSettled(operations);
    this.sortedEntries = [...this.entriesById.values()].sort((a, b) => a.sequence - b.sequence);
    this.listeners.forEach((listener) => listener());
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async readEntry(id: string): Promise<void> {
    const json = await this.storage.getItem(this.keyPrefix + id);
    if (json !== null) this.entriesById.set(id, JSON.parse(json) as QueuedEntry);
  }

  private async writeEntry(entry: QueuedEntry): Promise<void> {
    await this.storage.setItem(this.keyPrefix + entry.item.id, JSON.stringify(entry));
    this.entriesById.set(entry.item.id, entry);
  }

  private async deleteEntry(id: string): Promise<void> {
    await this.storage.removeItem(this.keyPrefix + id);
    this.entriesById.delete(id);
  }
}

const queuesByStorage = new WeakMap<EnumerableStorage, Map<string, EntryQueue>>();

/** Returns the queue of `userId` that screens and background tasks share. */
export function getEntryQueue(storage: EnumerableStorage, userId: string): EntryQueue {
  const queuesByUserId = queuesByStorage.get(storage) ?? new Map<string, EntryQueue>();
  const queue = queuesByUserId.get(userId) ?? new EntryQueue(storage, userId);
  queuesByStorage.set(storage, queuesByUserId.set(userId, queue));
  return queue;
}
