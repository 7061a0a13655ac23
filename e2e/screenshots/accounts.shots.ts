import {
  createEmail,
  createOrganization,
  createUser,
  readSignInCode,
  signIn,
} from '../support/actors';
import { closeSheet, expectSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addPasskey } from '../support/passkeys';

test('sign-in', async ({ openApp, capture }) => {
  const email = 'ines@moura.example';
  const page = await openApp(null);
  await page.getByLabel('Work e-mail').fill(email);
  await capture(page, 'sign-in');

  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('4821');
  // The countdown to a new code would keep changing the picture.
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible({
    timeout: 40_000,
  });
  await capture(page, 'sign-in-code');

  const wrongCode = (await readSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByLabel('Six-digit code').fill(wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-code-refused');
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

  await page.getByRole('tab', { name: 'Join' }).click();
  await page.getByLabel('Invite code').fill('ABCD2345');
  await pressButton(page, 'Join organization');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'organization-join-refused');
});

test('settings', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/settings');
  await expect(page.getByText('Preferences')).toBeVisible();
  await capture(page, 'settings');

  await pressButton(page, /^Language/);
  await expectSheet(page, 'Language');
  await capture(page, 'settings-language');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-privacy');
  await pressButton(page, 'Sign out');
  await expectSheet(page, 'Sign out of Keelway?');
  await capture(page, 'sign-out');
});

test('notification preferences', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/settings/notifications');
  await expect(page.getByRole('switch', { name: 'Bookings' })).toBeVisible();
  await capture(page, 'notification-preferences');
});

test('no notifications', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'shipper', isVerified: false });
  const page = await openApp(admin, '/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture(page, 'notifications-empty');
});

test('passkeys', async ({ openApp, capture }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/settings/passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await capture(page, 'passkeys-empty');

  await addPasskey(page);
  await capture(page, 'passkeys');
});

test('devices', async ({ openApp, capture }) => {
  const user = await createOrganization({ type: 'shipper' });
  const { email, api } = user;
  await api.post('/api/v1/auth/codes', { body: { email } });
  const code = await readSignInCode(email);
  await api.post('/api/v1/auth/sessions', { body: { email, code, deviceName: 'Pixel 9 Pro' } });
  const page = await openApp(user, '/settings/devices');
  await expect(page.getByText('Pixel 9 Pro')).toBeVisible();
  await capture(page, 'devices');

  await pressButton(page, 'Sign out device');
  await expectSheet(page, 'Sign out Pixel 9 Pro?');
  await capture(page, 'device-sign-out');
});

test('lock screen', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/settings');
  // The preview's biometric prompt is a dialog, and Playwright dismisses those after the first.
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
  await page.reload();
  await expect(page.getByText(/^We couldn’t confirm it’s you/)).toBeVisible();
  await capture(page, 'lock-screen');
});
