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
