import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { buildStatement } from '../../../../test/settlementFactories';
import { AmendmentScreen } from './AmendmentScreen';

const URL = '/api/v1/bookings/booking-1/freight-statement';
const RECALCULATED = { loadedT: 990, demurrageAmount: '0.00', despatchAmount: '250.00' };

async function renderForm() {
  fakeApi.on('get', URL, buildStatement({ role: 'carrier', allowedActions: ['reissue'] }));
  fakeApi.on('get', `${URL}/recalculation`, RECALCULATED);
  await renderScreen(AmendmentScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('KW-27-0142');
}

test('previews the new total', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Demurrage'), '1,000');

  expect(await screen.findByText('$19,000.00')).toBeOnTheScreen();
});

test('reissues with the recalculated figures and keeps the typed remark', async () => {
  await renderForm();
  fakeApi.on('post', `${URL}/reissue`, buildStatement({ role: 'carrier' }));
  fireEvent.changeText(screen.getByLabelText('Remark for the shipper'), 'Rain deducted');

  fireEvent.press(screen.getByRole('button', { name: 'Recalculate from tally and SOF' }));
  await screen.findByText('$17,550.00');
  fireEvent.press(screen.getByRole('button', { name: 'Reissue statement' }));

  await screen.findByText('Statement reissued');
  expect(fakeApi.getRequests('post', `${URL}/reissue`).map(({ body }) => body)).toEqual([
    { ...RECALCULATED, remark: 'Rain deducted', revision: 1 },
  ]);
});

test('offers to count laytime on typed tonnes', async () => {
  await renderForm();

  fireEvent.changeText(screen.getByLabelText('Loaded quantity'), '990');
  fireEvent.press(await screen.findByRole('button', { name: 'Count laytime on 990 t' }));

  expect(await screen.findByText('$17,550.00')).toBeOnTheScreen();
});
