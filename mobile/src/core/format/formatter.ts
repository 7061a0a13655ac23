import type { BigSource } from 'big.js';
import type { TFunction } from 'i18next';

import { getCountryName } from '../countries';
import type { Language } from '../locale';
import { MONEY_DECIMALS } from '../money';
import { convertToCalendarDate, type Instant } from '../timeZone';
import {
  type DateOptions,
  formatDate,
  formatDateRange,
  formatMonth,
  formatTime,
  formatUtcOffset,
} from './date';
import { formatAge, formatDuration } from './duration';
import {
  formatMoney,
  formatNumber,
  formatNumberInput,
  type MoneyOptions,
  type NumberOptions,
} from './number';
import { formatCourse, formatPosition } from './position';

export type Formatter = ReturnType<typeof createFormatter>;

/** Shown instead of a figure that is unknown. */
export const MISSING_VALUE = '–';

const ONE_DECIMAL: NumberOptions = { minDecimals: 1, maxDecimals: 1 };

/**
 * Binds the formatting functions to `language`; members read as `format.money(...)`.
 * A `date` is `YYYY-MM-DD`. An omitted `timeZone` is the device's.
 */
export function createFormatter(language: Language, t: TFunction<'fields'>) {
  const formatDay = (instant: Instant, timeZone?: string, options?: DateOptions): string =>
    formatDate(convertToCalendarDate(instant, timeZone), language, options);
  const formatDateTime = (instant: Instant, timeZone?: string): string =>
    t('format.dateTime', {
      date: formatDay(instant, timeZone, { showWeekday: true }),
      time: formatTime(instant, timeZone),
    });

  return {
    language,
    number: (value: BigSource, options?: NumberOptions) => formatNumber(value, language, options),
    /** The initial text of a NumberField or TonnesField. */
    numberInput: (value: BigSource | null | undefined) =>
      value === null || value === undefined ? '' : formatNumberInput(value, language),
    /** The initial text of a MoneyField. */
    moneyInput: (amount: BigSource | null | undefined) =>
      amount === null || amount === undefined
        ? ''
        : formatNumberInput(amount, language, MONEY_DECIMALS),
    money: (amount: BigSource, currency: string, options?: MoneyOptions) =>
      formatMoney(amount, currency, language, options),
    rate: (ratePerT: BigSource, currency: string) =>
      t('format.rate', { value: formatMoney(ratePerT, currency, language) }),
    tonnes: (tonnes: BigSource) => t('format.tonnes', { value: formatNumber(tonnes, language) }),
    metres: (metres: BigSource) =>
      t('format.metres', {
        value: formatNumber(metres, language, { minDecimals: 1, maxDecimals: 2 }),
      }),
    distance: (distanceNm: number) =>
      t('format.distance', { value: formatNumber(distanceNm, language, { maxDecimals: 0 }) }),
    speed: (speedKn: number) =>
      t('format.speed', { value: formatNumber(speedKn, language, ONE_DECIMAL) }),
    percent: (percent: BigSource) => `${formatNumber(percent, language, { maxDecimals: 2 })}%`,
    course: formatCourse,
    position: formatPosition,
    country: (code: string) => getCountryName(code, language),
    duration: (hours: number) => formatDuration(hours, t),
    age: (instant: Instant, now: Instant = Date.now()) => formatAge(instant, now, t),
    date: (date: string, options?: DateOptions) => formatDate(date, language, options),
    dateRange: (start: string, end: string) => formatDateRange(start, end, language),
    month: (date: string) => formatMonth(date, language),
    day: formatDay,
    time: formatTime,
    dateTime: formatDateTime,
    utcOffset: formatUtcOffset,
    portTime: (instant: Instant, timeZone?: string) =>
      `${formatDateTime(instant, timeZone)} ${formatUtcOffset(instant, timeZone)}`,
  };
}
