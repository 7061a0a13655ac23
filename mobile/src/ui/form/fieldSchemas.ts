import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Formatter } from '../../core/format/formatter';
import { normalizeImo } from '../../core/imo';
import { parsePosition } from '../../core/parse/position';
import { useFormat } from '../../i18n/useFormat';
import { createNumberSchemas } from './numberSchemas';

export const MAX_TEXT_LENGTH = 4000;

export type FieldSchemas = ReturnType<typeof createFieldSchemas>;

/** Creates schemas that parse a field's string, where `''` is empty, into its API value. */
export function createFieldSchemas(format: Formatter, t: TFunction<'fields'>) {
  const requiredText = z.string().trim().min(1, t('errors.required'));

  function createParserSchema<TOutput>(
    parseText: (text: string) => TOutput | null,
    message: string,
  ): z.ZodType<TOutput, string> {
    return requiredText.transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
  }

  return {
    ...createNumberSchemas(format, t),
    text: (maxLength = MAX_TEXT_LENGTH) =>
      requiredText.max(maxLength, t('errors.length', { max: format.number(maxLength) })),
    email: () =>
      requiredText.pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('errors.email') })),
    imo: () => createParserSchema(normalizeImo, t('errors.imo')),
    position: () => createParserSchema(parsePosition, t('errors.position')),
    year: (min: number, max: number) =>
      createParserSchema(
        (text) => (/^\d{4}$/.test(text) && +text >= min && +text <= max ? Number(text) : null),
        t('errors.year', { min, max }),
      ),
    /** One of a fixed list of `values`. */
    choice: <const TValue extends string>(values: readonly TValue[]) =>
      z.string().pipe(z.enum(values, t('errors.choice'))),
    /** A picked id or code. */
    selection: () => z.string().min(1, t('errors.choice')),
    date: () => z.string().min(1, t('errors.date')),
    instant: () => z.string().min(1, t('errors.dateTime')),
    /** Outputs null for an empty field, and applies `schema` otherwise. */
    optional: <TOutput>(schema: z.ZodType<TOutput, string>): z.ZodType<TOutput | null, string> =>
      z
        .string()
        .transform((text) => (text.trim() === '' ? null : text))
        .pipe(schema.nullable()),
  };
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation('fields');
  const format = useFormat();
  return useMemo(() => createFieldSchemas(format, t), [format, t]);
}
