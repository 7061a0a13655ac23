import type { Page } from '@playwright/test';

import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';
import { blockApi } from './support/queue';
import { recordEvent } from './support/sof';

async function addEntry(page: Page, tonnes: string) {
  const field = page.getByLabel('Tonnes', { exact: true });
  await field.fill(tonnes);
  await page.getByRole('button', { name: 'Add entry' }).click();
  await expect(field).toHaveValue('');
}

test('acceptance check 9: an offline entry is pending, then syncs', async ({ openApp }) => {
  const { carrier, shipper, voyage } = await createBooking('deposit_paid');
  await recordEvent(carrier, voyage.id, { type: 'sailed' });
  const page = await openApp(carrier, `/voyages/${voyage.id}/tally`);
  const shipperPage = await openApp(shipper, `/voyages/${voyage.id}/tally`);
  await expect(page.getByText('Nothing tallied yet')).toBeVisible();
  await expect(shipperPage.getByText('Nothing tallied yet')).toBeVisible();

  await page.context().setOffline(true);
  await addEntry(page, '250');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await page.context().setOffline(false);

  await expect(shipperPage.getByText('250 t discharged')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  await expect(page.getByTestId('running-total')).toHaveText('250 t');
});

test('keeps tallying after a restart without a connection', async ({ openApp }) => {
  const { carrier, voyage } = await createBooking('deposit_paid');
  const page = await openApp(carrier, `/voyages/${voyage.id}/tally`);
  await expect(page.getByText('Nothing tallied yet')).toBeVisible();
  await blockApi(page);
  await page.getByRole('button', { name: 'Load', exact: true }).click();
  await page.getByRole('button', { name: 'Discharge', exact: true }).click();
  await addEntry(page, '100.5');

  await page.reload();
  await addEntry(page, '20');

  await expect(page.getByText('20 t discharged')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByTestId('running-total')).toHaveText('120.5 t');
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  const tally = await carrier.api.get('/api/v1/voyages/{voyage_id}/tally', {
    path: { voyage_id: voyage.id },
  });
  expect(tally.totals.dischargedT).toBe(120.5);
});
