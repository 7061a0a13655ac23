import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildMembership } from '../../../test/sessionFactories';
import { OrganizationSetupScreen } from './OrganizationSetupScreen';

const CREATE_URL = '/api/v1/organizations';
const ACCEPT_URL = '/api/v1/invitations/accept';
const newMembership = buildMembership({ id: 'org-2', name: 'Tern Lines' });
const updatedMemberships = createPage([buildMembership(), newMembership]);

async function renderSetup(params?: object) {
  const { sessionStore } = await renderScreen(OrganizationSetupScreen, { params });
  return { getActiveId: () => sessionStore.getState().session?.organizationId };
}

async function submitNewOrganization() {
  fakeApi.on('post', CREATE_URL, newMembership.organization);
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Tern Lines');
  fireEvent.press(screen.getByText('Owner'));
  fireEvent.press(screen.getByLabelText('Country'));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'Malta');
  fireEvent.press(await screen.findByRole('button', { name: 'Malta' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create organization' }));
}

test('creates an organization and activates it', async () => {
  fakeApi.on('get', '/api/v1/me/memberships', updatedMemberships);
  const { getActiveId } = await renderSetup();

  await submitNewOrganization();

  await waitFor(() => expect(getActiveId()).toBe('org-2'));
  expect(fakeApi.getRequests('post', CREATE_URL)[0].body).toEqual({
    name: 'Tern Lines',
    type: 'owner',
    country: 'MT',
  });
});

test('creates no second organization when only the refresh failed', async () => {
  fakeApi.on('get', '/api/v1/me/memberships', NETWORK_FAILURE);
  const { getActiveId } = await renderSetup();
  await submitNewOrganization();
  await screen.findByText(/Check your connection/);

  fakeApi.on('get', '/api/v1/me/memberships', updatedMemberships);
  fireEvent.press(screen.getByRole('button', { name: 'Create organization' }));

  await waitFor(() => expect(getActiveId()).toBe('org-2'));
  expect(fakeApi.getRequests('post', CREATE_URL)).toHaveLength(1);
});

test('joins with the code of an invitation link', async () => {
  fakeApi.on('post', ACCEPT_URL, newMembership);
  fakeApi.on('get', '/api/v1/me/memberships', updatedMemberships);
  const { getActiveId } = await renderSetup({ inviteCode: 'ABCD-1234' });

  fireEvent.press(screen.getByRole('button', { name: 'Join organization' }));

  await waitFor(() => expect(getActiveId()).toBe('org-2'));
  expect(fakeApi.getRequests('post', ACCEPT_URL)[0].body).toEqual({ inviteCode: 'ABCD-1234' });
});

test('shows why an invite code was refused', async () => {
  fakeApi.on(
    'post',
    ACCEPT_URL,
    createErrorResponse(422, 'invalid', 'Invalid', { inviteCode: 'This code has expired.' }),
  );
  await renderSetup({ inviteCode: 'ABCD-1234' });

  fireEvent.press(screen.getByRole('button', { name: 'Join organization' }));

  expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
});

test('accepts a received invitation without its code', async () => {
  const invitation = {
    id: 'invitation-1',
    role: 'operator',
    organization: newMembership.organization,
  };
  fakeApi.on('get', '/api/v1/me/invitations', createPage([invitation]));
  fakeApi.on('post', '/api/v1/me/invitations/invitation-1/accept', newMembership);
  fakeApi.on('get', '/api/v1/me/memberships', updatedMemberships);
  const { getActiveId } = await renderSetup();

  fireEvent.press(await screen.findByRole('button', { name: 'Accept invitation' }));

  await waitFor(() => expect(getActiveId()).toBe('org-2'));
});
