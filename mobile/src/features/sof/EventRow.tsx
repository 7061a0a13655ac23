import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFailed, isUnsent } from '../../core/queue/entries';
import { Row, StatusPill, TimelineRow } from '../../ui';
import { FailureNotice, QueueBadge } from '../offline';
import { isCurrent, type SofRow } from './rows';
import { useEventLabels } from './useEventLabels';

interface EventRowProps {
  row: SofRow;
  time: string;
  isLast: boolean;
  /** Omit it for a read-only row. */
  onEdit?: () => void;
}

function getStatus(row: SofRow): 'replaced' | 'withdrawn' | 'correction' | undefined {
  if (isFailed(row.queued)) return undefined;
  if (row.isReplaced) return 'replaced';
  if (row.isVoid) return 'withdrawn';
  return row.isCorrection ? 'correction' : undefined;
}

export function EventRow({ row, time, isLast, onEdit }: EventRowProps): ReactNode {
  const { t } = useTranslation('sof');
  const { getTitle } = useEventLabels();
  const status = getStatus(row);
  const isPending = isUnsent(row.queued);
  const badges = (status || isPending) && (
    <Row gap="xs" wrap style={{ maxWidth: '100%' }}>
      {status && (
        <StatusPill
          label={t(`statuses.${status}`)}
          tone={status === 'correction' ? 'info' : 'neutral'}
        />
      )}
      {isPending && <QueueBadge entry={row.queued} />}
    </Row>
  );
  return (
    <>
      <TimelineRow
        time={time}
        title={getTitle(row)}
        subtitle={row.remark}
        pending={isPending}
        strikethrough={row.isReplaced || row.isVoid}
        trailing={badges}
        isLast={isLast && !isFailed(row.queued)}
        onPress={isCurrent(row) ? onEdit : undefined}
      />
      <FailureNotice entry={row.queued} onEdit={onEdit} />
    </>
  );
}
