import { signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { expect, test } from '../support/fixtures';

test('IFS Plan', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const { voyages } = await operator.api.get('/api/v1/home');
  const page = await openApp(operator, `/voyages/${voyages[0]?.id}/plan`);
  await expect(page.getByText('Fuel cost')).toBeVisible();
  await capture(page, 'plan');

  await page.getByRole('button', { name: 'Edit plan' }).click();
  await expect(page.getByRole('button', { name: 'Add port call' })).toBeVisible();
  await capture(page, 'plan-route');
  await page.getByTestId('route-map').getByRole('button', { name: 'Waypoint 2' }).click();
  await capture(page, 'plan-waypoint');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('tab', { name: 'Speed and fuel' }).click();
  await page.getByLabel('Bunker on board', { exact: true }).fill('380');
  await expect(page.getByText(/Bunker is .* short/)).toBeVisible();
  await capture(page, 'plan-fuel');
});

test('planned route before sailing', async ({ openApp, capture }) => {
  const { carrier, voyage } = await createBooking('deposit_paid');
  const page = await openApp(carrier, `/voyages/${voyage.id}`);
  await expect(page.getByTestId('route-map')).toBeVisible();
  await capture(page, 'voyage-planned');

  await page.getByRole('button', { name: 'IFS Plan' }).click();
  await expect(page.getByText(/Suggested sea route/)).toBeVisible();
  await capture(page, 'plan-suggested');
});
