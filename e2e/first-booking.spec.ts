import { signIn } from './support/actors';
import { expect, test } from './support/fixtures';
import { signUpAsShipper } from './support/signIn';
import { payByCard } from './support/wallet';

test('a new, unverified user books a demo voyage and pays the deposit', async ({ openApp }) => {
  const carrier = await signIn('nikos@heron.example');
  const page = await openApp(null);
  await signUpAsShipper(page);

  await page.getByRole('tab', { name: 'Market' }).click();
  await page.getByRole('searchbox').fill('Baltic Heron');
  await page
    .getByRole('button', { name: /^Baltic Heron/ })
    .filter({ hasText: 'Heron Bulk Lines' })
    .filter({ hasText: /\$\d/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'New cargo order' }).click();
  await page.getByLabel('Commodity', { exact: true }).fill('Raw sugar');
  await page.getByLabel('Quantity', { exact: true }).fill('100');
  await page.getByText('Bulk', { exact: true }).filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Continue to booking' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  const reference = await page.getByText(/^KW-\d\d-\d{4}$/).innerText();

  const carrierPage = await openApp(carrier, '/bookings');
  await carrierPage.getByText(reference).click();
  await carrierPage.getByRole('button', { name: 'Confirm', exact: true }).click();
  await carrierPage.getByRole('button', { name: 'Confirm booking' }).click();

  await page.getByRole('button', { name: /^Pay \$/ }).click();
  await page.getByRole('button', { name: /^Top up \$/ }).click();
  await payByCard(page, 'succeeded');

  await expect(page.getByText('Deposit paid. It’s held')).toBeVisible();
});
