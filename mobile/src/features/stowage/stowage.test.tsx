import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderElement, renderScreen } from '../../../test/renderScreen';
import { SOYBEANS } from '../../../test/tallyFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import type { Stowage } from './plan';
import { StowageFormScreen } from './StowageFormScreen';
import { stowageSection } from './StowageSection';

const STOWAGE_URL = '/api/v1/voyages/voyage-1/stowage';
const STOWAGE: Stowage = {
  holds: [1, 2].map((number) => ({ id: `hold-${number}`, number, capacityT: 800, stowedT: 0 })),
  bookings: [
    { ...SOYBEANS, stowedT: 700, unstowedT: 300 },
    { ...SOYBEANS, id: 'corn', commodity: 'Corn', quantityT: 200, stowedT: 0, unstowedT: 200 },
  ],
  lines: [{ holdId: 'hold-1', bookingId: 'soy', tonnes: 700 }],
  isCarrier: true,
  allowedActions: ['edit'],
};

async function renderSection(stowage: Stowage) {
  fakeApi.on('get', STOWAGE_URL, stowage);
  await renderElement(<stowageSection.Content voyage={buildVoyage()} header={null} />);
  await screen.findByText('Soybeans 700 t');
}

async function renderForm(start?: 'suggestion') {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', buildVoyage());
  fakeApi.on('get', STOWAGE_URL, STOWAGE);
  fakeApi.on('put', STOWAGE_URL, STOWAGE);
  await renderScreen(StowageFormScreen, { params: { voyageId: 'voyage-1', start } });
  await screen.findByText('Save stowage');
}

test('warns about a booking that is not fully stowed', async () => {
  await renderSection(STOWAGE);
  expect(screen.getByText('300 t of Soybeans is not stowed.')).toBeOnTheScreen();
});

test('does not tell a shipper that a hold is empty', async () => {
  await renderSection({ ...STOWAGE, isCarrier: false, allowedActions: [] });
  expect(screen.getByText('None of your cargo')).toBeOnTheScreen();
  expect(screen.queryByText('Edit stowage')).toBeNull();
});

test('refuses bookings that together exceed a hold', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Corn in hold 1'), '101');
  fireEvent.press(screen.getByText('Save stowage'));

  expect(await screen.findAllByText('Hold 1 takes at most 800 t.')).toHaveLength(2);
  expect(fakeApi.getRequests('put', STOWAGE_URL)).toEqual([]);
});

test('clears the limit error of every field once the hold fits', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Corn in hold 1'), '101');
  fireEvent.press(screen.getByText('Save stowage'));
  await screen.findAllByText('Hold 1 takes at most 800 t.');

  fireEvent.changeText(screen.getByLabelText('Corn in hold 1'), '100');

  await waitFor(() => expect(screen.queryAllByText('Hold 1 takes at most 800 t.')).toHaveLength(0));
});

test('saves only the fields with tonnes', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Soybeans in hold 1'), '0');
  fireEvent.changeText(screen.getByLabelText('Corn in hold 2'), '200');
  fireEvent.press(screen.getByText('Save stowage'));

  const expected = { lines: [{ holdId: 'hold-2', bookingId: 'corn', tonnes: 200 }] };
  await waitFor(() => expect(fakeApi.getRequests('put', STOWAGE_URL)[0]?.body).toEqual(expected));
});

test('replaces the fields with a suggestion, without saving it', async () => {
  const lines = [{ holdId: 'hold-2', bookingId: 'soy', tonnes: 800 }];
  fakeApi.on('get', `${STOWAGE_URL}/suggestion`, { lines });
  await renderForm('suggestion');

  await waitFor(() =>
    expect(screen.getByLabelText('Soybeans in hold 2')).toHaveDisplayValue('800'),
  );
  expect(screen.getByLabelText('Soybeans in hold 1')).toHaveDisplayValue('');
  expect(fakeApi.getRequests('put', STOWAGE_URL)).toEqual([]);
});
