import type { Schema } from '../../core/api/types';
import { isFailed, isUnsent, type EntryItemOf, type QueuedEntry } from '../../core/queue/entries';

export type EventType = Schema<'SofEventType'>;
export type QueuedSofEntry = QueuedEntry<EntryItemOf<'sof'>>;

/** An entry from the server, or a queued one as the server will store it. */
export type SofRow = Omit<Schema<'SofEntryResponse'>, 'voyageId'> & { queued?: QueuedSofEntry };

/** Whether the row states a fact as it now stands. */
export function isCurrent(row: SofRow): boolean {
  return !row.isReplaced && !row.isVoid && !isFailed(row.queued);
}

/** Whether this is the event that starts the voyage. */
export function isDeparture({ portCall, type }: Pick<SofRow, 'portCall' | 'type'>): boolean {
  return portCall === 'load' && type === 'sailed';
}

function isVisible(row: SofRow): boolean {
  if (row.signedOff || row.isCorrection || isFailed(row.queued)) return true;
  return !row.isReplaced && (!row.isVoid || isUnsent(row.queued));
}

function appendQueuedEntry(
  rows: SofRow[],
  queued: QueuedSofEntry,
  isCorrection: boolean,
): SofRow[] {
  const { id, portCall, type, at, replacesId = null } = queued.item;
  const replaced = replacesId
    ? rows.find((row) => [row.id, row.replacesId, row.originalId].includes(replacesId))
    : undefined;
  const newRow: SofRow = {
    id,
    portCall,
    type,
    at,
    remark: queued.item.remark ?? '',
    reason: queued.item.reason ?? null,
    startEntryId: queued.item.startEntryId ?? null,
    originalId: replaced?.originalId ?? id,
    replacesId,
    isReplaced: false,
    isVoid: queued.item.isVoid ?? false,
    signedOff: false,
    isCorrection,
    queued,
  };
  const markReplaced = (row: SofRow): SofRow =>
    row.originalId === newRow.originalId ? { ...row, isReplaced: true } : row;
  return [...(isFailed(newRow.queued) ? rows : rows.map(markReplaced)), newRow];
}

/** Applies `queuedEntries` to `sof`, and returns the visible rows of both ports by event time. */
export function buildSofRows(
  sof: Schema<'SofResponse'>,
  queuedEntries: readonly QueuedSofEntry[],
): SofRow[] {
  return queuedEntries
    .reduce<SofRow[]>(
      (rows, queued) => appendQueuedEntry(rows, queued, sof[queued.item.portCall].signOff !== null),
      [...sof.load.entries, ...sof.discharge.entries],
    )
    .filter(isVisible)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
