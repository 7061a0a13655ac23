import type { Schema } from '../../mobile/src/core/api/types';
import { signIn, type Actor } from '../support/actors';
import { closeSheet, expectSheet, fillField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createCompletedBooking } from '../support/settlement';

async function findBookingUrl({ api }: Actor, status: Schema<'StatementStatus'>): Promise<string> {
  const { items } = await api.get('/api/v1/bookings', { query: { group: 'past', limit: 100 } });
  for (const { id } of items.filter((booking) => booking.status === 'completed')) {
    const statement = await api.get('/api/v1/bookings/{booking_id}/freight-statement', {
      path: { booking_id: id },
    });
    if (statement.status === status) return `/bookings/${id}`;
  }
  throw new Error(`The demo data has no freight statement with status ${status}`);
}

test('freight statement to pay', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const page = await openApp(shipper, await findBookingUrl(shipper, 'issued'));
  await expect(page.getByText('Shipper pays')).toBeVisible();
  await capture(page, 'booking-delivered');

  await page.getByRole('button', { name: 'Review and pay' }).click();
  await expect(page.getByText(/Goes to the carrier by/)).toBeVisible();
  await capture(page, 'freight-statement');

  await page.getByText(/^Issued for/).scrollIntoViewIfNeeded();
  await capture(page, 'freight-statement-history');

  await page.getByRole('button', { name: /^Pay \$/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'freight-statement-pay');
});

test('paid freight statement', async ({ openApp, capture }) => {
  const carrier = await signIn('farid@selat.example');
  const page = await openApp(carrier, `${await findBookingUrl(carrier, 'paid')}/freight-statement`);
  await expect(page.getByText('Shipper paid')).toBeVisible();
  await capture(page, 'freight-statement-paid');
});

test('referred freight statement', async ({ openApp, capture }) => {
  const carrier = await signIn('nikos@heron.example');
  const bookingUrl = await findBookingUrl(carrier, 'referred');
  const page = await openApp(carrier, `${bookingUrl}/freight-statement`);
  await expect(page.getByText('Stays held during the dispute')).toBeVisible();
  await capture(page, 'freight-statement-referred');

  await page.getByRole('button', { name: 'Amend' }).click();
  await expect(page.getByText('New total')).toBeVisible();
  await capture(page, 'freight-statement-amend');
});

test('shortfall and dispute', async ({ openApp, capture }) => {
  const { carrier, shipper, booking } = await createCompletedBooking();
  const url = `/bookings/${booking.id}/freight-statement`;
  const page = await openApp(shipper, url);
  await pressButton(page, 'Pay $21,500.00');
  await expectSheet(page, 'Top up to pay');
  await capture(page, 'freight-statement-shortfall');
  await closeSheet(page);

  await pressButton(page, 'Dispute');
  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport({ ratio: 1 });
  await fillField(page, 'What is wrong?', 'Rain stopped discharge for three hours.');
  await capture(page, 'freight-statement-dispute');
  await pressButton(page, 'Send dispute');

  const carrierPage = await openApp(carrier, url);
  await expect(carrierPage.getByText('Stays held during the dispute')).toBeVisible();
  await capture(carrierPage, 'freight-statement-disputed');

  await pressButton(carrierPage, 'Refer to Keelway');
  await expectSheet(carrierPage, 'Refer this dispute?');
  await capture(carrierPage, 'freight-statement-refer');
});

test('payment outside Keelway', async ({ openApp, capture }) => {
  const { carrier, booking } = await createCompletedBooking();
  const page = await openApp(carrier, `/bookings/${booking.id}/freight-statement`);
  await pressButton(page, /Record as paid outside Keelway/);
  await expectSheet(page, 'Record this as paid?');
  await capture(page, 'freight-statement-record-payment');
});

test('negative total', async ({ openApp, capture }) => {
  const { carrier, shipper, booking } = await createCompletedBooking();
  await carrier.api.post('/api/v1/bookings/{booking_id}/freight-statement/reissue', {
    path: { booking_id: booking.id },
    body: {
      revision: 1,
      loadedT: 50,
      demurrageAmount: '0.00',
      despatchAmount: '1700.00',
      remark: 'Only 50 t were ready to load.',
    },
  });
  const page = await openApp(shipper, `/bookings/${booking.id}/freight-statement`);
  await expect(page.getByText('Carrier pays')).toBeVisible();
  await capture(page, 'freight-statement-negative');

  await pressButton(page, 'Accept');
  await expectSheet(page, 'Accept this statement?');
  await capture(page, 'freight-statement-accept');
});
