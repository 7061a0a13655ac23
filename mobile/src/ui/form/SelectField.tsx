import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Sheet } from '../Sheet';
import { OptionList } from './OptionList';
import { PickerField, type PickerOptions } from './PickerField';
import type { FieldOption, FieldProps } from './types';

const MAX_UNSEARCHED_OPTIONS = 10;

interface SelectFieldProps<TValues extends FieldValues> extends FieldProps<TValues>, PickerOptions {
  options: readonly FieldOption[];
  /** Default: true for more than 10 options. */
  isSearchable?: boolean;
  /** Shown in the sheet when `options` is empty. */
  emptyMessage?: string;
}

export function SelectField<TValues extends FieldValues>({
  options,
  isSearchable = options.length > MAX_UNSEARCHED_OPTIONS,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<TValues>): ReactNode {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find((option) => option.value === field.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        scroll={!isSearchable}
      >
        <OptionList
          options={options}
          value={field.value}
          isSearchable={isSearchable}
          emptyMessage={emptyMessage}
          onSelect={(value) => {
            field.onChange(value);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
