import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from './queryClient';
import { useErrorToast } from './useErrorToast';

/** Shows the retry toast when a mounted query times out or fails transiently. */
export function useQueryErrorToast(): void {
  const queryClient = useQueryClient();
  const showError = useErrorToast();

  useEffect(() => {
    function refetchFailedQueries(): void {
      void queryClient.refetchQueries({
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
    }

    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (event.query.isActive() && isTransientError(event.action.error)) {
        showError(event.action.error, refetchFailedQueries);
      }
    });
  }, [queryClient, showError]);
}
