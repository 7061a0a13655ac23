import Big from 'big.js';

import { type Language, LOCALE_CONVENTIONS } from '../locale';

/** Values are decimal strings, such as `"25000"` and `"12.5"`. */
export type NumberParseResult =
  | { status: 'valid'; value: string }
  | { status: 'ambiguous'; readings: [asDecimal: string, asThousands: string] }
  | { status: 'invalid' };

export const TONNE_UNITS = 't mt mts tm ton tons tonne tonnes toneladas dwt 吨'.split(' ');

const MAX_TEXT_LENGTH = 64;
const MULTIPLIERS = { '': 1, k: 1_000, 万: 10_000 };
const NUMBER_PATTERN = /^([+-]?)([\d.,' ]*\d[.,]?)(.*)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

/** Returns the factor that `suffix` stands for, or undefined if it is no multiplier or unit. */
function findMultiplier(suffix: string, units: readonly string[]): number | undefined {
  const compactSuffix = suffix.replace(/ /g, '');
  return Object.entries(MULTIPLIERS).find(([prefix]) =>
    ['', ...units].some((unit) => compactSuffix === prefix + unit),
  )?.[1];
}

function parseInteger(digits: string): string | null {
  if (/^\d+$/.test(digits)) return digits;
  return GROUPED_INTEGER_PATTERN.test(digits) ? digits.replace(/\D/g, '') : null;
}

/** Reads the last `.` or `,` of `digits` as the decimal separator. */
function parseDecimal(digits: string): string | null {
  const match = /^(.*)([.,])(\d*)$/.exec(digits);
  if (!match) return null;
  const [, integerDigits = '', separator = '', fraction = ''] = match;
  if (integerDigits.includes(separator)) return null;
  const integer = parseInteger(integerDigits || '0');
  return integer === null ? null : `${integer}.${fraction}0`;
}

/**
 * Parses a typed number, with an optional `k` and one of the lower-case `units` after it.
 *
 * A single separator before three digits is a group separator if `language` groups with it.
 * Otherwise the text is ambiguous: `25.000` in English is 25 by locale, but 25,000 to half the trade.
 */
export function parseNumber(
  text: string,
  language: Language,
  units: readonly string[] = [],
): NumberParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { status: 'invalid' };
  // NFKC maps full-width digits and no-break spaces to ASCII.
  const normalizedText = text.normalize('NFKC').replace(/[‘’]/g, "'").replace('−', '-');
  const [, sign, digits, suffix = ''] =
    NUMBER_PATTERN.exec(normalizedText.trim().toLowerCase()) ?? [];
  const multiplier = findMultiplier(suffix, units);
  if (digits === undefined || multiplier === undefined) return { status: 'invalid' };

  const applyScale = (value: string): string =>
    new Big(value).times(sign === '-' ? -multiplier : multiplier).toFixed();
  const integer = parseInteger(digits);
  const decimal = parseDecimal(digits);
  const hasDecimalSeparator = digits.includes(LOCALE_CONVENTIONS[language].decimalSeparator);
  if (integer !== null && decimal !== null && hasDecimalSeparator) {
    return { status: 'ambiguous', readings: [applyScale(decimal), applyScale(integer)] };
  }
  const value = integer ?? decimal;
  return value === null ? { status: 'invalid' } : { status: 'valid', value: applyScale(value) };
}
