import type { Page } from '@playwright/test';

import { createOrganization } from './support/actors';
import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';
import { createVessel } from './support/fleet';
import { fillItinerary } from './support/itinerary';

async function fillVoyageForm(page: Page) {
  await page.getByRole('button', { name: 'New voyage' }).first().click();
  await page.getByRole('button', { name: 'Vessel', exact: true }).click();
  await page.getByRole('dialog').getByText('Baltic Heron').click();
  await fillItinerary(page);
  await page.getByLabel('Capacity', { exact: true }).fill('5,000');
  await page.getByLabel('Rate', { exact: true }).fill('20');
}

test('acceptance 3: an unverified organization cannot publish', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner', isVerified: false });
  await createVessel(owner);
  const page = await openApp(owner, '/voyages');
  await fillVoyageForm(page);

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('dialog')).toContainText('Only verified organizations can publish');
  await expect(page.getByText('This is a draft.')).toBeVisible();
  const { items } = await owner.api.get('/api/v1/voyages');
  expect(items.map(({ status }) => status)).toEqual(['draft']);
});

test('an owner publishes a voyage that a shipper can book', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner' });
  await createVessel(owner);
  const page = await openApp(owner, '/voyages');
  await fillVoyageForm(page);

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Edit voyage' })).toBeVisible();

  const shipper = await createOrganization({ type: 'shipper' });
  const shipperPage = await openApp(shipper, new URL(page.url()).pathname);
  await expect(shipperPage.getByText('5,000 t free')).toBeVisible();
  await expect(shipperPage.getByText('$20.00', { exact: true })).toBeVisible();
  await expect(shipperPage.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
});

test('cancelling a voyage cancels its booking', async ({ openApp }) => {
  const { carrier, shipper, voyage } = await createBooking('confirmed');
  const page = await openApp(carrier, `/voyages/${voyage.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Cancel voyage' }).click();
  const sheet = page.getByRole('dialog', { name: 'Cancel this voyage?' });
  await sheet.getByRole('button', { name: 'Cancel voyage' }).click();

  await expect(page.getByRole('button', { name: 'Duplicate voyage' })).toBeVisible();
  await expect(sheet).toBeHidden();
  const { items } = await shipper.api.get('/api/v1/bookings');
  expect(items.map(({ status }) => status)).toEqual(['cancelled']);
});
