import type { TFunction } from 'i18next';

import type { Instant } from '../timeZone';

const MINUTES_PER_DAY = 1440;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats the magnitude of `hours` in its two largest units: `1 d 05 h`, `3 h 20 min`, `45 min`. */
export function formatDuration(hours: number, t: TFunction<'fields'>): string {
  const minuteCount = Math.round(Math.abs(hours) * 60);
  if (minuteCount >= MINUTES_PER_DAY) {
    const hourCount = Math.round(minuteCount / 60);
    return t('format.daysHours', {
      days: Math.floor(hourCount / 24),
      hours: padToTwoDigits(hourCount % 24),
    });
  }
  if (minuteCount < 60) return t('format.minutes', { minutes: minuteCount });
  if (minuteCount % 60 === 0) return t('format.hours', { hours: minuteCount / 60 });
  return t('format.hoursMinutes', {
    hours: Math.floor(minuteCount / 60),
    minutes: padToTwoDigits(minuteCount % 60),
  });
}

/** Formats the time from `instant` to `now`, rounded down: `7 h ago`. */
export function formatAge(instant: Instant, now: Instant, t: TFunction<'fields'>): string {
  const minutes = Math.floor((new Date(now).getTime() - new Date(instant).getTime()) / 60_000);
  if (minutes < 1) return t('format.justNow');
  if (minutes < 60) return t('format.minutesAgo', { minutes });
  if (minutes < 2 * MINUTES_PER_DAY) {
    return t('format.hoursAgo', { hours: Math.floor(minutes / 60) });
  }
  return t('format.daysAgo', { days: Math.floor(minutes / MINUTES_PER_DAY) });
}
