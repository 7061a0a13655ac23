import type { Schema } from '../src/core/api/types';
import type { Membership, Session } from '../src/features/session';

const ROLE_PERMISSIONS: Record<Schema<'Role'>, Schema<'Permission'>[]> = {
  admin: ['read', 'operate', 'trade', 'pay', 'administer'],
  manager: ['read', 'operate', 'trade', 'pay'],
  operator: ['read', 'operate'],
  viewer: ['read'],
};

export function buildUser(overrides: Partial<Schema<'UserResponse'>> = {}): Schema<'UserResponse'> {
  return {
    id: 'user-1',
    email: 'ana@granaria.example',
    displayName: 'Ana Duarte',
    language: 'en',
    isSharingLocation: false,
    createdAt: '2027-01-04T09:00:00Z',
    deletionRequestedAt: null,
    ...overrides,
  };
}

type MembershipOverrides = Partial<Schema<'OrganizationResponse'>> & { role?: Schema<'Role'> };

/** Takes the member's `role` and any field of the organization. */
export function buildMembership({
  role = 'admin',
  ...overrides
}: MembershipOverrides = {}): Membership {
  const organization: Schema<'OrganizationResponse'> = {
    id: 'org-1',
    name: 'Granaria Trading',
    type: 'shipper',
    country: 'BR',
    verificationStatus: 'verified',
    walletId: 'wallet-1',
    defaultCurrency: 'USD',
    ...overrides,
  };
  return {
    id: `membership-of-${organization.id}`,
    orgId: organization.id,
    role,
    status: 'active',
    permissions: ROLE_PERMISSIONS[role],
    organization,
  };
}

export function buildSession({
  user = buildUser(),
  memberships = [buildMembership()],
} = {}): Session {
  return {
    token: 'token-1',
    account: { user, memberships },
    organizationId: memberships[0]?.orgId ?? null,
  };
}
