import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { FieldInput, type InputOptions } from './FieldInput';
import { MAX_TEXT_LENGTH } from './fieldSchemas';
import type { FieldProps } from './types';

const COUNTER_THRESHOLD = 0.9 * MAX_TEXT_LENGTH;

/** Text beyond the limit is kept and reported by the schema, because `maxLength` would cut a paste short. */
export function TextField<TValues extends FieldValues>({
  control,
  name,
  hint,
  ...inputProps
}: FieldProps<TValues> & InputOptions): ReactNode {
  const { t } = useTranslation('fields');
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value;
  return (
    <FieldInput
      {...inputProps}
      registerHandle={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      hint={
        text.length > COUNTER_THRESHOLD
          ? t('characterCount', {
              length: format.number(text.length),
              max: format.number(MAX_TEXT_LENGTH),
            })
          : hint
      }
    />
  );
}
