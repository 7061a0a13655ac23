import { createEmail, createUser, signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ openApp, capture }) => {
  const page = await openApp(null);
  await page.getByRole('textbox').fill('ana@granaria.example');
  await capture(page, 'sign-in');
});

test('sign-in code', async ({ openApp, capture }) => {
  const page = await openApp(null, '/sign-in/code?email=ana@granaria.example');
  await page.getByRole('textbox').fill('4821');
  await capture(page, 'sign-in-code');
});

test('profile', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(createEmail()));
  await page.getByRole('textbox').fill('Ana Duarte');
  await capture(page, 'profile');
});

test('organization setup', async ({ openApp, capture }) => {
  const page = await openApp(await createUser());
  await page.getByRole('textbox').fill('Granaria Trading');
  await page.getByRole('radio').first().click();
  await capture(page, 'organization-setup');
});

test('organization switcher', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('clara@fairlead.example'));
  await page.getByRole('button').first().click();
  await expect(page.getByText('Heron Bulk Lines')).toBeVisible();
  await capture(page, 'organization-switcher');
});
