import { signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';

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
