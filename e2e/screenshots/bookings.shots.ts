import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, signIn, type Actor } from '../support/actors';
import { createBooking, createTrade } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking } from '../support/longText';

async function findBookingUrl({ api }: Actor, status: Schema<'BookingStatus'>): Promise<string> {
  const { items } = await api.get('/api/v1/bookings', { query: { limit: 100 } });
  const booking = items.find((item) => item.status === status);
  if (!booking) throw new Error(`The demo data has no booking with status ${status}`);
  return `/bookings/${booking.id}`;
}

async function findDemoVoyage(): Promise<Schema<'VoyageListItem'>> {
  const { api } = await signIn('nikos@heron.example');
  const { items } = await api.get('/api/v1/voyages', { query: { group: 'upcoming', limit: 100 } });
  const voyage = items.find(({ vessel }) => vessel.name === 'Baltic Heron');
  if (!voyage) throw new Error('The demo data has no upcoming voyage of Baltic Heron');
  return voyage;
}

test('bookings', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/bookings');
  await expect(page.getByText(/^KW-/).first()).toBeVisible();
  await capture(page, 'bookings');
});

test('no bookings', async ({ openApp, capture }) => {
  const shipper = await createOrganization({ type: 'shipper', name: 'Andes Fruit' });
  const page = await openApp(shipper, '/bookings');
  await expect(page.getByText('No open bookings')).toBeVisible();
  await capture(page, 'bookings-empty');
});

test('booking request', async ({ openApp, capture }) => {
  const { id, vesselId } = await findDemoVoyage();
  const shipper = await signIn('ana@granaria.example');
  const requests = { '': `voyageId=${id}`, '-vessel': `vesselId=${vesselId}` };
  for (const [suffix, query] of Object.entries(requests)) {
    const page = await openApp(shipper, `/bookings/request?${query}`);
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await capture(page, `booking-request${suffix}`);
  }
});

const DETAILS = [
  { name: 'booking-detail', email: 'ana@granaria.example', status: 'confirmed' },
  { name: 'booking-requested', email: 'nikos@heron.example', status: 'requested' },
  { name: 'booking-paid', email: 'ana@granaria.example', status: 'deposit_paid' },
] as const;

for (const { name, email, status } of DETAILS) {
  test(name, async ({ openApp, capture }) => {
    const actor = await signIn(email);
    const page = await openApp(actor, await findBookingUrl(actor, status));
    await expect(page.getByText(/^KW-/)).toBeVisible();
    await capture(page, name);
    await page.getByRole('button').last().click();
    await capture(page, `${name}-sheet`);
  });
}

test('cancelled booking', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const page = await openApp(shipper, await findBookingUrl(shipper, 'cancelled'));
  await expect(page.getByText(/^KW-/)).toBeVisible();
  await capture(page, 'booking-cancelled');

  await page.getByRole('button', { name: /^Timeline/ }).click();
  await capture(page, 'booking-timeline');
});

for (const [name, email, status] of [
  ['booking-at-sea', 'ana@granaria.example', 'active'],
  ['booking-delivered', 'ana@granaria.example', 'completed'],
  ['booking-viewer', 'vera@granaria.example', 'confirmed'],
] as const) {
  test(name, async ({ openApp, capture }) => {
    const actor = await signIn(email);
    const page = await openApp(actor, await findBookingUrl(actor, status));
    await expect(page.getByText(/^KW-/).filter({ visible: true })).toBeVisible();
    await capture(page, name);
  });
}

test('deposit above the balance', async ({ openApp, capture }) => {
  const { shipper, booking } = await createBooking('confirmed');
  const page = await openApp(shipper, `/bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Pay $2,000.00' }).click();
  await expect(page.getByText('Top up to pay the deposit')).toBeVisible();
  await capture(page, 'booking-top-up');
});

test('booking request that cannot be sent', async ({ openApp, capture }) => {
  const { shipper, voyage } = await createTrade({ capacityT: 500, dischargePort: 'DEHAM' });
  const url = `/bookings/request?voyageId=${voyage.id}`;
  const page = await openApp(shipper, url);
  await page.getByLabel('Quantity', { exact: true }).fill('600');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Only 500 t is free on this vessel.')).toBeVisible();
  await capture(page, 'booking-request-over-capacity');

  const newcomerPage = await openApp(await createOrganization({ type: 'shipper' }), url);
  await expect(newcomerPage.getByText('First, describe your cargo')).toBeVisible();
  await capture(newcomerPage, 'booking-request-no-cargo');
});

test('booking with long text', async ({ openApp, capture }) => {
  const { carrier, shipper, booking, voyage } = await createLongTextBooking();
  const page = await openApp(carrier, '/bookings');
  await expect(page.getByText(booking.reference)).toBeVisible();
  await capture(page, 'bookings-long-text');

  await page.getByText(booking.reference).click();
  await expect(page.getByRole('button', { name: 'Reject' })).toBeVisible();
  await capture(page, 'booking-long-text');

  const shipperPage = await openApp(shipper, `/bookings/request?voyageId=${voyage.id}`);
  await expect(shipperPage.getByRole('button', { name: 'Send request' })).toBeVisible();
  await capture(shipperPage, 'booking-request-long-text');
});
