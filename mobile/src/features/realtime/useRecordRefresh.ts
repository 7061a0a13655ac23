import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

/** One transaction emits several events, which share one refetch. */
const BATCH_WINDOW_MS = 150;
/** Reference data and searches, which no event describes. */
const UNAFFECTED_URL_PATTERN = /^\/api\/v1\/(ports|sea-routes|market\/)/;

/**
 * Returns a function that refetches the mounted queries of records and marks the others stale.
 * A transition affects more than its own entity: a booking changes a voyage, an order and a wallet.
 */
export function useRecordRefresh(): () => void {
  const queryClient = useQueryClient();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      void queryClient.invalidateQueries({
        predicate: ({ queryKey: [, , url] }) => !UNAFFECTED_URL_PATTERN.test(String(url)),
      });
    }, BATCH_WINDOW_MS);
  }, [queryClient]);
}
