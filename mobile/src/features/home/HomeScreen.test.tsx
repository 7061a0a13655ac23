import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildBooking } from '../../../test/bookingFactories';
import { createMemoryStorage } from '../../../test/fakeAdapters';
import { createDeferredReply, createPage, fakeApi } from '../../../test/fakeApi';
import { buildHome, buildHomeAction } from '../../../test/homeFactories';
import { ROTTERDAM, SANTOS } from '../../../test/ports';
import { renderElement, renderScreen, type RenderOptions } from '../../../test/renderScreen';
import { buildMembership, buildSession } from '../../../test/sessionFactories';
import { buildTracking } from '../../../test/trackingFactories';
import { useReadCache } from '../offline/useReadCache';
import { HomeScreen } from './HomeScreen';
import type { Home, HomeVoyage } from './queries';

const VOYAGE: HomeVoyage = {
  id: 'voyage-1',
  status: 'in_progress',
  isOwn: false,
  vesselName: 'Selat Dawn',
  loadPortDetails: SANTOS,
  dischargePortDetails: ROTTERDAM,
  laycanStart: '2027-01-01',
  laycanEnd: '2027-01-05',
  positionReportedAt: null,
  etaAt: '2027-01-19T13:00:00Z',
};

const HOME_URL = '/api/v1/home';
const TRACKING_URL = '/api/v1/voyages/voyage-1/tracking';
const LIVE_HOME = buildHome({ voyages: [VOYAGE], activeVoyageCount: 1, balance: '500.00' });

function CachedHomeScreen() {
  return useReadCache(true) && <HomeScreen />;
}

/** Opens Home once, and restarts the app with no request answered. */
async function restartWithCachedHome() {
  const adapters = { storage: createMemoryStorage() };
  fakeApi.on('get', HOME_URL, LIVE_HOME);
  fakeApi.on('get', '/api/v1/home/tracking', { tracking: buildTracking() });
  await renderElement(<CachedHomeScreen />, { adapters });
  await screen.findByText(/12.4 kn/);
  screen.unmount();

  fakeApi.reset();
  fakeApi.on('get', HOME_URL, createDeferredReply().reply);
  fakeApi.on('get', TRACKING_URL, createDeferredReply().reply);
  await renderElement(<CachedHomeScreen />, { adapters });
}

async function renderHome(overrides: Partial<Home>, membership?: RenderOptions['membership']) {
  fakeApi.on('get', HOME_URL, buildHome(overrides));
  const rendered = await renderScreen(HomeScreen, { membership });
  await screen.findByText('Wallet balance');
  return rendered;
}

test('shows the counts and the balance from one request', async () => {
  await renderHome({ openBookingCount: 3, activeVoyageCount: 1, balance: '124600.00' });

  expect(screen.getByRole('button', { name: 'Open bookings' })).toHaveTextContent(/^3/);
  expect(screen.getByText('Active voyage')).toBeOnTheScreen();
  expect(screen.getByText('$124,600.00')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', HOME_URL)).toHaveLength(1);
});

test('shows the live voyage and its ETA before its track has loaded', async () => {
  fakeApi.on('get', TRACKING_URL, createDeferredReply().reply);
  const { getCurrentRoute } = await renderHome({ voyages: [VOYAGE] });

  expect(screen.getByText(/19 Jan, 14:00/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Santos → Rotterdam'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-1' } });
});

test('refreshes the track without waiting for the Home response', async () => {
  fakeApi.on('get', TRACKING_URL, buildTracking());
  await renderHome({ voyages: [VOYAGE] });
  await screen.findByText(/12.4 kn/);
  fakeApi.on('get', HOME_URL, createDeferredReply().reply);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(fakeApi.getRequests('get', TRACKING_URL)).toHaveLength(2));
});

test('draws the figures and the live voyage from the cache before any response', async () => {
  await restartWithCachedHome();

  expect(screen.getByText('$500.00')).toBeOnTheScreen();
  expect(screen.getByText(/12.4 kn/)).toBeOnTheScreen();
});

test('refreshes a cached Home in one round trip', async () => {
  await restartWithCachedHome();

  expect(fakeApi.getRequests('get', HOME_URL)).toHaveLength(1);
  expect(fakeApi.getRequests('get', TRACKING_URL)).toHaveLength(1);
  expect(fakeApi.getRequests('get', '/api/v1/home/tracking')).toEqual([]);
});

