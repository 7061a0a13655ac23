import { screen, waitFor } from '@testing-library/react-native';

import { buildBooking } from '../../../test/bookingFactories';
import { buildCargoOrder } from '../../../test/cargoFactories';
import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { openActionMenu } from '../../../test/openActionMenu';
import { pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { serveVoyageAtSea } from '../../../test/trackingFactories';
import { CargoOrderScreen } from './CargoOrderScreen';
import type { CargoOrder } from './queries';

const URL = '/api/v1/cargo-orders/order-1';

function renderOrder(overrides?: Partial<CargoOrder>) {
  fakeApi.on('get', URL, buildCargoOrder(overrides));
  fakeApi.on('get', `${URL}/matches`, { items: [] });
  fakeApi.setDefault('get', '/api/v1/bookings', createPage([]));
  fakeApi.on('get', '/api/v1/organizations/org-1/profile', { completedVoyageCount: 3 });
  return renderScreen(CargoOrderScreen, { params: { cargoOrderId: 'order-1' } });
}

test('shows booked and remaining tonnes', async () => {
  await renderOrder({ bookedT: 9000, remainingT: 3000 });

  expect(await screen.findByText('9,000 t booked')).toBeOnTheScreen();
  expect(screen.getByText('3,000 t left')).toBeOnTheScreen();
});

test('leads to the voyage that carries the cargo', async () => {
  const booking = buildBooking({
    status: 'active',
    voyageId: 'voyage-7',
    vesselName: 'Selat Dawn',
  });
  fakeApi.on('get', '/api/v1/bookings', createPage([booking]));
  serveVoyageAtSea('voyage-7');
  const { getCurrentRoute } = await renderOrder({ status: 'in_transit', isOnMarket: false });

  await pressText('2,520 nm to go');

  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-7' } });
});

test('leads to a booked voyage that has not sailed', async () => {
  const booking = buildBooking({ status: 'confirmed', voyageId: 'voyage-7' });
  fakeApi.on('get', '/api/v1/bookings', createPage([booking]));
  const { getCurrentRoute } = await renderOrder({ status: 'booked', isOnMarket: false });

  await pressText('Follow Baltic Heron');

  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-7' } });
});

test('lets a Market visitor offer a vessel', async () => {
  const { getCurrentRoute } = await renderOrder({ isOwn: false, allowedActions: ['offer_vessel'] });

  await pressText('Offer a vessel');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EnquiryForm',
    params: { cargoOrderId: 'order-1' },
  });
  expect(fakeApi.getRequests('get', '/api/v1/bookings')).toHaveLength(0);
});

test('takes the order off the Market', async () => {
  const closed = buildCargoOrder({ visibility: 'private', isOnMarket: false });
  await renderOrder();
  await openActionMenu();
  fakeApi.on('post', `${URL}/close`, closed);
  fakeApi.on('get', URL, closed);

  await pressText('Take off the Market');

  expect(await screen.findByText('Off the Market')).toBeOnTheScreen();
});

test('opens the form of the reposted remainder', async () => {
  fakeApi.on('post', `${URL}/repost`, buildCargoOrder({ id: 'remainder', status: 'draft' }));
  const { getCurrentRoute } = await renderOrder({
    status: 'in_transit',
    isOnMarket: false,
    remainingT: 3000,
    allowedActions: ['duplicate', 'repost'],
  });

  await pressText('Repost 3,000 t');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'CargoOrderForm',
      params: { cargoOrderId: 'remainder' },
    }),
  );
});

test('shows why a cancellation failed', async () => {
  fakeApi.on('post', `${URL}/cancel`, createErrorResponse(409, 'status_changed', 'It has sailed.'));
  await renderOrder();
  await openActionMenu();
  await pressText('Cancel order');
  await screen.findByText('Cancel this order?');

  await pressText('Cancel order');

  expect(await screen.findByText('It has sailed.')).toBeOnTheScreen();
});
