import Big, { type BigSource } from 'big.js';

import { type Language, LOCALE_CONVENTIONS } from '../locale';
import { type Currency, MONEY_DECIMALS, TONNE_DECIMALS } from '../money';
import { parseNumber } from '../parse/number';

export interface NumberOptions {
  minDecimals?: number;
  /** Default: 3. */
  maxDecimals?: number;
}

export interface MoneyOptions {
  /** Prefixes a positive amount with `+`. */
  showSign?: boolean;
}

export const MINUS_SIGN = '−';

const CURRENCY_SYMBOLS: Record<string, string> = {
  EUR: '€',
  GBP: '£',
  SGD: 'S$',
  CNY: 'CN¥',
  IDR: 'Rp',
} satisfies Record<Exclude<Currency, 'USD'>, string>;

/** Formats with group separators, rounding half up in decimal arithmetic. */
export function formatNumber(
  value: BigSource,
  language: Language,
  { minDecimals = 0, maxDecimals = TONNE_DECIMALS }: NumberOptions = {},
): string {
  const { decimalSeparator, groupSeparator } = LOCALE_CONVENTIONS[language];
  const rounded = new Big(value).round(Math.max(minDecimals, maxDecimals), Big.roundHalfUp);
  const [integer = '', significantFraction = ''] = rounded.abs().toFixed().split('.');
  const fraction = significantFraction.padEnd(minDecimals, '0');
  const sign = rounded.lt(0) ? MINUS_SIGN : '';
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return sign + groupedInteger + (fraction && decimalSeparator + fraction);
}

/** Formats `value` as field text that `parseNumber` reads back with a single reading. */
export function formatNumberInput(value: BigSource, language: Language, minDecimals = 0): string {
  const text = formatNumber(value, language, { minDecimals, maxDecimals: Big.DP });
  // A fourth decimal cannot be a digit group: 25.125 becomes 25.1250.
  return parseNumber(text, language).status === 'ambiguous' ? `${text}0` : text;
}

/** Groups digits with spaces, so that the two readings of `25.125` do not look alike. */
export function formatNumberReading(value: BigSource, language: Language): string {
  const { groupSeparator } = LOCALE_CONVENTIONS[language];
  return formatNumber(value, language).split(groupSeparator).join('\u00A0');
}

export function formatMoney(
  amount: BigSource,
  currency: string,
  language: Language,
  { showSign = false }: MoneyOptions = {},
): string {
  const rounded = new Big(amount).round(MONEY_DECIMALS, Big.roundHalfUp);
  const digits = formatNumber(rounded.abs(), language, { minDecimals: MONEY_DECIMALS });
  const { moneyPattern, usdSymbol } = LOCALE_CONVENTIONS[language];
  const symbol = currency === 'USD' ? usdSymbol : (CURRENCY_SYMBOLS[currency] ?? currency);
  const text = moneyPattern.replace('#', digits).replace('¤', () => symbol);
  if (rounded.lt(0)) return MINUS_SIGN + text;
  return showSign && rounded.gt(0) ? `+${text}` : text;
}
