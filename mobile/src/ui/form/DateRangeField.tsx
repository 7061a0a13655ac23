import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController, useWatch } from 'react-hook-form';

import { DateField } from './DateField';
import { FieldRow } from './FieldRow';
import type { PickerOptions } from './PickerField';
import type { FieldProps } from './types';

interface DateRangeFieldProps<TValues extends FieldValues>
  extends Pick<FieldProps<TValues>, 'control' | 'disabled'>, PickerOptions {
  startName: FieldPath<TValues>;
  endName: FieldPath<TValues>;
  startLabel: string;
  endLabel: string;
  minimumDate?: string;
}

/** Two calendar dates. The end cannot precede the start: a later start moves it. */
export function DateRangeField<TValues extends FieldValues>({
  startName,
  endName,
  startLabel,
  endLabel,
  minimumDate,
  ...fieldProps
}: DateRangeFieldProps<TValues>): ReactNode {
  const start: string = useWatch({ control: fieldProps.control, name: startName });
  const { field: endField } = useController({ control: fieldProps.control, name: endName });

  function handlePickStart(date: string): void {
    const end: string = endField.value;
    if (end && end < date) endField.onChange(date);
  }

  return (
    <FieldRow>
      <DateField
        {...fieldProps}
        name={startName}
        label={startLabel}
        minimumDate={minimumDate}
        onPick={handlePickStart}
      />
      <DateField
        {...fieldProps}
        name={endName}
        label={endLabel}
        minimumDate={start || minimumDate}
      />
    </FieldRow>
  );
}
