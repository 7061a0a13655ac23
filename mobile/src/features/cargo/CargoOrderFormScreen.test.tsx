import { screen, waitFor } from '@testing-library/react-native';

import { buildCargoOrder } from '../../../test/cargoFactories';
import { fakeApi } from '../../../test/fakeApi';
import { fillField, pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { buildVoyage } from '../../../test/voyageFactories';
import { CargoOrderFormScreen } from './CargoOrderFormScreen';

const LIST_URL = '/api/v1/cargo-orders';
const URL = `${LIST_URL}/order-1`;

test('opens a private order with the itinerary of a voyage, then goes back', async () => {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', buildVoyage());
  fakeApi.on('post', LIST_URL, buildCargoOrder({ status: 'draft' }));
  fakeApi.on('post', `${URL}/open`, buildCargoOrder());
  const params = { voyageId: 'voyage-1' };
  const { getCurrentRoute } = await renderScreen(CargoOrderFormScreen, { params });
  await pressText('Bags');
  await fillField('Commodity', 'Rice');
  await fillField('Quantity', '1 200');

  await pressText('Continue to booking');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(fakeApi.getRequests('post', LIST_URL)[0]?.body).toMatchObject({
    commodity: 'Rice',
    quantityT: 1200,
    packaging: 'bags',
    loadPort: 'BRSSZ',
    laycanEnd: '2099-02-09',
    targetRate: null,
    visibility: 'private',
  });
});

test('saves a duplicate as a new draft', async () => {
  fakeApi.on('get', URL, buildCargoOrder());
  fakeApi.on('post', LIST_URL, buildCargoOrder({ id: 'copy', status: 'draft' }));
  const params = { duplicateOfId: 'order-1' };
  const { getCurrentRoute } = await renderScreen(CargoOrderFormScreen, { params });

  await pressText('Save draft');

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ cargoOrderId: 'copy' }));
});

test('clears the target rate of an order', async () => {
  fakeApi.on('get', URL, buildCargoOrder());
  fakeApi.on('patch', URL, buildCargoOrder({ targetRate: null }));
  await renderScreen(CargoOrderFormScreen, { params: { cargoOrderId: 'order-1' } });
  await screen.findByText('Save changes');
  await fillField('Target rate', '');

  await pressText('Save changes');

  expect(fakeApi.getRequests('patch', URL)[0]?.body).toMatchObject({ targetRate: null });
});

test('sends nothing while required fields are empty', async () => {
  await renderScreen(CargoOrderFormScreen);

  await pressText('Post order');

  expect(await screen.findAllByText(/Choose a date/)).toHaveLength(2);
  expect(fakeApi.getRequests('post', LIST_URL)).toHaveLength(0);
});
