import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Creates a form that validates a field when it loses focus, and on each change after that. */
export function useZodForm<TValues extends FieldValues, TOutput extends FieldValues>(
  schema: z.ZodType<TOutput, TValues>,
  defaultValues: NoInfer<TValues> & DefaultValues<NoInfer<TValues>>,
): UseFormReturn<TValues, unknown, TOutput> {
  return useForm<TValues, unknown, TOutput>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
}
