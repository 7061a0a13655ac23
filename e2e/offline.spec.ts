import { addMember } from './support/actors';
import { createBooking, createTrade } from './support/bookings';
import { expect, test } from './support/fixtures';
import { blockApi, storeEntries } from './support/queue';

test('shows a viewed booking after a cold start with the API unreachable', async ({ openApp }) => {
  const { shipper, booking } = await createBooking();
  const page = await openApp(shipper, `/bookings/${booking.id}`);
  await expect(page.getByText(booking.reference).first()).toBeVisible();

  await blockApi(page);
  await page.reload();

  await expect(page.getByText(booking.reference).first()).toBeVisible();
});

test('an operator sails and reports offline on a voyage that was never opened', async ({
  openApp,
}) => {
  const { carrier, voyage } = await createBooking('deposit_paid');
  const page = await openApp(await addMember(carrier, 'operator'), '/');
  await page.waitForFunction(() =>
    ['/sof', '/tally', '{voyage_id}"'].every((suffix) =>
      Object.keys(localStorage).some((key) => key.includes(suffix)),
    ),
  );
  await blockApi(page);
  await page.reload();

  await page.getByText('Next voyage').click();
  await page.getByRole('button', { name: 'Tally', exact: true }).click();
  await page.getByLabel('Tonnes', { exact: true }).fill('250');
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('tab', { name: 'SOF', exact: true }).click();
  await page.getByRole('button', { name: 'Add event' }).click();
  await page.getByRole('radio', { name: 'Sailed' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Start voyage' }).click();
  await expect(page.getByRole('button', { name: /\d\d:\d\d Sailed/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Report position' }).click();
  await page.getByLabel('Position', { exact: true }).fill('-24.5, -45.5');
  await page.getByRole('button', { name: 'Save position' }).click();
  await expect(page.getByText(/^Pending ·/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  const parameters = { path: { voyage_id: voyage.id } };
  await expect
    .poll(() => carrier.api.get('/api/v1/voyages/{voyage_id}', parameters))
    .toMatchObject({ status: 'in_progress', latestPosition: { lat: -24.5 } });
  const tally = await carrier.api.get('/api/v1/voyages/{voyage_id}/tally', parameters);
  expect(tally.totals.loadedT).toBe(250);
});

test('syncs 1,000 stored entries in two requests', async ({ openApp }) => {
  const { carrier, voyage } = await createTrade();
  const page = await openApp(carrier, '/unsent-entries');
  const statuses: number[] = [];
  page.on('response', (response) => {
    const isBatch = response.url().endsWith('/entries') && response.request().method() === 'POST';
    if (isBatch) statuses.push(response.status());
  });
  const at = new Date().toISOString();
  const drafts = Array.from({ length: 1000 }, (_, index) => ({
    voyageId: voyage.id,
    label: 'Other',
    item: { kind: 'sof', portCall: 'load', type: 'other', at, remark: `Entry ${index}` },
  }));

  await storeEntries(page, carrier, drafts);

  await expect.poll(() => statuses, { timeout: 45_000 }).toEqual([200, 200]);
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('shows the reason of a rejected entry until it is discarded', async ({ openApp }) => {
  const { carrier, voyage } = await createTrade();
  const page = await openApp(carrier);
  const reportedAt = new Date().toISOString();
  const item = { kind: 'position', lat: 91, lon: 0, reportedAt, source: 'manual' };
  await storeEntries(page, carrier, [{ voyageId: voyage.id, label: '91°N', item }]);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('alert').filter({ hasText: '90' })).toBeVisible();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard entry' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
});
