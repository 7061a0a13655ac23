import { signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking } from '../support/longText';

const LOGINS = {
  home: 'ana@granaria.example',
  'home-owner': 'nikos@heron.example',
  'home-operator': 'ravi@selat.example',
  'home-broker': 'clara@fairlead.example',
  'home-viewer': 'vera@granaria.example',
  'home-new-organization': 'leo@newwake.example',
};

for (const [name, email] of Object.entries(LOGINS)) {
  test(name, async ({ openApp, capture }) => {
    const page = await openApp(await signIn(email), '/');
    await expect(page.getByText('Wallet balance')).toBeVisible();
    await expect(page.getByText('At sea', { exact: true })).toHaveCount(0);
    await capture(page, name);
  });
}

test('switcher of a broker', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(LOGINS['home-broker']), '/');
  await page.getByRole('button', { name: /Another organization has unread/ }).click();
  await expect(
    page
      .getByRole('navigation')
      .getByText(/\d new/)
      .first(),
  ).toBeVisible();
  await capture(page, 'home-broker-switcher');
});

test('home with long text', async ({ openApp, capture }) => {
  const page = await openApp((await createLongTextBooking()).carrier, '/');
  await expect(page.getByText('Next voyage')).toBeVisible();
  await capture(page, 'home-long-text');
});
