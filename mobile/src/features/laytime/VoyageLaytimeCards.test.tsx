import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildLaytimePortCall } from '../../../test/laytimeFactories';
import { pressText } from '../../../test/renderForm';
import { renderElement } from '../../../test/renderScreen';
import { VoyageLaytimeCards } from './VoyageLaytimeCards';

function renderCards(...usedHoursByBooking: number[]) {
  const bookings = usedHoursByBooking.map((usedHours, index) => ({
    bookingId: `booking-${index}`,
    reference: `KW-${index}`,
    isReversible: false,
    portCalls: [buildLaytimePortCall(usedHours)],
  }));
  fakeApi.on('get', '/api/v1/voyages/voyage-1/laytime', { bookings });
  return renderElement(<VoyageLaytimeCards voyageId="voyage-1" portCall="load" />);
}

test('bookings with the same result share a card that opens either of them', async () => {
  const { getCurrentRoute } = await renderCards(43, 43);

  await pressText('1 d 05 h left');
  await pressText('KW-1');

  expect(getCurrentRoute()).toMatchObject({ name: 'Laytime', params: { bookingId: 'booking-1' } });
});

test('bookings with different results get a card each', async () => {
  await renderCards(43, 75);

  expect(await screen.findByText('3 h on demurrage')).toBeOnTheScreen();
  expect(screen.getByText('1 d 05 h left')).toBeOnTheScreen();
});
