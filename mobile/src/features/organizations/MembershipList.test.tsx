import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderElement } from '../../../test/renderScreen';
import { buildMembership, buildSession } from '../../../test/sessionFactories';
import { MembershipList } from './MembershipList';

test('shows the unread count of the other organizations only', async () => {
  fakeApi.on('get', '/api/v1/notifications/unread-counts', {
    countsByOrgId: { 'org-1': 4, 'org-2': 2 },
  });
  const memberships = [buildMembership(), buildMembership({ id: 'org-2', name: 'Heron' })];

  await renderElement(<MembershipList onSelect={jest.fn()} />, {
    session: buildSession({ memberships }),
  });

  expect(await screen.findByRole('button', { name: '2 new' })).toHaveTextContent(/Heron/);
  expect(screen.queryByText('4 new')).toBeNull();
});
