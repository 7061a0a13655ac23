import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../../test/bookingFactories';
import { createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderElement, renderScreen } from '../../../test/renderScreen';
import { BookingsScreen } from './BookingsScreen';
import { BookingsSection } from './BookingsSection';

const URL = '/api/v1/bookings';

test('opens a booking', async () => {
  fakeApi.on('get', URL, createPage([buildBooking()]));
  const { getCurrentRoute } = await renderScreen(BookingsScreen);

  fireEvent.press(await screen.findByText('Soybeans'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { bookingId: 'booking-1' } });
});

test('shows a carrier the shipper and that an answer is due', async () => {
  const booking = buildBooking({ role: 'carrier', allowedActions: ['confirm', 'reject'] });
  fakeApi.on('get', URL, createPage([booking]));
  await renderScreen(BookingsScreen);

  expect(await screen.findByText('Granaria Trading')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for your answer')).toBeOnTheScreen();
});

test('loads the selected group', async () => {
  fakeApi.on('get', URL, ({ query }) =>
    createPage(query.group === 'past' ? [buildBooking({ status: 'completed' })] : []),
  );
  await renderScreen(BookingsScreen);

  fireEvent.press(screen.getByText('Past'));

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test.each([
  ['admin', 1],
  ['viewer', 0],
] as const)('the empty list gives the role %s %i create buttons', async (role, expectedCount) => {
  fakeApi.on('get', URL, createPage([]));
  await renderScreen(BookingsScreen, { membership: { role } });

  await screen.findByText('No open bookings');

  expect(screen.queryAllByRole('button', { name: 'Book a vessel' })).toHaveLength(expectedCount);
});

test('shows a failure as an error, not as an empty list', async () => {
  fakeApi.on('get', URL, NETWORK_FAILURE);
  await renderScreen(BookingsScreen);

  expect(await screen.findAllByText('Retry')).not.toHaveLength(0);
  expect(screen.queryByText('No open bookings')).toBeNull();
});

test('the section lists the bookings of one voyage', async () => {
  fakeApi.on('get', URL, createPage([buildBooking()]));
  await renderElement(<BookingsSection voyageId="voyage-1" />);

  expect(await screen.findByText('KW-27-0142')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', URL)[0]?.query).toMatchObject({ voyageId: 'voyage-1' });
});
