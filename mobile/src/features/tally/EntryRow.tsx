import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnsent } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, StatusPill } from '../../ui';
import { FailureNotice, QueueBadge } from '../offline';
import type { Voyage } from '../voyages/queries';
import { getPortTimeZone } from './selection';
import type { Tally } from './totals';
import type { TallyRow } from './useRunningTally';
import { useTallyLabels } from './useTallyLabels';

const DIRECTION_ICONS = { load: ArrowDownToLine, discharge: ArrowUpFromLine };

interface EntryRowProps {
  voyage: Voyage;
  tally: Tally;
  row: TallyRow;
  /** Omit it for a read-only row. */
  onEdit?: () => void;
}

export function EntryRow({ voyage, tally, row, onEdit }: EntryRowProps): ReactNode {
  const { t } = useTranslation('tally');
  const format = useFormat();
  const { describeItem, getOptionLabel } = useTallyLabels(tally);
  const description = describeItem(row);
  const isCancelled = tally.bookings.find(({ id }) => id === row.bookingId)?.status === 'cancelled';
  const details = [
    format.time(row.at, getPortTimeZone(voyage, row.direction)),
    row.holdNumber ? t('hold', { number: row.holdNumber }) : getOptionLabel('holdId', row.holdId),
    getOptionLabel('bookingId', row.bookingId),
    row.replacesId && !row.isVoid && t('corrected'),
  ];
  return (
    <>
      <ListRow
        icon={DIRECTION_ICONS[row.direction]}
        title={row.isVoid ? t('withdraw.queueLabel', { description }) : description}
        subtitle={details.filter(Boolean).join(' · ')}
        value={
          isUnsent(row.queued) ? (
            <QueueBadge entry={row.queued} />
          ) : (
            isCancelled && <StatusPill label={t('bookingCancelled')} tone="error" />
          )
        }
        onPress={row.isVoid ? undefined : onEdit}
      />
      <FailureNotice entry={row.queued} onEdit={onEdit} />
    </>
  );
}
