import type { Page } from '@playwright/test';

import type { Member } from './support/actors';
import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';
import { fundWallet, payByCard } from './support/wallet';

/** Creates a confirmed booking whose deposit of 2,000.00 is 1,500.00 more than the balance. */
async function createUnderfundedBooking() {
  const { shipper, carrier, booking } = await createBooking('confirmed');
  await fundWallet(shipper, '500.00');
  return { shipper, carrier, bookingId: booking.id };
}

async function acceptTopUpOffer(page: Page) {
  await page.getByRole('button', { name: 'Pay $2,000.00' }).click();
  await page.getByRole('button', { name: 'Top up $1,500.00' }).click();
}

async function fetchOutcome({ api }: Member, bookingId: string) {
  const { status } = await api.get('/api/v1/bookings/{booking_id}', {
    path: { booking_id: bookingId },
  });
  const { items } = await api.get('/api/v1/wallets');
  return { status, balance: items[0]?.balance, held: items[0]?.held };
}

test('a card payment of the shortfall pays the deposit', async ({ openApp }) => {
  const { shipper, bookingId } = await createUnderfundedBooking();
  const page = await openApp(shipper, `/bookings/${bookingId}`);

  await acceptTopUpOffer(page);
  await payByCard(page, 'succeeded');

  await expect(page.getByText('Deposit paid. It’s held')).toBeVisible();
  expect(await fetchOutcome(shipper, bookingId)).toEqual({
    status: 'deposit_paid',
    balance: '0.00',
    held: '2000.00',
  });
});

test('a failed card payment leaves the booking confirmed', async ({ openApp }) => {
  const { shipper, bookingId } = await createUnderfundedBooking();
  const page = await openApp(shipper, `/bookings/${bookingId}`);

  await acceptTopUpOffer(page);
  await payByCard(page, 'failed');
  await expect(page.getByRole('heading', { name: 'Top-up failed' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to booking' }).click();

  await expect(page.getByRole('button', { name: 'Pay $2,000.00' })).toBeVisible();
  expect(await fetchOutcome(shipper, bookingId)).toEqual({
    status: 'confirmed',
    balance: '500.00',
    held: '0.00',
  });
});

test('the money stays in the wallet if the booking ends before the card is charged', async ({
  openApp,
}) => {
  const { shipper, carrier, bookingId } = await createUnderfundedBooking();
  const page = await openApp(shipper, `/bookings/${bookingId}`);
  await acceptTopUpOffer(page);

  await carrier.api.post('/api/v1/bookings/{booking_id}/cancel', {
    path: { booking_id: bookingId },
    body: {},
  });
  await payByCard(page, 'succeeded');

  await expect(page.getByText('The money stays in your wallet.')).toBeVisible();
  expect(await fetchOutcome(shipper, bookingId)).toEqual({
    status: 'cancelled',
    balance: '2000.00',
    held: '0.00',
  });
});
