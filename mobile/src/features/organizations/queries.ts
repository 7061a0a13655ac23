import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { ApiClient } from '../../core/api/client';
import type { Schema } from '../../core/api/types';
import { useLinkedInvitation } from '../../navigation/linkedInvitation';
import { useApiMutation, useApiQuery, useSessionActions, type ApiMutation } from '../session';

/** Activates the organization whose id `sendRequest` returns. */
function useAddMembership<Body>(
  sendRequest: (api: ApiClient, body: Body, idempotencyKey: string) => Promise<{ id: string }>,
): ApiMutation<void, Body> {
  const { refreshAccount } = useSessionActions();
  // If only the refresh fails, a retry must not create a second organization.
  const organizationId = useRef<string>(undefined);
  return useApiMutation(
    async (api, body, idempotencyKey) => {
      organizationId.current ??= (await sendRequest(api, body, idempotencyKey)).id;
      await refreshAccount(organizationId.current);
      useLinkedInvitation.setState({ inviteCode: undefined });
    },
    { invalidates: [] },
  );
}

export function useCreateOrganization(): ApiMutation<void, Schema<'OrganizationRequest'>> {
  return useAddMembership((api, body, idempotencyKey) =>
    api.post('/api/v1/organizations', { body, idempotencyKey }),
  );
}

export function useAcceptInvitation(): ApiMutation<void, Schema<'InvitationAcceptanceRequest'>> {
  return useAddMembership(
    async (api, body) => (await api.post('/api/v1/invitations/accept', { body })).organization,
  );
}

/** The newest invitations to the user's address; empty until they have loaded. */
export function useReceivedInvitations(): Schema<'ReceivedInvitationResponse'>[] {
  return useApiQuery('/api/v1/me/invitations', { staleTime: 0 }).data?.items ?? [];
}

export function useAcceptReceivedInvitation(invitationId: string): ApiMutation<void> {
  const path = { invitation_id: invitationId };
  return useAddMembership(
    async (api) =>
      (await api.post('/api/v1/me/invitations/{invitation_id}/accept', { path })).organization,
  );
}

export function useUpdateOrganization(): ApiMutation<unknown, Schema<'OrganizationPatch'>> {
  const { refreshAccount } = useSessionActions();
  return useApiMutation((api, body) => api.patch('/api/v1/organizations/current', { body }), {
    onSuccess: () => refreshAccount(),
  });
}

export function useLeaveOrganization(): ApiMutation<void> {
  const navigation = useNavigation();
  const { refreshAccountInBackground } = useSessionActions();
  return useApiMutation((api) => api.delete('/api/v1/members/current'), {
    invalidates: [],
    errorToast: false,
    onSuccess() {
      // The screen would otherwise stay open on the user's next organization.
      if (navigation.canGoBack()) navigation.goBack();
      refreshAccountInBackground();
    },
  });
}
