import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { FieldProps } from './types';

/** Returns a field's parsed value, or undefined while it is invalid. Re-renders the caller on each change. */
export function useParsedValue<TValues extends FieldValues, TOutput>(
  control: FieldProps<TValues>['control'],
  name: FieldPath<TValues>,
  schema: z.ZodType<TOutput, string>,
): TOutput | undefined {
  return schema.safeParse(useWatch({ control, name })).data;
}
