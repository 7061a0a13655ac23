import { useApiQuery, useOrganization } from '../session';

/** The user's unread notifications in the active organization; undefined until loaded. */
export function useUnreadCount(): number | undefined {
  const { id } = useOrganization();
  const { data } = useApiQuery('/api/v1/notifications/unread-counts');
  return data && (data.countsByOrgId[id] ?? 0);
}
