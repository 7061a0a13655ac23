import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, NetworkError } from '../../core/api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { applyServerErrors } from './applyServerErrors';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure that no field shows. Pass it to `ErrorNotice`. */
  error: unknown;
}

/**
 * Validates `form`, calls `onSubmit` once at a time, and shows server errors beside their fields.
 * `onSuccess` runs after the next render, and not at all if the form has unmounted by then.
 */
export function useFormSubmit<TValues extends FieldValues, TOutput, TResult>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  onSubmit: (values: TOutput) => TResult | Promise<TResult>,
  onSuccess?: (result: TResult) => void,
): FormSubmission {
  const { haptics, reportError } = usePlatform();
  const isPendingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const [success, setSuccess] = useState<{ result: TResult } | null>(null);

  const handleSuccess = useEffectEvent((result: TResult) => onSuccess?.(result));
  useEffect(() => {
    if (success) handleSuccess(success.result);
  }, [success]);

  async function submitForm(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setError(null);
    try {
      await form.handleSubmit(async (values) => {
        setIsSubmitting(true);
        setSuccess({ result: await onSubmit(values) });
      }, haptics.playError)();
    } catch (submitError) {
      setError(applyServerErrors(form, submitError));
      if (!(submitError instanceof ApiError || submitError instanceof NetworkError)) {
        reportError(submitError);
      }
    } finally {
      isPendingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit: () => void submitForm(), isSubmitting, error };
}
