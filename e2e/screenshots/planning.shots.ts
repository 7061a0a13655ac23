import { signIn } from '../support/actors';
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

  await page.getByRole('tab', { name: 'Speed and fuel' }).click();
  await page.getByLabel('Bunker on board', { exact: true }).fill('380');
  await expect(page.getByText(/Bunker is .* short/)).toBeVisible();
  await capture(page, 'plan-fuel');
});
