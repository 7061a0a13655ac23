import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Schema } from '../../core/api/types';
import { convertToCalendarDate } from '../../core/timeZone';

dayjs.extend(utc);

const MIN_TIMELINE_MONTHS = 3;

export type AvailabilityWindow = Schema<'AvailabilityResponse'>;

export interface WindowLayout {
  window: AvailabilityWindow;
  /** The window's start and length as shares of the timeline, from 0 to 1. */
  offset: number;
  fraction: number;
  /** Zero or less once the window has begun. */
  daysUntilOpen: number;
}

export interface AvailabilityLayout {
  startDate: string;
  endDate: string;
  windows: WindowLayout[];
}

export function getCurrentWindows(
  windows: readonly AvailabilityWindow[],
  today = convertToCalendarDate(Date.now()),
): AvailabilityWindow[] {
  return windows.filter((window) => window.toDate >= today);
}

/** Positions the current windows on one timeline of whole months that starts with this month. */
export function layOutAvailability(
  allWindows: readonly AvailabilityWindow[],
  today = convertToCalendarDate(Date.now()),
): AvailabilityLayout {
  const windows = getCurrentWindows(allWindows, today);
  const start = dayjs.utc(today).startOf('month');
  const end = windows
    .map((window) => dayjs.utc(window.toDate))
    .reduce(
      (latest, date) => (date.isAfter(latest) ? date : latest),
      start.add(MIN_TIMELINE_MONTHS - 1, 'month'),
    )
    .endOf('month');
  const dayCount = end.diff(start, 'day') + 1;
  const getDayIndex = (date: string): number => Math.max(0, dayjs.utc(date).diff(start, 'day'));

  return {
    startDate: start.format('YYYY-MM-DD'),
    endDate: end.format('YYYY-MM-DD'),
    windows: windows.map((window) => ({
      window,
      offset: getDayIndex(window.fromDate) / dayCount,
      fraction: (getDayIndex(window.toDate) - getDayIndex(window.fromDate) + 1) / dayCount,
      daysUntilOpen: getDayIndex(window.fromDate) - getDayIndex(today),
    })),
  };
}
