import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../../../test/bookingFactories';
import { createErrorResponse, createPage, fakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { serveVoyageAtSea } from '../../../../test/trackingFactories';
import type { Booking } from '../queries';
import { BookingScreen } from './BookingScreen';

const URL = '/api/v1/bookings/booking-1';
const HOUR_MS = 3_600_000;

const INCOMING_REQUEST: Partial<Booking> = {
  role: 'carrier',
  allowedActions: ['confirm', 'reject'],
};
const PAID: Partial<Booking> = { status: 'deposit_paid', depositPaidAt: '2027-01-10T12:00:00Z' };

function buildPayable(hoursLeft = 41.5): Partial<Booking> {
  return {
    status: 'confirmed',
    allowedActions: ['pay_deposit', 'cancel'],
    depositDueAt: new Date(Date.now() + hoursLeft * HOUR_MS).toISOString(),
  };
}

async function renderBooking(overrides: Partial<Booking>, balance = '3000.00') {
  fakeApi.on('get', URL, buildBooking(overrides));
  fakeApi.on('get', '/api/v1/wallets', createPage([{ currency: 'USD', balance, held: '0.00' }]));
  const result = await renderScreen(BookingScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('KW-27-0142');
  return result;
}

function replyToAction(action: string, overrides: Partial<Booking>) {
  fakeApi.on('post', `${URL}/${action}`, () => {
    fakeApi.on('get', URL, buildBooking(overrides));
    return buildBooking(overrides);
  });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('counts down to the deposit deadline', async () => {
  await renderBooking(buildPayable());

  expect(screen.getByText(/41 hours left to pay the deposit/)).toBeOnTheScreen();
});

test('says when the deadline has passed', async () => {
  await renderBooking({ ...buildPayable(-1), allowedActions: ['cancel'] });

  expect(screen.getByText('The time to pay the deposit has run out.')).toBeOnTheScreen();
});

test('the carrier opens the cargo order of a request', async () => {
  const { getCurrentRoute } = await renderBooking(INCOMING_REQUEST);

  fireEvent.press(screen.getByText('Cargo order'));

  expect(getCurrentRoute()).toMatchObject({ name: 'CargoOrder' });
});

test('the carrier opens the profile of the shipper', async () => {
  const { getCurrentRoute } = await renderBooking(INCOMING_REQUEST);
  const { shipper } = buildBooking();

  fireEvent.press(screen.getByText(shipper.name));

  expect(getCurrentRoute()).toMatchObject({
    name: 'OrganizationProfile',
    params: { organizationId: shipper.id },
  });
});

test('pays the deposit with an idempotency key', async () => {
  await renderBooking(buildPayable());
  replyToAction('pay-deposit', PAID);

  await pressButton('Pay $2,000.00');
  await pressButton('Pay from wallet');

  expect(await screen.findByText('Deposit paid (10%)')).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('post', `${URL}/pay-deposit`);
  expect(request?.headers['Idempotency-Key']).toBeTruthy();
});

test('offers a top-up of exactly the shortfall', async () => {
  const { getCurrentRoute } = await renderBooking(buildPayable(), '1249.90');

  await pressButton('Pay $2,000.00');
  await pressButton('Top up $750.10');

  expect(getCurrentRoute()).toMatchObject({
    name: 'TopUp',
    params: { currency: 'USD', amount: '750.10', bookingId: 'booking-1' },
  });
});

test('shows the message of a failed confirmation', async () => {
  await renderBooking(INCOMING_REQUEST);
  const conflict = createErrorResponse(409, 'capacity_changed', 'Capacity changed');
  fakeApi.on('post', `${URL}/confirm`, conflict);

  await pressButton('Confirm');
  await pressButton('Confirm booking');

  expect(await screen.findByText('Capacity changed')).toBeOnTheScreen();
});

test('rejects with a reason', async () => {
  await renderBooking(INCOMING_REQUEST);
  replyToAction('reject', {
    status: 'rejected',
    endReason: 'rejected_by_carrier',
    allowedActions: [],
  });

  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'Holds not clean');
  await pressButton('Reject request');

  expect(await screen.findByText(/Heron Bulk Lines rejected this request/)).toBeOnTheScreen();
  const [request] = fakeApi.getRequests('post', `${URL}/reject`);
  expect(request?.body).toEqual({ reason: 'Holds not clean' });
});

test('states the refund before cancelling a paid booking', async () => {
  await renderBooking(PAID);

  await pressButton('Cancel booking');

  expect(await screen.findByText('Refund to the shipper')).toBeOnTheScreen();
});

test('shows a proposed cancellation with both answers', async () => {
  serveVoyageAtSea();
  await renderBooking({
    ...PAID,
    status: 'active',
    cancellationProposedBy: 'carrier',
    allowedActions: ['agree_cancellation', 'decline_cancellation'],
  });

  expect(screen.getByText(/Heron Bulk Lines proposed to cancel/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Agree to cancel' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeEnabled();
});

test('has no action button when no action is allowed', async () => {
  await renderBooking({ ...buildPayable(), allowedActions: [] });

  expect(screen.queryByRole('button', { name: /^(Pay|Cancel)/ })).toBeNull();
});

test('says that actions need a connection while offline', async () => {
  await renderBooking(INCOMING_REQUEST);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Bookings and payments need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
