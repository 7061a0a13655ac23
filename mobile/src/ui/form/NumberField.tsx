import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumberInput, formatNumberReading } from '../../core/format/number';
import { MONEY_DECIMALS } from '../../core/money';
import { parseNumber, TONNE_UNITS } from '../../core/parse/number';
import { useFormat } from '../../i18n/useFormat';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldInput, type InputOptions } from './FieldInput';
import type { FieldProps } from './types';

type BaseProps<TValues extends FieldValues> = FieldProps<TValues> & Omit<InputOptions, 'suffix'>;

interface NumberOptions {
  /** Shown at the end of the input. */
  unit?: string;
  isInteger?: boolean;
  /** Decimals that the text is padded to when the field loses focus. */
  minDecimals?: number;
  /** Lower-case units that may be typed after the number. */
  typedUnits?: readonly string[];
}

/** Rewrites the text as it was understood on blur, and offers both readings of ambiguous text. */
export function NumberField<TValues extends FieldValues>({
  control,
  name,
  unit,
  isInteger,
  minDecimals,
  typedUnits,
  ...inputProps
}: BaseProps<TValues> & NumberOptions): ReactNode {
  const { language } = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name });
  const result = parseNumber(value, language, typedUnits);

  function setNumber(number: string): void {
    onChange(formatNumberInput(number, language, minDecimals));
  }

  // The separators of the previous language would read as another number: "7,500" is 7.5 in Spanish.
  const textLanguage = useRef(language);
  const convertText = useEffectEvent(() => {
    if (textLanguage.current === language) return;
    const previousResult = parseNumber(value, textLanguage.current, typedUnits);
    textLanguage.current = language;
    if (previousResult.status === 'valid') setNumber(previousResult.value);
  });
  useEffect(() => convertText(), [language]);

  function handleBlur(): void {
    // A change would clear a server error before the user has corrected the value.
    if (result.status === 'valid' && isDirty && !error) setNumber(result.value);
    onBlur();
  }

  return (
    <FieldInput
      inputMode={isInteger ? 'numeric' : 'decimal'}
      autoCorrect={false}
      {...inputProps}
      suffix={unit}
      registerHandle={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      error={error?.message}
      footer={
        error &&
        result.status === 'ambiguous' && (
          <ChipRow wrap>
            {result.readings.map((reading) => (
              <Chip
                key={reading}
                label={[formatNumberReading(reading, language), unit].join(' ').trim()}
                onPress={() => setNumber(reading)}
              />
            ))}
          </ChipRow>
        )
      }
    />
  );
}

export function TonnesField<TValues extends FieldValues>(
  props: BaseProps<TValues> & Pick<NumberOptions, 'unit'>,
): ReactNode {
  const { t } = useTranslation('fields');
  return <NumberField unit={t('tonnesUnit')} typedUnits={TONNE_UNITS} {...props} />;
}

export function MoneyField<TValues extends FieldValues>({
  currency,
  isRate,
  ...props
}: BaseProps<TValues> & { currency: string; isRate?: boolean }): ReactNode {
  const { t } = useTranslation('fields');
  const unit = isRate ? t('ratePerTonneUnit', { currency }) : currency;
  return <NumberField unit={unit} minDecimals={MONEY_DECIMALS} {...props} />;
}
