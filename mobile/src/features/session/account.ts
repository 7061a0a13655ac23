import type { ApiClient } from '../../core/api/client';
import type { Schema } from '../../core/api/types';

export type Membership = Schema<'MembershipResponse'>;

export interface Account {
  user: Schema<'UserResponse'>;
  memberships: Membership[];
}

/** Whether the organization's type is one that runs vessels. */
export function isCarrier({ type }: Membership['organization']): boolean {
  return type === 'owner' || type === 'operator';
}

async function fetchMemberships(api: ApiClient, cursor?: string): Promise<Membership[]> {
  const { items, nextCursor } = await api.get('/api/v1/me/memberships', {
    query: { limit: 100, cursor },
  });
  return nextCursor ? [...items, ...(await fetchMemberships(api, nextCursor))] : items;
}

export async function fetchAccount(api: ApiClient): Promise<Account> {
  const [user, memberships] = await Promise.all([api.get('/api/v1/me'), fetchMemberships(api)]);
  return { user, memberships };
}
