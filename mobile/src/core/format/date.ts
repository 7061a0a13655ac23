import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { type Language, LOCALE_CONVENTIONS } from '../locale';
import { convertToWallClock, getUtcOffsetMinutes, type Instant } from '../timeZone';
import { MINUS_SIGN } from './number';

dayjs.extend(utc);

export interface DateOptions {
  showWeekday?: boolean;
  /** Default: only if the date is more than 180 days from today. */
  showYear?: boolean;
}

const YEAR_OMISSION_DAYS = 180;

/** Holds a `YYYY-MM-DD` date in UTC, where the device's zone cannot shift it. */
function parseCalendarDate(date: string, language: Language): Dayjs {
  return dayjs.utc(date).locale(language);
}

function isDistant(date: string): boolean {
  return Math.abs(dayjs.utc(date).diff(Date.now(), 'day')) > YEAR_OMISSION_DAYS;
}

/** Formats a `YYYY-MM-DD` date: `3 Feb`. */
export function formatDate(
  date: string,
  language: Language,
  { showWeekday = false, showYear = isDistant(date) }: DateOptions = {},
): string {
  const { datePatterns, weekdayPattern } = LOCALE_CONVENTIONS[language];
  const pattern = showYear ? datePatterns.dayMonthYear : datePatterns.dayMonth;
  return parseCalendarDate(date, language).format(
    showWeekday ? weekdayPattern.replace('#', pattern) : pattern,
  );
}

/** Formats the month of a `YYYY-MM-DD` date: `February`. */
export function formatMonth(date: string, language: Language): string {
  const { month, monthYear } = LOCALE_CONVENTIONS[language].datePatterns;
  return parseCalendarDate(date, language).format(isDistant(date) ? monthYear : month);
}

/** Formats two `YYYY-MM-DD` dates, naming a shared month or year once: `3–9 Feb`. */
export function formatDateRange(start: string, end: string, language: Language): string {
  if (start === end) return formatDate(start, language);
  const { datePatterns, isMonthFirst } = LOCALE_CONVENTIONS[language];
  const showYear = isDistant(start) || isDistant(end);
  const formatInFull = (date: string): string => formatDate(date, language, { showYear });
  const formatSharedRange = (shortPattern: string, separator: string): string => {
    const shortText = parseCalendarDate(isMonthFirst ? end : start, language).format(shortPattern);
    return isMonthFirst
      ? formatInFull(start) + separator + shortText
      : shortText + separator + formatInFull(end);
  };
  if (dayjs.utc(start).isSame(dayjs.utc(end), 'month')) {
    return formatSharedRange(datePatterns.day, '–');
  }
  if (dayjs.utc(start).isSame(dayjs.utc(end), 'year')) {
    return formatSharedRange(datePatterns.dayMonth, ' – ');
  }
  return `${formatInFull(start)} – ${formatInFull(end)}`;
}

/** Formats the 24-hour time in `timeZone` (default: the device's): `14:00`. */
export function formatTime(instant: Instant, timeZone?: string): string {
  return convertToWallClock(instant, timeZone).slice(11);
}

/** Formats the offset of `timeZone` (default: the device's) at `instant`: `UTC−3`, `UTC+5:30`. */
export function formatUtcOffset(instant: Instant, timeZone?: string): string {
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? MINUS_SIGN : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}
