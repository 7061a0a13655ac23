import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPage, fakeApi } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { buildMembership, buildUser } from '../../test/sessionFactories';
import { useLinkedInvitation } from '../navigation/linkedInvitation';

jest.mock('./features', () => {
  const { RecordLinkScreen } = require('../features/notifications/RecordLinkScreen');
  const { Screen, ScreenHeader, Text } = require('../ui');
  const Home = () => <Text>Home screen</Text>;
  const Booking = ({ route }) => (
    <Screen header={<ScreenHeader title={route.params.bookingId} />} />
  );
  return { features: [{ tabs: { Home }, screens: { Booking, RecordLink: RecordLinkScreen } }] };
});

const INVITATION_URLS = [
  'keelway://join?inviteCode=ABCD1234',
  'https://api.keelway.example/join/ABCD1234',
];
const LINKS = [
  ['keelway://bookings/booking-1', 'booking-1'],
  ['https://api.keelway.example/open/booking/booking-1?orgId=org-1', 'booking-1'],
  ...INVITATION_URLS.map((url) => [url, 'Your organization']),
];

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  useLinkedInvitation.setState({ inviteCode: undefined });
  fakeApi.on('get', '/api/v1/notifications/unread-counts', { countsByOrgId: {} });
});

async function openLink(start: string, url: string, options = {}) {
  if (start === 'cold') jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const context = await renderApp(options);
  if (start === 'warm') {
    await act(async () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }));
  }
  return context;
}

async function signIn({ sessionStore }, memberships = [buildMembership()]) {
  await screen.findByRole('heading', { name: 'Sign in' });
  fakeApi.on('get', '/api/v1/me', buildUser());
  fakeApi.on('get', '/api/v1/me/memberships', createPage(memberships));
  await act(() => sessionStore.getState().actions.signIn('token'));
}

async function expectScreenAboveHome(heading: string) {
  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
}

describe.each(['cold', 'warm'])('on a %s start', (start) => {
  test.each(LINKS)('%s opens above Home', async (url, heading) => {
    await openLink(start, url);

    await expectScreenAboveHome(heading);
  });

  test.each(LINKS)('%s opens above Home after sign-in', async (url, heading) => {
    await signIn(await openLink(start, url, { session: null }));

    await expectScreenAboveHome(heading);
  });

  test.each(INVITATION_URLS)(
    '%s fills in its code for a user with no organization',
    async (url) => {
      await signIn(await openLink(start, url, { session: null }), []);

      expect(await screen.findByDisplayValue('ABCD1234')).toBeOnTheScreen();
    },
  );
});
