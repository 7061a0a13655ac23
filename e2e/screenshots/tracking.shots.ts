import { signIn, type Actor } from '../support/actors';
import { createBooking, createTrade } from '../support/bookings';
import { getDemoVoyageUrl } from '../support/demoVoyages';
import { expect, test } from '../support/fixtures';
import { sailToPosition } from '../support/tracking';

async function findVoyageAtSea(actor: Actor) {
  const { items } = await actor.api.get('/api/v1/voyages', { query: { group: 'underway' } });
  return items[0];
}

test('voyage at sea', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const { id } = await findVoyageAtSea(operator);
  const page = await openApp(operator, `/voyages/${id}`);
  await expect(page.getByRole('progressbar', { name: 'Distance sailed' }).last()).toBeVisible();
  await capture(page, 'voyage-tracking');
  await page.getByRole('heading', { name: 'Timeline' }).scrollIntoViewIfNeeded();
  await capture(page, 'voyage-timeline');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Complete voyage' }).click();
  await capture(page, 'voyage-complete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Report position' }).click();
  await capture(page, 'position-form');
});

test('completed voyage', async ({ openApp, capture }) => {
  const url = await getDemoVoyageUrl(await signIn('nikos@heron.example'), 'ARBUE', 'ESVLC');
  const page = await openApp(await signIn('ana@granaria.example'), url);
  await expect(page.getByRole('button', { name: 'SOF', exact: true })).toBeVisible();
  await capture(page, 'voyage-completed');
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
  await carrier.api.patch('/api/v1/vessels/{vessel_id}', {
    path: { vessel_id: voyage.vesselId },
    body: { name: 'Margarethe Oldendorff Pacific Enterprise II' },
  });
  const page = await openApp(carrier, `/voyages/${voyage.id}`);
  await expect(page.getByText(/^Stale/).last()).toBeVisible();
  await capture(page, 'voyage-pacific');

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByText('No tracking links')).toBeVisible();
  await capture(page, 'tracking-links-empty');
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByLabel('Who is it for?').click();
  await page.getByLabel('Who is it for?').fill('Transmarine Navigation, port agent in Los Angeles');
  await capture(page, 'tracking-link-form');
  await page.getByRole('dialog').getByRole('button', { name: 'Create link' }).click();
  const url = await page.getByText(/\/track\//).innerText();
  await capture(page, 'tracking-link-created');
  await page.reload();
  await expect(page.getByText(/^Expires/)).toBeVisible();
  await capture(page, 'tracking-links');
  await page.getByRole('button', { name: /^Revoke the link/ }).click();
  await expect(page.getByRole('dialog', { name: 'Revoke this link?' })).toBeVisible();
  await capture(page, 'tracking-link-revoke');
  await capture(await openApp(null, url), 'tracking-page');
});
