import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ApiClient } from '../../core/api/client';
import { ApiError } from '../../core/api/errors';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi } from './useApi';
import { useApiCache } from './useApiCache';
import { useErrorToast } from './useErrorToast';
import { isVerificationRequired, useVerificationPrompt } from './verificationPrompt';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface MutationSettings<Result, Variables> {
  /** URL prefixes of the queries to refetch afterwards. Defaults to every query. */
  invalidates?: readonly string[];
  /** Set to false when the screen shows the mutation's `error` itself. */
  errorToast?: boolean;
  onSuccess?: (result: Result, variables: Variables) => unknown;
}

/**
 * Sends a write as the active user and organization. A failure of `mutate` shows a toast;
 * `mutateAsync` rejects instead, for a form to show. `idempotencyKey` stays the same while the same
 * `variables` are retried, and changes after a success.
 */
export function useApiMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables, idempotencyKey: string) => Promise<Result>,
  { invalidates, errorToast = true, onSuccess }: MutationSettings<Result, Variables> = {},
): ApiMutation<Result, Variables> {
  const { api } = useApi();
  const cache = useApiCache();
  const showError = useErrorToast();
  const { createId, haptics } = usePlatform();
  const idempotencyKeys = useRef(new Map<string, string>());
  const pendingVariablesHash = useRef<string>(undefined);

  const mutation = useMutation<Result, Error, Variables>({
    async mutationFn(variables) {
      const variablesHash = hashKey([variables]);
      const idempotencyKey = idempotencyKeys.current.get(variablesHash) ?? createId();
      idempotencyKeys.current.set(variablesHash, idempotencyKey);
      const result = await sendRequest(api, variables, idempotencyKey);
      idempotencyKeys.current.delete(variablesHash);
      return result;
    },
    async onSuccess(result, variables) {
      await onSuccess?.(result, variables);
      cache.invalidate(invalidates);
    },
    onError(error) {
      haptics.playError();
      if (isVerificationRequired(error)) useVerificationPrompt.setState({ isOpen: true });
      // A conflict means that the screen shows outdated data.
      if (error instanceof ApiError && error.status === 409) cache.invalidate(invalidates);
    },
  });

  const mutate: typeof mutation.mutate = (...mutateArguments) => {
    // The second tap of a double tap can arrive before `isPending` has disabled the button.
    const variablesHash = hashKey([mutateArguments[0]]);
    if (pendingVariablesHash.current === variablesHash) return;
    pendingVariablesHash.current = variablesHash;
    mutation
      .mutateAsync(...mutateArguments)
      .finally(() => (pendingVariablesHash.current = undefined))
      .catch((error: unknown) => {
        if (errorToast && !isVerificationRequired(error)) {
          showError(error, () => mutate(...mutateArguments));
        }
      });
  };

  return { ...mutation, mutate };
}
