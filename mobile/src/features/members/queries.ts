import type { Schema } from '../../core/api/types';
import { useApiMutation, usePagedQuery, type ApiMutation, type PagedQuery } from '../session';

export type Member = Schema<'MemberResponse'>;
export type Invitation = Schema<'InvitationResponse'>;

const MEMBERS_URL = '/api/v1/members';
const MEMBER_URL = '/api/v1/members/{membership_id}';
const INVITATIONS_URL = '/api/v1/invitations';

export function useMembers(): PagedQuery<typeof MEMBERS_URL> {
  return usePagedQuery(MEMBERS_URL);
}

export function useChangeRole(id: string): ApiMutation<void, Schema<'Role'>> {
  return useApiMutation(
    (api, role) => api.patch(MEMBER_URL, { path: { membership_id: id }, body: { role } }),
    { invalidates: [MEMBERS_URL], errorToast: false },
  );
}

export function useRemoveMember(id: string): ApiMutation<void> {
  return useApiMutation((api) => api.delete(MEMBER_URL, { path: { membership_id: id } }), {
    invalidates: [MEMBERS_URL],
    errorToast: false,
  });
}

export function useInvitations(): PagedQuery<typeof INVITATIONS_URL> {
  return usePagedQuery(INVITATIONS_URL);
}

export function useInviteMember(): ApiMutation<Invitation, Schema<'InvitationRequest'>> {
  return useApiMutation((api, body) => api.post(INVITATIONS_URL, { body }), {
    invalidates: [INVITATIONS_URL],
  });
}

export function useResendInvitation(id: string): ApiMutation<Invitation> {
  return useApiMutation(
    (api) =>
      api.post('/api/v1/invitations/{invitation_id}/resend', { path: { invitation_id: id } }),
    { invalidates: [INVITATIONS_URL] },
  );
}

export function useRevokeInvitation(id: string): ApiMutation<void> {
  return useApiMutation(
    (api) => api.delete('/api/v1/invitations/{invitation_id}', { path: { invitation_id: id } }),
    { invalidates: [INVITATIONS_URL], errorToast: false },
  );
}
