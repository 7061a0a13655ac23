export { FailureNotice } from './FailureNotice';
export { QueueBadge } from './QueueBadge';
export { UnsentEntriesNotice } from './UnsentEntriesNotice';
export { useEditableEntry, useEntryActions, useQueuedEntries, useUnsentEntries } from './useQueue';
