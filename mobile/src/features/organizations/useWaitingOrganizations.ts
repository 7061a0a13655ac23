import { useAccount, useApiQuery, useOrganization } from '../session';

export interface WaitingOrganization {
  id: string;
  name: string;
  unreadCount: number;
}

/** Returns the organizations, other than the active one, in which the user has unread notifications. */
export function useWaitingOrganizations(): WaitingOrganization[] {
  const { memberships } = useAccount();
  const activeId = useOrganization().id;
  const { data } = useApiQuery('/api/v1/notifications/unread-counts', {
    enabled: memberships.length > 1,
  });
  return memberships
    .map(({ organization: { id, name } }) => ({
      id,
      name,
      unreadCount: data?.countsByOrgId[id] ?? 0,
    }))
    .filter(({ id, unreadCount }) => id !== activeId && unreadCount > 0);
}
