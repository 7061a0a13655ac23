import type { Page } from '@playwright/test';

import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';
import { sailToPosition } from './support/tracking';

async function createVoyageAtSea(ageHours: number) {
  const trade = await createBooking('deposit_paid');
  await sailToPosition(trade, { lat: 15, lon: -22, courseDeg: 26, ageHours });
  return { ...trade, url: `/voyages/${trade.voyage.id}` };
}

async function reportPosition(page: Page, position: string) {
  await page.getByRole('button', { name: 'Report position' }).click();
  await page.getByLabel('Position', { exact: true }).fill(position);
  await page.getByRole('button', { name: 'Save position' }).click();
}

test('acceptance check 11: a position 7 h old is stale', async ({ openApp }) => {
  const { shipper, url } = await createVoyageAtSea(7);

  const page = await openApp(shipper, url);

  await expect(page.getByText('Stale · 7 h ago').filter({ visible: true })).toBeVisible();
});

test('the shipper’s marker moves without a refresh', async ({ openApp }) => {
  const { carrier, shipper, url } = await createVoyageAtSea(20);
  const shipperPage = await openApp(shipper, url);
  const previousBox = await shipperPage.getByRole('img', { name: /^Vessel at 15°/ }).boundingBox();

  await reportPosition(await openApp(carrier, url), '19, -20.5');

  const box = await shipperPage.getByRole('img', { name: /^Vessel at 19°/ }).boundingBox();
  expect(box!.y).toBeLessThan(previousBox!.y);
  await expect(shipperPage.getByText(/Stale/)).toHaveCount(0);
});

test('a position entered offline is pending until the connection returns', async ({ openApp }) => {
  const { carrier, url } = await createVoyageAtSea(7);
  const page = await openApp(carrier, url);
  await expect(page.getByText('Stale · 7 h ago').filter({ visible: true })).toBeVisible();
  await page.context().setOffline(true);

  await reportPosition(page, '16, -21.5');
  await expect(page.getByText(/^Pending ·/).filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(/^Pending ·/)).toHaveCount(0);
  await expect(page.getByRole('img', { name: /^Vessel at 16°/ })).toBeVisible();
});

test('a tracking link opens without sign-in until it is revoked', async ({ openApp }) => {
  const { carrier, voyage, url } = await createVoyageAtSea(1);
  const page = await openApp(carrier, url);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByLabel('Who is it for?').click();
  await page.getByLabel('Who is it for?').fill('Port agent');
  await page.getByRole('dialog').getByRole('button', { name: 'Create link' }).click();

  const publicPage = await openApp(null, await page.getByText(/\/track\//).innerText());
  await expect(publicPage.getByRole('heading', { name: voyage.vessel.name })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Revoke the link for Port agent' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('No tracking links')).toBeVisible();
  await publicPage.reload();
  await expect(publicPage.getByText('This tracking link no longer works')).toBeVisible();
});
