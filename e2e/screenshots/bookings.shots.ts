import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, signIn, type Actor } from '../support/actors';
import { expect, test } from '../support/fixtures';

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
  await page.getByRole('button').last().click();
  await capture(page, 'booking-timeline');
});
