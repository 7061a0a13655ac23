import type { Page } from '@playwright/test';

import { createOrganization, type Member } from './support/actors';
import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';

function confirmBooking(carrier: Member, bookingId: string) {
  return carrier.api.post('/api/v1/bookings/{booking_id}/confirm', {
    path: { booking_id: bookingId },
  });
}

/** Reloads `page`, and resolves when the server has accepted its socket. */
async function waitForSocket(page: Page) {
  const connection = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await page.reload();
  await connection;
}

test('shows a confirmation without a refresh', async ({ openApp }) => {
  const { shipper, carrier, booking } = await createBooking();
  const page = await openApp(shipper, '/notifications');
  await waitForSocket(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await confirmBooking(carrier, booking.id);

  await expect(page.getByRole('button', { name: /^Unread/ })).toBeVisible();
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('catches up after a reconnect', async ({ openApp }) => {
  const { shipper, carrier, booking } = await createBooking();
  const page = await openApp(shipper, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline · Showing saved data').last()).toBeVisible();

  await confirmBooking(carrier, booking.id);
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: /^Unread/ })).toBeVisible();
});

test('signs a device out as soon as its session is revoked', async ({ openApp }) => {
  const shipper = await createOrganization({ type: 'shipper' });
  const page = await openApp(shipper);
  await waitForSocket(page);

  await shipper.api.delete('/api/v1/auth/sessions/current');

  await expect(page).toHaveURL('/sign-in');
});

test("opens a link to another organization's record from a cold start", async ({ openApp }) => {
  const { shipper, booking } = await createBooking();
  const broker = await createOrganization({ type: 'broker', admin: shipper });

  const page = await openApp(broker, `/open/booking/${booking.id}?orgId=${shipper.organizationId}`);

  await expect(page.getByText(booking.reference).first()).toBeVisible();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});
