import type { Schema } from '../../core/api/types';
import {
  useApiMutation,
  useApiQuery,
  useOrganization,
  usePagedQuery,
  type ApiMutation,
  type PagedQuery,
} from '../session';

export type Notification = Schema<'NotificationResponse'>;

const NOTIFICATIONS_URL = '/api/v1/notifications';

export function useNotifications(): PagedQuery<typeof NOTIFICATIONS_URL> {
  return usePagedQuery(NOTIFICATIONS_URL);
}

/** The user's unread notifications in the active organization; undefined until loaded. */
export function useUnreadCount(): number | undefined {
  const { id } = useOrganization();
  const { data } = useApiQuery('/api/v1/notifications/unread-counts');
  return data && (data.countsByOrgId[id] ?? 0);
}

/** Fails without a toast: the record still opens offline, and its notification stays unread. */
export function useMarkRead(): ApiMutation<Notification, string> {
  return useApiMutation(
    (api, notificationId) =>
      api.post('/api/v1/notifications/{notification_id}/read', {
        path: { notification_id: notificationId },
      }),
    { invalidates: [NOTIFICATIONS_URL], errorToast: false },
  );
}

export function useMarkAllRead(): ApiMutation<void> {
  return useApiMutation((api) => api.post('/api/v1/notifications/read-all'), {
    invalidates: [NOTIFICATIONS_URL],
  });
}

/** Fails without a toast, because the user did not ask for it. */
export function useMarkRecordRead(): ApiMutation<void, Schema<'RecordReadRequest'>> {
  return useApiMutation((api, body) => api.post('/api/v1/notifications/read-record', { body }), {
    invalidates: [NOTIFICATIONS_URL],
    errorToast: false,
  });
}