test('loads an uncached Home and its track in one round trip', async () => {
  const [home, tracking] = [createDeferredReply(), createDeferredReply()];
  fakeApi.on('get', HOME_URL, home.reply);
  fakeApi.on('get', '/api/v1/home/tracking', tracking.reply);
  await renderScreen(HomeScreen);
  expect(fakeApi.getRequests('get', '/api/v1/home/tracking')).toHaveLength(1);

  home.resolve(LIVE_HOME);
  await screen.findByText('$500.00');
  tracking.resolve({ tracking: buildTracking() });

  expect(await screen.findByText(/12.4 kn/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', TRACKING_URL)).toEqual([]);
});

test('opens the tally of an operator’s voyage', async () => {
  for (const suffix of ['', '/sof', '/tally']) {
    fakeApi.on('get', `/api/v1/voyages/voyage-1${suffix}`, createDeferredReply().reply);
  }
  const voyages: HomeVoyage[] = [{ ...VOYAGE, status: 'published', isOwn: true }];
  const { getCurrentRoute } = await renderHome({ voyages }, { role: 'operator' });

  fireEvent.press(screen.getByRole('button', { name: 'Tally' }));

  expect(getCurrentRoute()).toMatchObject({ params: { voyageId: 'voyage-1', section: 'tally' } });
});

test('switches to another organization that has unread notifications', async () => {
  fakeApi.on('get', '/api/v1/notifications/unread-counts', { countsByOrgId: { 'org-2': 2 } });
  const memberships = [buildMembership(), buildMembership({ id: 'org-2', name: 'Heron' })];
  const { sessionStore } = await renderScreen(HomeScreen, {
    session: buildSession({ memberships }),
  });

  fireEvent.press(await screen.findByText('2 new'));

  await waitFor(() => expect(sessionStore.getState().session?.organizationId).toBe('org-2'));
});

test('shows the next shipment when none is at sea', async () => {
  await renderHome({ voyages: [{ ...VOYAGE, status: 'published' }] });

  expect(screen.getByText('Next shipment')).toBeOnTheScreen();
});

test.each([
  ['shipper', 'Find a ship'],
  ['owner', 'Find cargo'],
] as const)('links to the Market without voyages: %s', async (type, label) => {
  await renderHome({}, { type });

  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
});

test.each([
  ['confirm_booking', /Confirm request · 12,000/, 'Booking', 'bookingId'],
  ['answer_enquiry', /Answer enquiry/, 'Enquiry', 'enquiryId'],
  ['answer_quote', /New quote/, 'Enquiry', 'enquiryId'],
  ['review_statement', /Review freight statement/, 'FreightStatement', 'bookingId'],
  ['report_position', /Report position/, 'PositionForm', 'voyageId'],
] as const)('opens the record of %s', async (kind, title, name, parameterName) => {
  const { getCurrentRoute } = await renderHome({ actions: [buildHomeAction({ kind })] });

  fireEvent.press(screen.getByText(title));

  expect(getCurrentRoute()).toMatchObject({ name, params: { [parameterName]: 'record-1' } });
});

test('shows the amount and the time left of a deposit', async () => {
  const dueAt = new Date(Date.now() + 41.5 * 3_600_000).toISOString();
  await renderHome({ actions: [buildHomeAction({ kind: 'pay_deposit', dueAt })] });

  expect(screen.getByText('Pay deposit · $37,800.00')).toBeOnTheScreen();
  expect(screen.getByText('Baltic Heron · 41 hours left')).toBeOnTheScreen();
});

test('expands a long list of actions', async () => {
  await renderHome({ actions: [...'abcde'].map((recordId) => buildHomeAction({ recordId })) });
  expect(screen.getAllByText(/Confirm request/)).toHaveLength(3);

  fireEvent.press(screen.getByText('See all 5'));

  expect(screen.getAllByText(/Confirm request/)).toHaveLength(5);
});

test('lists the first steps of a new owner', async () => {
  const { getCurrentRoute } = await renderHome(
    { hasVessel: false, hasTeammate: false },
    { type: 'owner', verificationStatus: 'pending' },
  );
  expect(screen.getByText('Your details are being reviewed')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Add a vessel'));

  expect(getCurrentRoute()).toMatchObject({ name: 'VesselForm' });
});

test('prompts a verified owner with a vessel to publish a voyage', async () => {
  const { getCurrentRoute } = await renderHome({ hasVoyage: false }, { type: 'owner' });

  fireEvent.press(screen.getByText('Publish a voyage'));

  expect(getCurrentRoute()).toMatchObject({ name: 'VoyageForm' });
});

test.each([
  ['a voyage', { hasVoyage: true }, 'verified'],
  ['no vessel', { hasVoyage: false, hasVessel: false }, 'verified'],
  ['no verification', { hasVoyage: false }, 'pending'],
] as const)('does not prompt an owner with %s to publish', async (_, home, verificationStatus) => {
  await renderHome(home, { type: 'owner', verificationStatus });

  expect(screen.queryByText('Publish a voyage')).toBeNull();
});

test('does not keep the first steps for an invitation alone', async () => {
  await renderHome({ hasTeammate: false });

  expect(screen.queryByText('First steps')).toBeNull();
});

test('shows a viewer the open bookings instead of actions', async () => {
  fakeApi.on('get', '/api/v1/bookings', createPage([buildBooking()]));

  await renderHome({ hasCargoOrder: false }, { role: 'viewer' });

  expect(await screen.findByText(/^KW-/)).toBeOnTheScreen();
  expect(screen.queryByText(/First steps|Needs your action/)).toBeNull();
});

test('lists a waiting action above the first steps', async () => {
  await renderHome({ actions: [buildHomeAction()] }, { verificationStatus: 'unverified' });

  const [firstHeading] = screen.getAllByText(/^(Needs your action|First steps)$/);

  expect(firstHeading).toHaveTextContent('Needs your action');
});
