import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from '../session';

const PREFERENCES_URL = '/api/v1/me/notification-preferences';

export function useNotificationPreferences(): ApiQuery<typeof PREFERENCES_URL> {
  return useApiQuery(PREFERENCES_URL);
}

export function useUpdateNotificationPreference(): ApiMutation<
  Schema<'NotificationPreferencePage'>,
  Schema<'NotificationPreferencePatch'>
> {
  const cache = useApiCache();
  return useApiMutation((api, body) => api.patch(PREFERENCES_URL, { body }), {
    onSuccess: (page) => cache.setData(PREFERENCES_URL, {}, page),
    invalidates: [PREFERENCES_URL],
  });
}
