export type { EntryItemOf, QueuedEntry } from '../../core/queue/entries';
export { QueuedEntryRow } from './QueuedEntryRow';
export { UnsentEntriesNotice } from './UnsentEntriesNotice';
export { useEditableEntry, useEntryActions, useQueuedEntries } from './useQueue';
