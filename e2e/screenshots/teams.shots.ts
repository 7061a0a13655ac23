import { signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';

const SCREEN_URLS = {
  settings: '/settings',
  'notification-preferences': '/settings/notifications',
  passkeys: '/settings/passkeys',
  devices: '/settings/devices',
  'invite-member': '/members/invite',
  'organization-settings': '/organization',
  'organization-form': '/organization/form',
};

for (const [name, url] of Object.entries(SCREEN_URLS)) {
  test(name, async ({ openApp, capture }) => {
    const page = await openApp(await signIn('ana@granaria.example'), url);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(page, name);
  });
}

test('members and invitations', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'), '/members');
  await expect(page.getByText('nikos@heron.example')).toBeVisible();
  await capture(page, 'members');
  await page.getByRole('tab').last().click();
  await expect(page.getByText('dimitra@heron.example')).toBeVisible();
  await capture(page, 'invitations');
});
