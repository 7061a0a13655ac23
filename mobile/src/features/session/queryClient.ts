import { QueryClient } from '@tanstack/react-query';

import { ApiError, NetworkError } from '../../core/api/errors';

const STALE_TIME_MS = 15_000;

/** Whether sending the same request again may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

function shouldRetry(failureCount: number, error: Error): boolean {
  // After a timeout the user gets the retry toast instead of a second 15 s wait.
  const isTimeout = error instanceof NetworkError && error.isTimeout;
  return failureCount === 0 && isTransientError(error) && !isTimeout;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry, staleTime: STALE_TIME_MS },
      // The default would pause an offline payment and send it later, unattended.
      mutations: { networkMode: 'always' },
    },
  });
}
