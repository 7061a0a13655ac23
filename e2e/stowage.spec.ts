import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';

async function createVoyageWithSmallHolds() {
  const trade = await createBooking('deposit_paid');
  await trade.carrier.api.patch('/api/v1/vessels/{vessel_id}', {
    path: { vessel_id: trade.voyage.vesselId },
    body: { holds: [1, 2].map((number) => ({ number, capacityT: 600 })) },
  });
  return trade;
}

test('refuses an overfilled hold, and warns about unstowed cargo', async ({ openApp }) => {
  const { carrier, voyage } = await createVoyageWithSmallHolds();
  const page = await openApp(carrier, `/voyages/${voyage.id}/stowage`);
  await page.getByRole('button', { name: 'Edit stowage' }).click();

  await page.getByLabel('Soybeans in hold 1').fill('601');
  await page.getByRole('button', { name: 'Save stowage' }).click();
  await expect(page.getByText('Hold 1 takes at most 600 t.')).toBeVisible();
  await page.getByLabel('Soybeans in hold 1').fill('600');
  await page.getByRole('button', { name: 'Save stowage' }).click();

  await expect(page.getByRole('button', { name: 'Save stowage' })).toBeHidden();
  await expect(page.getByText('400 t of Soybeans is not stowed.')).toBeVisible();
});

test('saves a suggested plan, which the shipper sees live', async ({ openApp }) => {
  const { carrier, shipper, voyage } = await createVoyageWithSmallHolds();
  const shipperPage = await openApp(shipper, `/voyages/${voyage.id}/stowage`);
  await expect(shipperPage.getByText('1,000 t of Soybeans is not stowed.')).toBeVisible();
  const page = await openApp(carrier, `/voyages/${voyage.id}/stowage`);

  await page.getByRole('button', { name: 'Suggest' }).click();
  await expect(page.getByLabel('Soybeans in hold 2')).toHaveValue('400');
  await page.getByRole('button', { name: 'Save stowage' }).click();

  await expect(shipperPage.getByText('400 / 600 t')).toBeVisible();
  await expect(shipperPage.getByText('is not stowed')).toBeHidden();
});
