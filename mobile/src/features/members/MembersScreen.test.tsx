import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { MembersScreen } from './MembersScreen';

const EMAIL = 'mei@granaria.example';

beforeEach(async () => {
  const member = {
    id: 'm2',
    userId: 'user-2',
    displayName: 'Mei Lin',
    email: EMAIL,
    role: 'viewer',
    allowedActions: ['change_role', 'remove'],
  };
  const invitation = { id: 'i1', email: EMAIL, role: 'viewer', expiresAt: '2027-01-18T09:00:00Z' };
  fakeApi.on('get', '/api/v1/members', createPage([member]));
  fakeApi.on('get', '/api/v1/invitations', createPage([invitation]));
});

async function pressInOrder(...texts: string[]) {
  await renderScreen(MembersScreen);
  for (const text of texts) await pressText(text);
}

test('changes a role', async () => {
  fakeApi.on('patch', '/api/v1/members/m2', {});

  await pressInOrder('Mei Lin', 'Manager', 'Change role');

  await waitFor(() => expect(screen.queryByText('Change role')).toBeNull());
  expect(fakeApi.getRequests('patch', '/api/v1/members/m2')[0].body).toEqual({ role: 'manager' });
});

test('shows a refused role change in the sheet', async () => {
  const message = 'An organization needs an admin.';
  fakeApi.on('patch', '/api/v1/members/m2', createErrorResponse(409, 'last_admin', message));

  await pressInOrder('Mei Lin', 'Manager', 'Change role');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  fakeApi.on('delete', '/api/v1/members/m2', {});

  await pressInOrder('Mei Lin', 'Remove from organization', 'Remove');

  await waitFor(() => expect(screen.queryByText('Remove Mei Lin?')).toBeNull());
  expect(fakeApi.getRequests('delete', '/api/v1/members/m2')).toHaveLength(1);
});

test('refuses a manager without requesting the members', async () => {
  await renderScreen(MembersScreen, { membership: { role: 'manager' } });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', '/api/v1/members')).toEqual([]);
});

test('revokes an invitation after a confirmation', async () => {
  fakeApi.on('delete', '/api/v1/invitations/i1', {});

  await pressInOrder('Invited · 1', 'Revoke', 'Revoke invitation');

  await waitFor(() => expect(screen.queryByText('Revoke invitation')).toBeNull());
  expect(fakeApi.getRequests('delete', '/api/v1/invitations/i1')).toHaveLength(1);
});
