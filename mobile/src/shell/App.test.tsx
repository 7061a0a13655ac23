import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, NETWORK_FAILURE } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { buildMembership, buildSession, buildUser } from '../../test/sessionFactories';

// The shell is tested with stand-in features, so that it does not depend on their requests.
jest.mock('./features', () => {
  const EmptyScreen = () => null;
  return {
    features: [
      {
        tabs: { Home: EmptyScreen, CargoTab: EmptyScreen, FleetTab: EmptyScreen },
        screens: { Fleet: EmptyScreen, Cargo: EmptyScreen, Members: EmptyScreen },
      },
    ],
  };
});

beforeEach(() => {
  fakeApi.on('get', '/api/v1/notifications/unread-counts', { countsByOrgId: {} });
});

async function openDrawer() {
  fireEvent.press(await screen.findByRole('button', { name: /switch organization/ }));
  await screen.findByText('Organizations');
}

test.each([
  ['a signed-out user', null, 'Sign in'],
  [
    'a user with no name',
    buildSession({ user: buildUser({ displayName: '' }) }),
    'Welcome to Keelway',
  ],
  ['a user with no organization', buildSession({ memberships: [] }), 'Your organization'],
])('%s starts at the next onboarding step', async (_name, session, expectedHeading) => {
  await renderApp({ session });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('opens the stored organization when the API is unreachable', async () => {
  fakeApi.on('get', '/api/v1/me', NETWORK_FAILURE);

  await renderApp();

  expect(await screen.findByText('Granaria Trading')).toBeOnTheScreen();
});

test('switching from a shipper to an owner replaces the Cargo tab with Fleet', async () => {
  const owner = buildMembership({
    id: 'org-2',
    name: 'Heron Bulk Lines',
    type: 'owner',
    role: 'manager',
  });
  await renderApp({ session: buildSession({ memberships: [buildMembership(), owner] }) });
  expect(await screen.findByText('Cargo')).toBeOnTheScreen();

  await openDrawer();
  fireEvent.press(screen.getByText('Owner · Manager'));

  expect(
    await screen.findByRole('button', { name: 'Heron Bulk Lines, switch organization' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fleet')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['manager', 0],
] as const)('the drawer of role %s has %d Members entries', async (role, expectedCount) => {
  await renderApp({ membership: { role } });

  await openDrawer();

  expect(screen.queryAllByText('Members')).toHaveLength(expectedCount);
});
