import { useTranslation } from 'react-i18next';

import { showToast } from '../../ui';
import { useQueue } from '../offline/useQueue';
import {
  useApiMutation,
  useApiQuery,
  useSessionActions,
  type ApiMutation,
  type ApiQuery,
} from '../session';

export function useDeletionPreview(): ApiQuery<'/api/v1/me/deletion'> {
  return useApiQuery('/api/v1/me/deletion', { staleTime: 0 });
}

/** Signing out clears the cached responses and files, but keeps the entry queue. */
export function useRequestDeletion(): ApiMutation<unknown, string[]> {
  const { t } = useTranslation('privacy');
  const queue = useQueue();
  const { signOut } = useSessionActions();
  return useApiMutation(
    (api, successorMembershipIds) =>
      api.post('/api/v1/me/deletion', { body: { successorMembershipIds } }),
    {
      errorToast: false,
      invalidates: [],
      async onSuccess() {
        const entryIds = queue.getEntries().map(({ item }) => item.id);
        await Promise.all([queue.discard(entryIds), signOut()]);
        showToast({ message: t('deletion.requested') });
      },
    },
  );
}
