import { addMember, createOrganization } from './support/actors';
import { createBooking, createTrade } from './support/bookings';
import { expect, test } from './support/fixtures';
import { fundWallet } from './support/wallet';

test('shows a deposit of 2,000.00 for 1,000 t at 20.00', async ({ openApp }) => {
  const { shipper, voyage } = await createTrade();
  const page = await openApp(shipper, `/bookings/request?voyageId=${voyage.id}`);

  await page.getByLabel('Quantity', { exact: true }).fill('1,000');
  await expect(page.getByText('$2,000.00')).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText(/^KW-\d\d-\d{4}$/)).toBeVisible();
  await expect(page.getByText('$2,000.00')).toBeVisible();
});

test('refuses 600 t on a voyage with 500 t free', async ({ openApp }) => {
  const { shipper, voyage } = await createTrade({ capacityT: 500 });
  const page = await openApp(shipper, `/bookings/request?voyageId=${voyage.id}`);

  await page.getByLabel('Quantity', { exact: true }).fill('600');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Only 500 t is free on this vessel.')).toBeVisible();
  expect((await shipper.api.get('/api/v1/bookings')).items).toEqual([]);
});

test('confirming reserves the tonnage and notifies the shipper', async ({ openApp }) => {
  const { carrier, shipper, voyage, booking } = await createBooking();
  const carrierPage = await openApp(carrier, '/bookings');

  await carrierPage.getByText(booking.reference).click();
  await carrierPage.getByRole('button', { name: 'Confirm', exact: true }).click();
  await carrierPage.getByRole('button', { name: 'Confirm booking' }).click();
  await expect(carrierPage.getByText(/The shipper has 7[12] hours left/)).toBeVisible();

  const path = { voyage_id: voyage.id };
  expect((await carrier.api.get('/api/v1/voyages/{voyage_id}', { path })).bookedT).toBe(1000);
  const shipperPage = await openApp(shipper, '/notifications');
  await shipperPage.getByRole('button', { name: /Booking confirmed/ }).click();
  await expect(shipperPage.getByText(booking.reference, { exact: true })).toBeVisible();
  await expect(shipperPage.getByRole('button', { name: 'Pay $2,000.00' })).toBeVisible();
});

test('pays the deposit from a balance of 3,000', async ({ openApp }) => {
  const { shipper, booking } = await createBooking('confirmed');
  await fundWallet(shipper, '3000.00');
  const page = await openApp(shipper, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Pay $2,000.00' }).click();
  await page.getByRole('button', { name: 'Pay from wallet' }).click();

  await expect(page.getByText('Deposit paid (10%)')).toBeVisible();
  const { items: wallets } = await shipper.api.get('/api/v1/wallets');
  expect(wallets).toMatchObject([{ balance: '1000.00', held: '2000.00' }]);
  const { items: bookings } = await shipper.api.get('/api/v1/bookings');
  expect(bookings).toMatchObject([{ status: 'deposit_paid' }]);
});

test('a viewer has no confirm or pay button', async ({ openApp }) => {
  const requested = await createBooking('requested');
  const confirmed = await createBooking('confirmed');
  const cases = [
    { admin: requested.carrier, booking: requested.booking },
    { admin: confirmed.shipper, booking: confirmed.booking },
  ];

  for (const { admin, booking } of cases) {
    const page = await openApp(await addMember(admin, 'viewer'), `/bookings/${booking.id}`);
    await expect(page.getByText(booking.reference).filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Confirm|Reject|Pay|Cancel)\b/ })).toHaveCount(
      0,
    );
  }
});

test('books a vessel that has no voyage at a proposed rate', async ({ openApp }) => {
  const { shipper, voyage } = await createTrade();
  const page = await openApp(shipper, `/bookings/request?vesselId=${voyage.vesselId}`);

  await page.getByLabel('Your rate', { exact: true }).fill('18.50');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Freight at $18.50/t')).toBeVisible();
});

test('cancelling a paid booking refunds the deposit', async ({ openApp }) => {
  const { shipper, booking } = await createBooking('deposit_paid');
  const page = await openApp(shipper, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByLabel('Reason (optional)').fill('Sale fell through');
  await page.getByRole('button', { name: 'Cancel booking' }).last().click();

  await expect(page.getByText('Deposit refunded')).toBeVisible();
  await expect(page.getByText(/“Sale fell through”/)).toBeVisible();
  const { items } = await shipper.api.get('/api/v1/wallets');
  expect(items).toMatchObject([{ balance: '2000.00', held: '0.00' }]);
});

test('rejecting a request moves it to Past', async ({ openApp }) => {
  const { carrier, booking } = await createBooking();
  const page = await openApp(carrier, '/bookings');

  await page.getByText(booking.reference).click();
  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Reject request' }).click();
  await expect(page.getByText('Request rejected')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('No open bookings')).toBeVisible();
  await page.getByText('Past', { exact: true }).click();
  await expect(page.getByText(booking.reference)).toBeVisible();
});

test('sends a request in three taps from the Market', async ({ openApp }) => {
  // The Market sorts by laycan, so an early start puts this voyage first.
  const { shipper } = await createTrade({ ratePerT: '7.77', laycanStart: '2020-01-01' });
  const page = await openApp(shipper, '/market');

  await page.getByText('$7.77').click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Freight at $7.77/t')).toBeVisible();
});

test('creates the first cargo order from the request', async ({ openApp }) => {
  const { voyage } = await createTrade();
  const shipper = await createOrganization({ type: 'shipper' });
  const page = await openApp(shipper, `/bookings/request?voyageId=${voyage.id}`);

  await page.getByRole('button', { name: 'New cargo order' }).click();
  await page.getByLabel('Commodity', { exact: true }).fill('Raw sugar');
  await page.getByLabel('Quantity', { exact: true }).fill('800');
  await page.getByText('Bulk', { exact: true }).click();
  await page.getByRole('button', { name: 'Continue to booking' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText(/^KW-/)).toBeVisible();
  await expect(page.getByText('Raw sugar · 800 t')).toBeVisible();
});
