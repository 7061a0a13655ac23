import { createOrganization } from './support/actors';
import { createBooking, createTrade } from './support/bookings';
import { expect, test } from './support/fixtures';
import { sailToPosition } from './support/tracking';

test('a confirmation moves the action from the carrier’s Home to the shipper’s', async ({
  openApp,
}) => {
  const { carrier, shipper, booking } = await createBooking();
  const carrierPage = await openApp(carrier, '/');
  const shipperPage = await openApp(shipper, '/');
  await expect(carrierPage.getByText(/Confirm request · 1,000/)).toBeVisible();
  await expect(shipperPage.getByText('Nothing is waiting')).toBeVisible();

  await carrier.api.post('/api/v1/bookings/{booking_id}/confirm', {
    path: { booking_id: booking.id },
  });

  await expect(carrierPage.getByText('Nothing is waiting')).toBeVisible();
  await shipperPage.getByText('Pay deposit · $2,000.00').click();
  await expect(shipperPage).toHaveURL(new RegExp(`/bookings/${booking.id}`));
});

test('a shipper follows a shipment from Home', async ({ openApp }) => {
  const trade = await createBooking('deposit_paid');
  await sailToPosition(trade, { lat: 10, lon: -25, courseDeg: 26, ageHours: 1 });
  const page = await openApp(trade.shipper, '/');

  await expect(page.getByText(/At sea · 12.4/)).toBeVisible();
  await page.getByText('Santos → Rotterdam').click();

  await expect(page).toHaveURL(new RegExp(`/voyages/${trade.voyage.id}`));
});

test('a new owner is led to add a vessel', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'owner', isVerified: false }), '/');
  await expect(page.getByText('0 of 3 done')).toBeVisible();

  await page.getByText('Add a vessel').click();

  await expect(page).toHaveURL(/\/vessels\/form/);
});

test('a broker sees which client has a request, and switches to it', async ({ openApp }) => {
  const { carrier, shipper, voyage, order } = await createTrade();
  const broker = await createOrganization({ type: 'broker', admin: carrier });
  const page = await openApp(broker, '/');
  await expect(page.getByText('Wallet balance')).toBeVisible();

  await shipper.api.post('/api/v1/bookings', {
    body: { voyageId: voyage.id, cargoOrderId: order.id, quantityT: 1000 },
  });

  await expect(page.getByRole('button', { name: /Another organization has unread/ })).toBeVisible();
  await page.getByRole('button', { name: /\d new/ }).click();
  await expect(page.getByText(/Confirm request · 1,000/)).toBeVisible();
});
