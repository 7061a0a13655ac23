import { signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { getDemoVoyageUrl } from '../support/demoVoyages';
import { expect, test } from '../support/fixtures';

test('stowage', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const url = await getDemoVoyageUrl(operator, 'BRSSZ', 'NLRTM');
  const page = await openApp(operator, `${url}/stowage`);
  await expect(page.getByText('1,000 t of Corn is not stowed.')).toBeVisible();
  await capture(page, 'stowage');

  await page.getByRole('button', { name: 'Suggest' }).click();
  await expect(page.getByText('Corn 6,000 t')).toBeVisible();
  await capture(page, 'stowage-form');
});

test('tally in port', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const url = await getDemoVoyageUrl(operator, 'IDBPN', 'VNSGN');
  const page = await openApp(operator, `${url}/tally`);
  await expect(page.getByText(/t loaded/).first()).toBeVisible();
  await capture(page, 'tally');

  // The page stays offline, so that this entry never reaches the demo data.
  await page.context().setOffline(true);
  await page.getByLabel('Tonnes', { exact: true }).fill('412.5');
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('tab', { name: 'By booking' }).click();
  await capture(page, 'tally-offline');
  await page.getByText('412.5 t loaded').click();
  await capture(page, 'tally-correction');
});

test('tally discrepancy', async ({ openApp, capture }) => {
  const owner = await signIn('nikos@heron.example');
  const url = await getDemoVoyageUrl(owner, 'ARBUE', 'ESVLC');
  const page = await openApp(await signIn('ana@granaria.example'), `${url}/tally`);
  await expect(page.getByText(/t short/)).toBeVisible();
  await capture(page, 'tally-discrepancy');
});

test('before cargo work', async ({ openApp, capture }) => {
  const { carrier, voyage } = await createBooking('confirmed');
  const page = await openApp(carrier, `/voyages/${voyage.id}/tally`);
  await expect(page.getByText('Nothing tallied yet')).toBeVisible();
  await capture(page, 'tally-empty');
  await page.getByRole('button', { name: 'Soybeans' }).click();
  await capture(page, 'tally-booking-picker');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Stowage' }).click();
  await expect(page.getByText('is not stowed')).toBeVisible();
  await capture(page, 'stowage-empty');
});
