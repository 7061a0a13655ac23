import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<TValues extends FieldValues> {
  control: Control<TValues, unknown, FieldValues>;
  name: FieldPath<TValues>;
  /** Shown above the field, and its accessibility label. */
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  disabled?: boolean;
}

export interface FieldOption {
  value: string;
  label: string;
  description?: string;
}
