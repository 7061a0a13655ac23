import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { spacing } from '../theme';
import { FieldFrame } from './FieldFrame';
import type { FieldOption, FieldProps } from './types';
import { useFieldFocus } from './useFieldFocus';

interface ChoiceChipsFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  options: readonly FieldOption[];
  /** Lets a second tap on the selected chip empty the field. */
  isClearable?: boolean;
}

export function ChoiceChipsField<TValues extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
  options,
  isClearable,
}: ChoiceChipsFieldProps<TValues>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useFieldFocus(ref);
  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={{ marginVertical: -spacing.xs }}>
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              selected={option.value === value}
              disabled={disabled}
              onPress={() => onChange(isClearable && option.value === value ? '' : option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
