import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildLaytime, buildLaytimePortCall, HOUR_SECONDS } from '../../../test/laytimeFactories';
import { renderScreen } from '../../../test/renderScreen';
import type { Schema } from '../../core/api/types';
import { LaytimeScreen } from './LaytimeScreen';

async function renderLaytime(overrides: Partial<Schema<'LaytimeResponse'>>) {
  fakeApi.on('get', '/api/v1/bookings/booking-1/laytime', buildLaytime(overrides));
  await renderScreen(LaytimeScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('KW-27-0001');
}

test('shows the demurrage so far, and its time to the minute', async () => {
  await renderLaytime({ demurrageAmount: '14875.00', portCalls: [buildLaytimePortCall(97.5)] });

  expect(screen.getByText('Demurrage so far')).toBeOnTheScreen();
  expect(screen.getByText('$14,875.00')).toBeOnTheScreen();
  expect(screen.getByText('1 d 01 h 30 min')).toBeOnTheScreen();
});

test('explains a partly counted period in port time', async () => {
  const period = {
    startsAt: '2027-01-19T12:00:00Z',
    endsAt: '2027-01-19T16:00:00Z',
    reason: 'weather',
    countedPct: 50,
    countedSeconds: 2 * HOUR_SECONDS,
    isOnDemurrage: false,
  } as const;

  await renderLaytime({ portCalls: [buildLaytimePortCall(2, { periods: [period] })] });

  expect(screen.getByText('Tue 19 Jan, 09:00 to 13:00')).toBeOnTheScreen();
  expect(screen.getByText('50% of 4 h counts')).toBeOnTheScreen();
});

test('names a missing event', async () => {
  const call = buildLaytimePortCall(0, { status: 'incomplete', missingEvents: ['nor_tendered'] });

  await renderLaytime({ portCalls: [call] });

  expect(screen.getByText(/Missing from the Statement of Facts: NOR tendered/)).toBeOnTheScreen();
});

test('says when the booking has no terms', async () => {
  await renderLaytime({ terms: null, portCalls: [] });

  expect(screen.getByText('No laytime terms')).toBeOnTheScreen();
});
