import type { Page } from '@playwright/test';

import { createOrganization } from './support/actors';
import { createTrade } from './support/bookings';
import { expect, test } from './support/fixtures';
import { fillItinerary } from './support/itinerary';

async function fillCargo(page: Page) {
  await page.getByRole('textbox', { name: 'Commodity' }).fill('Raw sugar');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2.5k');
  await page.getByRole('radio', { name: 'Bags' }).click();
}

test('a shipper posts a cargo order that an owner can answer', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/cargo');
  await page.getByRole('button', { name: 'New order' }).first().click();
  await fillCargo(page);
  await fillItinerary(page);

  await page.getByRole('button', { name: 'Post order' }).click();
  await expect(page.getByText('On the Market', { exact: true })).toBeVisible();

  const owner = await createOrganization({ type: 'owner' });
  const ownerPage = await openApp(owner, new URL(page.url()).pathname);
  await expect(ownerPage.getByText('2,500 t left')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Offer a vessel' })).toBeVisible();
});

test('a shipper without cargo books a voyage without typing its route', async ({ openApp }) => {
  const { voyage } = await createTrade();
  const page = await openApp(
    await createOrganization({ type: 'shipper' }),
    `/voyages/${voyage.id}`,
  );
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: /cargo order/i }).click();
  await fillCargo(page);

  await page.getByRole('button', { name: 'Continue to booking' }).click();

  await expect(page.getByText('$5,000.00', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeEnabled();
});
