import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createDeferredReply, fakeApi } from '../../../test/fakeApi';
import { buildHome, buildHomeAction } from '../../../test/homeFactories';
import { ROTTERDAM, SANTOS } from '../../../test/ports';
import { renderScreen, type RenderOptions } from '../../../test/renderScreen';
import { buildTracking } from '../../../test/trackingFactories';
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

async function renderHome(overrides: Partial<Home>, membership?: RenderOptions['membership']) {
  fakeApi.on('get', '/api/v1/home', buildHome(overrides));
  const rendered = await renderScreen(HomeScreen, { membership });
  await screen.findByText('Wallet balance');
  return rendered;
}

test('shows the counts and the balance from one request', async () => {
  await renderHome({ openBookingCount: 3, activeVoyageCount: 1, balance: '124600.00' });

  expect(screen.getByRole('button', { name: 'Open bookings' })).toHaveTextContent(/^3/);
  expect(screen.getByText('Active voyage')).toBeOnTheScreen();
  expect(screen.getByText('$124,600.00')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', '/api/v1/home')).toHaveLength(1);
});

test('shows the live voyage and its ETA before its track has loaded', async () => {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tracking', () => new Promise(() => undefined));
  const { getCurrentRoute } = await renderHome({ voyages: [VOYAGE] });

  expect(screen.getByText(/19 Jan, 14:00/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Santos → Rotterdam'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-1' } });
});

test('refreshes the track without waiting for the Home response', async () => {
  const trackingUrl = '/api/v1/voyages/voyage-1/tracking';
  fakeApi.on('get', trackingUrl, buildTracking());
  await renderHome({ voyages: [VOYAGE] });
  await screen.findByText(/12.4 kn/);
  fakeApi.on('get', '/api/v1/home', createDeferredReply().reply);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(fakeApi.getRequests('get', trackingUrl)).toHaveLength(2));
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

test('does not keep the first steps for an invitation alone', async () => {
  await renderHome({ hasTeammate: false });

  expect(screen.queryByText('First steps')).toBeNull();
});

test('asks nothing of a viewer', async () => {
  await renderHome({ hasCargoOrder: false }, { role: 'viewer' });

  expect(screen.queryByText(/First steps|Needs your action/)).toBeNull();
});
