import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../core/api/errors';

/**
 * Shows the messages of `error.fields` beside the fields of the same dotted path, and focuses the
 * first. Returns what is left to show: null, an ApiError with the other messages, or `error` itself.
 */
export function applyServerErrors<TValues extends FieldValues, TOutput>(
  form: UseFormReturn<TValues, unknown, TOutput>,
  error: unknown,
): unknown {
  if (!(error instanceof ApiError) || Object.keys(error.fields).length === 0) return error;
  const values = form.getValues();
  const isFieldPath = (path: string): path is FieldPath<TValues> =>
    ['string', 'boolean'].includes(typeof get(values, path));

  const unmatchedMessages: string[] = [];
  let shouldFocus = true;
  for (const [path, message] of Object.entries(error.fields)) {
    if (isFieldPath(path)) {
      form.setError(path, { type: 'server', message }, { shouldFocus });
      shouldFocus = false;
    } else {
      unmatchedMessages.push(message);
    }
  }
  if (unmatchedMessages.length === 0) return null;
  const { status, code } = error;
  return new ApiError({ status, code, message: unmatchedMessages.join('\n') });
}
