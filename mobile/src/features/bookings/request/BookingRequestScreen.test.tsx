import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBooking } from '../../../../test/bookingFactories';
import { createErrorResponse, createPage, fakeApi } from '../../../../test/fakeApi';
import { buildVessel } from '../../../../test/fleetFactories';
import { ROTTERDAM, SANTOS, SINGAPORE } from '../../../../test/ports';
import { renderScreen } from '../../../../test/renderScreen';
import { BookingRequestScreen } from './BookingRequestScreen';

const ORDERS_URL = '/api/v1/cargo-orders';
const ITINERARY = {
  loadPort: SANTOS.code,
  loadPortDetails: SANTOS,
  dischargePort: ROTTERDAM.code,
  dischargePortDetails: ROTTERDAM,
  laycanStart: '2027-02-03',
  laycanEnd: '2027-02-09',
};
const VESSEL = buildVessel();
const VOYAGE = {
  ...ITINERARY,
  id: 'voyage-1',
  vessel: VESSEL,
  organization: VESSEL.organization,
  distanceNm: 5430,
  capacityT: 8000,
  freeT: 5000,
  ratePerT: '20.00',
  currency: 'USD',
  depositPct: 10,
};
const SOYBEANS = {
  ...ITINERARY,
  id: 'soybeans',
  commodity: 'Soybeans',
  packaging: 'bulk',
  remainingT: 1000,
  targetRate: '19.00',
  currency: 'USD',
};
const COAL = {
  ...SOYBEANS,
  id: 'coal',
  commodity: 'Coal',
  remainingT: 9000,
  loadPort: SINGAPORE.code,
  loadPortDetails: SINGAPORE,
};

function renderRequest(orders = [COAL, SOYBEANS], params: object = { voyageId: 'voyage-1' }) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', VOYAGE);
  fakeApi.on('get', '/api/v1/vessels/vessel-1', VESSEL);
  fakeApi.on('get', ORDERS_URL, createPage(orders));
  fakeApi.on('post', '/api/v1/bookings', buildBooking());
  return renderScreen(BookingRequestScreen, { params });
}

async function sendRequest(quantity?: string) {
  const field = await screen.findByLabelText('Quantity');
  if (quantity) fireEvent.changeText(field, quantity);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

function getSentBody() {
  return fakeApi.getRequests('post', '/api/v1/bookings')[0]?.body;
}

test('sends the best-fitting order with one tap, and opens the booking', async () => {
  const { getCurrentRoute } = await renderRequest();

  await sendRequest();

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Booking' }));
  expect(getSentBody()).toEqual({
    voyageId: 'voyage-1',
    cargoOrderId: 'soybeans',
    quantityT: 1000,
  });
});

test('considers the orders of every page', async () => {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', VOYAGE);
  fakeApi.on('get', ORDERS_URL, ({ query }) =>
    query.cursor ? createPage([SOYBEANS]) : createPage([COAL], 'next'),
  );
  await renderScreen(BookingRequestScreen, { params: { voyageId: 'voyage-1' } });

  expect(await screen.findByText(/^Soybeans · 1,000 t/)).toBeOnTheScreen();
});

test('computes the deposit while the quantity is typed', async () => {
  await renderRequest();

  fireEvent.changeText(await screen.findByLabelText('Quantity'), '750');

  expect(await screen.findByText('$1,500.00')).toBeOnTheScreen();
  expect(screen.getByText('4,250 t left after this booking')).toBeOnTheScreen();
});

test.each([
  ['5001', 'coal', 'Only 5,000 t is free on this vessel.'],
  ['1001', 'soybeans', 'Only 1,000 t of this cargo order is left to book.'],
])('refuses %s t of %s', async (quantity, cargoOrderId, expectedMessage) => {
  await renderRequest(undefined, { voyageId: 'voyage-1', cargoOrderId });

  await sendRequest(quantity);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentBody()).toBeUndefined();
});

test('choosing another order updates the quantity and warns about its ports', async () => {
  await renderRequest();

  fireEvent.press(await screen.findByLabelText('Cargo order'));
  fireEvent.press(await screen.findByText(/^Coal · 9,000 t/));

  expect(await screen.findByText(/It ships from Singapore to Rotterdam/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5,000');
});

test('proposes a rate for a vessel', async () => {
  await renderRequest([SOYBEANS], { vesselId: 'vessel-1' });

  fireEvent.changeText(await screen.findByLabelText('Your rate'), '18.5');
  await sendRequest();

  await waitFor(() => expect(getSentBody()).toMatchObject({ vesselId: 'vessel-1', rate: '18.50' }));
});

test('shows no price until a rate is proposed', async () => {
  await renderRequest([{ ...SOYBEANS, targetRate: null }], { vesselId: 'vessel-1' });

  await screen.findByLabelText('Your rate');

  expect(screen.queryByText(/Deposit due/)).toBeNull();
});

test('prefers the order that loads where the vessel is open', async () => {
  const window = {
    id: 'window-1',
    fromDate: '2027-02-01',
    toDate: '2027-02-15',
    openPort: SANTOS.code,
    openPortDetails: SANTOS,
  };
  fakeApi.on('get', '/api/v1/vessels/vessel-1', buildVessel({ availability: [window] }));
  fakeApi.on('get', ORDERS_URL, createPage([COAL, SOYBEANS]));
  await renderScreen(BookingRequestScreen, { params: { vesselId: 'vessel-1' } });

  expect(await screen.findByText(/^Soybeans · 1,000 t/)).toBeOnTheScreen();
});

test('shows a conflict from the server', async () => {
  await renderRequest();
  const message = 'This voyage no longer takes bookings.';
  fakeApi.on('post', '/api/v1/bookings', createErrorResponse(409, 'voyage_unavailable', message));

  await sendRequest();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offers to create a cargo order when there is none', async () => {
  const { getCurrentRoute } = await renderRequest([]);

  fireEvent.press(await screen.findByRole('button', { name: 'New cargo order' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'CargoOrderForm',
    params: { voyageId: 'voyage-1' },
  });
});

test('selects an order that was created from here', async () => {
  const { queryClient } = await renderRequest([SOYBEANS]);
  fireEvent.press(await screen.findByRole('button', { name: 'New cargo order' }));

  fakeApi.on('get', ORDERS_URL, createPage([COAL, SOYBEANS]));
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/^Coal · 9,000 t/, { includeHiddenElements: true })).toBeTruthy();
});

test('denies a viewer the form', async () => {
  await renderScreen(BookingRequestScreen, {
    params: { voyageId: 'voyage-1' },
    membership: { role: 'viewer' },
  });

  expect(screen.getByText('Request booking')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});
