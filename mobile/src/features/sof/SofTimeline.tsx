import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import { Section, Stack, StatusPill, Text, TimelineRow } from '../../ui';
import { QueuedEntryRow } from '../offline';
import { isCurrent, isFailed, isUnsent, type SofRow } from './rows';
import { useEventLabels } from './useEventLabels';

interface SofTimelineProps {
  rows: readonly SofRow[];
  timeZone: string;
  /** Omit it for a read-only timeline. */
  onEdit?: (row: SofRow) => void;
}

interface DayGroup {
  key: string;
  at: string;
  utcOffset: string;
  rows: SofRow[];
}

/** Events by port day. A change of UTC offset starts a new group. */
export function SofTimeline({ rows, timeZone, onEdit }: SofTimelineProps): ReactNode {
  const { t } = useTranslation('sof');
  const format = useFormat();
  const groups: DayGroup[] = [];
  for (const row of rows) {
    const utcOffset = format.utcOffset(row.at, timeZone);
    const key = `${convertToCalendarDate(row.at, timeZone)} ${utcOffset}`;
    const group = groups.at(-1);
    if (group?.key === key) group.rows.push(row);
    else groups.push({ key, at: row.at, utcOffset, rows: [row] });
  }

  return groups.map(({ key, at, utcOffset, rows: dayRows }, groupIndex) => (
    <Section
      key={key}
      variant="label"
      title={format.day(at, timeZone, { showWeekday: true })}
      trailing={
        utcOffset !== groups[groupIndex - 1]?.utcOffset && (
          <Text variant="footnote">{t('portTime', { offset: utcOffset })}</Text>
        )
      }
    >
      <Stack gap="none">
        {dayRows.map((row) => (
          <EventRow
            key={row.id}
            row={row}
            time={format.time(row.at, timeZone)}
            isLast={row === dayRows.at(-1)}
            onEdit={onEdit && (() => onEdit(row))}
          />
        ))}
      </Stack>
    </Section>
  ));
}

interface EventRowProps {
  row: SofRow;
  time: string;
  isLast: boolean;
  onEdit?: () => void;
}

function getStatus(row: SofRow): 'replaced' | 'withdrawn' | 'correction' | undefined {
  if (isFailed(row)) return undefined;
  if (row.isReplaced) return 'replaced';
  if (row.isVoid) return 'withdrawn';
  return row.isCorrection ? 'correction' : undefined;
}

function EventRow({ row, time, isLast, onEdit }: EventRowProps): ReactNode {
  const { t } = useTranslation('sof');
  const { getTitle } = useEventLabels();
  const status = getStatus(row);
  const tone = status === 'correction' ? 'info' : 'neutral';
  return (
    <QueuedEntryRow entry={row.queued} onEdit={onEdit}>
      <TimelineRow
        time={time}
        title={getTitle(row)}
        subtitle={row.remark}
        pending={isUnsent(row)}
        strikethrough={row.isReplaced || row.isVoid}
        trailing={status && <StatusPill label={t(`statuses.${status}`)} tone={tone} />}
        isLast={isLast}
        onPress={isCurrent(row) ? onEdit : undefined}
      />
    </QueuedEntryRow>
  );
}
