import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnsent } from '../../core/queue/entries';
import { convertToCalendarDate } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import { SectionTitle, spacing, Stack, Text } from '../../ui';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import { EventRow } from './EventRow';
import type { SofRow } from './rows';

interface SofTimelineProps {
  rows: readonly SofRow[];
  timeZone: string;
  /** Scrolls with the list, as does `footer`. */
  header: ReactNode;
  footer?: ReactNode;
  /** Omit it for a read-only timeline. */
  onEdit?: (row: SofRow) => void;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list of events by port day. A change of UTC offset starts a new heading. */
export function SofTimeline({
  rows,
  timeZone,
  header,
  footer,
  onEdit,
  onRefresh,
}: SofTimelineProps): ReactNode {
  const { t } = useTranslation('sof');
  const format = useFormat();
  const refreshControl = usePullToRefresh(onRefresh);

  // A new event is appended, which on a long statement is below the visible area.
  const listRef = useRef<FlashListRef<SofRow>>(null);
  const lastRow = rows.at(-1);
  const unsentLastId = isUnsent(lastRow?.queued) ? lastRow?.id : undefined;
  useEffect(() => {
    if (!unsentLastId) return undefined;
    const frameId = requestAnimationFrame(() => listRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [unsentLastId]);

  const getOffset = (row?: SofRow) => row && format.utcOffset(row.at, timeZone);
  const getDayKey = (row?: SofRow) =>
    row && `${convertToCalendarDate(row.at, timeZone)} ${getOffset(row)}`;

  function renderRow({ item: row, index }: { item: SofRow; index: number }) {
    const previousRow = rows[index - 1];
    const offset = getOffset(row);
    const dayKey = getDayKey(row);
    return (
      <>
        {dayKey !== getDayKey(previousRow) && (
          <View style={styles.heading}>
            <SectionTitle
              variant="label"
              title={format.day(row.at, timeZone, { showWeekday: true })}
              trailing={
                offset !== getOffset(previousRow) && (
                  <Text variant="footnote">{t('portTime', { offset })}</Text>
                )
              }
            />
          </View>
        )}
        <EventRow
          row={row}
          time={format.time(row.at, timeZone)}
          isLast={dayKey !== getDayKey(rows[index + 1])}
          onEdit={onEdit && (() => onEdit(row))}
        />
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListFooterComponent={<Stack style={styles.footer}>{footer}</Stack>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.lg },
});
