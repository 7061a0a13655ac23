import { signIn, type Actor } from '../support/actors';
import { createBooking, createTrade } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { sailToPosition } from '../support/tracking';

async function findVoyageAtSea(actor: Actor) {
  const { items } = await actor.api.get('/api/v1/voyages', { query: { group: 'underway' } });
  return items[0];
}

test('voyage at sea', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const { id } = await findVoyageAtSea(operator);
  await capture(await openApp(operator, `/voyages/${id}`), 'voyage-tracking');
  await capture(await openApp(operator, `/voyages/${id}/position`), 'position-form');
});

test('stale voyage', async ({ openApp, capture }) => {
  const owner = await signIn('nikos@heron.example');
  const page = await openApp(owner, `/voyages/${(await findVoyageAtSea(owner)).id}`);
  await expect(page.getByText(/^Stale/).last()).toBeVisible();
  await capture(page, 'voyage-stale');
});

test('shipment', async ({ openApp, capture }) => {
  const trade = await createBooking('deposit_paid');
  await sailToPosition(trade, { lat: 15, lon: -24, courseDeg: 22, ageHours: 1 });
  await capture(await openApp(trade.shipper, `/bookings/${trade.booking.id}`), 'shipment-tracking');
});

test('Pacific crossing and its public page', async ({ openApp, capture }) => {
  const trade = await createTrade({ loadPort: 'JPYOK', dischargePort: 'USLAX' });
  await sailToPosition(trade, { lat: 47.5, lon: -172, courseDeg: 88, ageHours: 7 });
  const { carrier, voyage } = trade;
  const link = await carrier.api.post('/api/v1/voyages/{voyage_id}/tracking-links', {
    path: { voyage_id: voyage.id },
    body: { label: 'Port agent, Los Angeles', validDays: 30 },
  });
  await capture(await openApp(carrier, `/voyages/${voyage.id}`), 'voyage-pacific');
  await capture(await openApp(carrier, `/voyages/${voyage.id}/tracking-links`), 'tracking-links');
  await capture(await openApp(null, link.url), 'tracking-page');
});
