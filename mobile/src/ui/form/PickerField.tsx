import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { PickerButton, type PickerButtonProps } from './PickerButton';
import type { FieldProps } from './types';
import { useFieldFocus } from './useFieldFocus';

export interface PickerOptions {
  placeholder?: string;
  /** Shows a button that empties the field. */
  isClearable?: boolean;
}

type PickerFieldProps<TValues extends FieldValues> = FieldProps<TValues> &
  PickerOptions &
  Pick<PickerButtonProps, 'text' | 'onPress' | 'icon'>;

/** The field that opens a picker. The caller renders the picker and sets the value. */
export function PickerField<TValues extends FieldValues>({
  control,
  name,
  hint,
  isClearable,
  ...buttonProps
}: PickerFieldProps<TValues>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useFieldFocus(ref);
  const error = fieldState.error?.message;
  return (
    <FieldFrame ref={frameRef} label={buttonProps.label} hint={hint} error={error}>
      <PickerButton
        {...buttonProps}
        error={error}
        onClear={isClearable && value ? () => onChange('') : undefined}
      />
    </FieldFrame>
  );
}
