import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Formatter } from '../../core/format/formatter';
import { formatNumberReading } from '../../core/format/number';
import { MONEY_DECIMALS, TONNE_DECIMALS } from '../../core/money';
import { parseNumber, TONNE_UNITS } from '../../core/parse/number';

export interface NumberLimits {
  /** Inclusive. Default: any value above zero. */
  min?: number;
  /** Inclusive. */
  max?: number;
  /** Replaces the message for a value above `max`. */
  maxMessage?: string;
}

export interface NumberRules extends NumberLimits {
  /** Default: 0. */
  maxDecimals?: number;
  /** Lower-case units that may follow the number. */
  units?: readonly string[];
}

type TextSchema<TOutput> = z.ZodType<TOutput, string>;

export interface NumberSchemas {
  number: (rules?: NumberRules) => TextSchema<number>;
  tonnes: (limits?: NumberLimits) => TextSchema<number>;
  /** Outputs the API's decimal string, such as `"31.50"`. */
  money: (limits?: NumberLimits) => TextSchema<string>;
}

const MONEY_LIMIT = new Big('1e15');
/** With three decimals, values below this limit are exact as JSON numbers. */
const NUMBER_LIMIT = new Big('1e12');

export function createNumberSchemas(format: Formatter, t: TFunction<'fields'>): NumberSchemas {
  function findViolation(value: Big, rules: NumberRules, limit: Big): string | null {
    const { min, max, maxMessage, maxDecimals = 0 } = rules;
    if (!value.round(maxDecimals).eq(value)) {
      return maxDecimals ? t('errors.decimals', { count: maxDecimals }) : t('errors.integer');
    }
    if (min === undefined && value.lte(0)) return t('errors.positive');
    if (min !== undefined && value.lt(min)) return t('errors.min', { min: format.number(min) });
    if (max !== undefined && value.gt(max)) {
      return maxMessage ?? t('errors.max', { max: format.number(max) });
    }
    return value.gte(limit) ? t('errors.limit', { limit: format.number(limit) }) : null;
  }

  function createDecimalSchema(rules: NumberRules, limit: Big): TextSchema<Big> {
    return z.string().transform((text, context) => {
      const rejectText = (message: string): never => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      };
      if (text.trim() === '') return rejectText(t('errors.required'));
      const result = parseNumber(text, format.language, rules.units);
      if (result.status === 'invalid') return rejectText(t('errors.number'));
      if (result.status === 'ambiguous') {
        const [first, second] = result.readings.map((reading) =>
          formatNumberReading(reading, format.language),
        );
        return rejectText(t('errors.ambiguous', { first, second }));
      }
      const value = new Big(result.value);
      const violation = findViolation(value, rules, limit);
      return violation === null ? value : rejectText(violation);
    });
  }

  function createNumberSchema(rules: NumberRules = {}): TextSchema<number> {
    return createDecimalSchema(rules, NUMBER_LIMIT).transform((value) => value.toNumber());
  }

  return {
    number: createNumberSchema,
    tonnes: (limits) =>
      createNumberSchema({ ...limits, maxDecimals: TONNE_DECIMALS, units: TONNE_UNITS }),
    money: (limits) =>
      createDecimalSchema({ ...limits, maxDecimals: MONEY_DECIMALS }, MONEY_LIMIT).transform(
        (value) => value.toFixed(MONEY_DECIMALS),
      ),
  };
}
