import { signIn } from '../support/actors';
import { expectSheet } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('account deletion', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/settings/delete-account');
  await expect(page.getByText('You lose access now')).toBeVisible();
  await capture(page, 'delete-account');

  await page.getByRole('button', { name: /New admin/ }).click();
  await expectSheet(page, 'New admin');
  await capture(page, 'delete-account-successor');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Let Keelway/ })
    .click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectSheet(page, 'Delete your account?');
  await capture(page, 'delete-account-confirmation');
});
