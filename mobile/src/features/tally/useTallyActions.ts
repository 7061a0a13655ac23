import { useTranslation } from 'react-i18next';

import { isFailed } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { useEntryActions } from '../offline';
import type { Voyage } from '../voyages/queries';
import { getPortTimeZone } from './selection';
import type { Tally, TallyItem } from './totals';
import type { TallyRow } from './useRunningTally';
import { useTallyLabels } from './useTallyLabels';

type EntryValues = Omit<TallyItem, 'id'>;

/** Each action resolves once the queue has stored its entry. */
interface TallyActions {
  /** Adds an entry, or revises `row`. */
  saveEntry(values: EntryValues, row?: TallyRow): Promise<void>;
  withdrawEntry(row: TallyRow): Promise<void>;
}

export function useTallyActions(voyage: Voyage, tally: Tally): TallyActions {
  const { t } = useTranslation('tally');
  const format = useFormat();
  const { haptics } = usePlatform();
  const { describeItem, getOptionLabel } = useTallyLabels(tally);
  const { enqueue, replace } = useEntryActions(voyage.id);

  async function saveEntry(values: EntryValues, row?: TallyRow): Promise<void> {
    const { holdId, bookingId, direction, tonnes, pieces, at, isVoid } = values;
    // The server reports 0 t for an entry in pieces, but accepts only positive tonnes.
    const amount = { tonnes: tonnes || null, pieces };
    const item = { kind: 'tally', holdId, bookingId, direction, at, isVoid, ...amount } as const;
    const description = [
      describeItem(item),
      getOptionLabel('holdId', holdId),
      format.portTime(at, getPortTimeZone(voyage, direction)),
    ]
      .filter(Boolean)
      .join(' · ');
    const label = isVoid ? t('withdraw.queueLabel', { description }) : description;
    if (row && isFailed(row.queued)) {
      await replace(row.id, { ...item, replacesId: row.replacesId, isVoid: row.isVoid }, label);
    } else {
      await enqueue({ ...item, replacesId: row?.id }, label);
    }
    haptics.playSuccess();
  }

  return { saveEntry, withdrawEntry: (row) => saveEntry({ ...row, isVoid: true }, row) };
}
