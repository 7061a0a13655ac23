import { screen } from '@testing-library/react-native';

import { buildCargoOrder } from '../../../test/cargoFactories';
import { createPage, fakeApi } from '../../../test/fakeApi';
import { pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { CargoScreen } from './CargoScreen';

const URL = '/api/v1/cargo-orders';

test('opens an order from its card', async () => {
  fakeApi.on('get', URL, createPage([buildCargoOrder()]));
  const { getCurrentRoute } = await renderScreen(CargoScreen);

  await pressText('12,000 t · Bulk · On the Market');

  expect(getCurrentRoute()).toMatchObject({ params: { cargoOrderId: 'order-1' } });
});

test('leads from the empty list to the form', async () => {
  fakeApi.on('get', URL, createPage([]));
  const { getCurrentRoute } = await renderScreen(CargoScreen);

  await pressText('New order');

  expect(getCurrentRoute()?.name).toBe('CargoOrderForm');
});

test('offers a viewer no way to create an order', async () => {
  fakeApi.on('get', URL, createPage([]));
  await renderScreen(CargoScreen, { membership: { role: 'viewer' } });

  await screen.findByText('No cargo orders yet');

  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});
