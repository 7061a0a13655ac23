import { useTranslation } from 'react-i18next';

import { isFailed } from '../../core/queue/entries';
import type { EntryItemOf } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { useEntryActions } from '../offline';
import type { SofRow } from './rows';
import { findOpenStoppage } from './sequence';
import type { EventValues } from './useEventForm';
import { useEventLabels } from './useEventLabels';
import type { Statement } from './useStatements';

type NewItem = Omit<EntryItemOf<'sof'>, 'id'>;

/** Each action resolves once the queue has stored its entries. */
interface EventActions {
  /** Adds an event, or revises `row`. */
  saveEvent(values: EventValues, row?: SofRow): Promise<void>;
  /** Withdraws `row`. A stoppage takes its end with it. */
  withdrawEvent(row: SofRow, remark: string | null): Promise<void>;
}

export function useEventActions({ voyageId, portCall, port, events }: Statement): EventActions {
  const { t } = useTranslation('sof');
  const format = useFormat();
  const { getTitle } = useEventLabels();
  const { enqueue, replace } = useEntryActions(voyageId);

  function buildItem({ type, at, reason, remark }: EventValues, row?: SofRow): NewItem {
    const startEntryId = row?.startEntryId ?? findOpenStoppage(events)?.originalId;
    return {
      kind: 'sof',
      portCall,
      type,
      at,
      remark,
      reason: type === 'stoppage_start' ? reason : null,
      startEntryId: type === 'stoppage_end' ? startEntryId : null,
      replacesId: row?.id,
    };
  }

  function buildLabel({ type, reason = null, at, isVoid }: NewItem): string {
    return t(isVoid ? 'queueLabels.withdrawal' : 'queueLabels.event', {
      title: getTitle({ type, reason }),
      time: format.portTime(at, port.timeZone),
    });
  }

  return {
    async saveEvent(values, row) {
      if (row && isFailed(row.queued)) {
        const item = { ...buildItem(values, row), replacesId: row.replacesId, isVoid: row.isVoid };
        await replace(row.id, item, buildLabel(item));
      } else {
        const item = buildItem(values, row);
        await enqueue(item, buildLabel(item));
      }
    },
    async withdrawEvent(row, remark) {
      const stoppageEnds = events.filter((event) => event.startEntryId === row.originalId);
      for (const event of [...stoppageEnds, row]) {
        const item = { ...buildItem({ ...event, remark }, event), isVoid: true };
        await enqueue(item, buildLabel(item));
      }
    },
  };
}
