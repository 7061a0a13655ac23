import { signIn } from '../support/actors';
import { createBooking, createTrade } from '../support/bookings';
import { expect, test } from '../support/fixtures';

test('laytime', async ({ openApp, capture }) => {
  const owner = await signIn('nikos@heron.example');
  const { items } = await owner.api.get('/api/v1/bookings', { query: { limit: 100 } });
  const booking = items.find(({ status }) => status === 'completed');
  if (!booking) throw new Error('The demo data has no completed booking of Heron');
  const page = await openApp(owner, `/bookings/${booking.id}/laytime`);
  await expect(page.getByText('Periods')).toBeVisible();
  await capture(page, 'laytime');

  const sofLink = page.getByRole('button', { name: 'Statement of Facts' });
  await sofLink.scrollIntoViewIfNeeded();
  await capture(page, 'laytime-periods');
  await sofLink.click();
  await expect(page.getByRole('progressbar', { name: 'Laytime used' })).toBeVisible();
  await capture(page, 'laytime-sof');
});

test('laytime terms', async ({ openApp, capture }) => {
  const laytimeTerms = {
    demurragePerDay: '14000.00',
    despatchPerDay: '7000.00',
    load: { rateTPerDay: 8000, turnTimeHours: 12, unlessSoonerCommenced: true },
    discharge: { rateTPerDay: 6000 },
  };
  const { carrier, voyage } = await createTrade({ laytimeTerms });
  const page = await openApp(carrier, `/voyages/${voyage.id}`);
  await page.getByRole('button', { name: 'Edit voyage' }).click();
  const editButton = page.getByRole('button', { name: 'Edit terms' });
  await editButton.scrollIntoViewIfNeeded();
  await capture(page, 'laytime-terms');

  await editButton.click();
  await page.getByRole('radio', { name: 'SHEX', exact: true }).click();
  await capture(page, 'laytime-terms-form');
  await page.getByRole('button', { name: 'More terms' }).click();
  await page.getByText('Add holiday').first().scrollIntoViewIfNeeded();
  await capture(page, 'laytime-terms-more');
});

test('laytime without terms', async ({ openApp, capture }) => {
  const { shipper, booking } = await createBooking('confirmed');
  const page = await openApp(shipper, `/bookings/${booking.id}/laytime`);
  await expect(page.getByText('No laytime terms')).toBeVisible();
  await capture(page, 'laytime-empty');
});
